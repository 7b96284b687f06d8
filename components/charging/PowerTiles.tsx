import { CarStateProps } from "components/car/CarStateProps"
import Tile from "components/Tile"
import { useSelectedCar } from "hooks/useStore"
import { observer } from "mobx-react"
import { ReactElement } from "react"
import { formatCurrent, formatPower } from "utils/formatMeasurement"
import { translate } from "utils/i18n"

const PowerTiles = ({ state }: CarStateProps): ReactElement => {
    const { currentMotion } = useSelectedCar().freshnessStore
    const isOutdated = state.chargeState === "charging" && currentMotion !== "charging"

    return (
        <>
            <Tile label={translate("Charging_Power")} value={formatPower(isOutdated ? null : state.chargeKw)} />
            <Tile label={translate("Charging_Current")} value={formatCurrent(isOutdated ? null : state.chargeAmps)} />
        </>
    )
}

export default observer(PowerTiles)
