import { CarStateProps } from "components/car/CarStateProps"
import Tile from "components/Tile"
import { observer } from "mobx-react"
import { ReactElement } from "react"
import { formatCurrent, formatPower } from "utils/formatMeasurement"
import { translate } from "utils/i18n"

const PowerTiles = ({ state }: CarStateProps): ReactElement => (
    <>
        <Tile label={translate("Charging_Power")} value={formatPower(state.chargeKw)} />
        <Tile label={translate("Charging_Current")} value={formatCurrent(state.chargeAmps)} />
    </>
)

export default observer(PowerTiles)
