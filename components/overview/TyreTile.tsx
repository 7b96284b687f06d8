import { CarStateProps } from "components/car/CarStateProps"
import Tile from "components/Tile"
import { observer } from "mobx-react"
import { getFlaggedWheels } from "models/tyres"
import { ReactElement } from "react"
import { UNKNOWN_VALUE } from "utils/formatMeasurement"
import { translate } from "utils/i18n"

interface TyreTileProps extends CarStateProps {
    onPress: () => void
}

const TyreTile = ({ state, onPress }: TyreTileProps): ReactElement => {
    const hasWarning = getFlaggedWheels(state.tyres).length > 0
    const summary = translate(hasWarning ? "Tyres_Check" : "TyreWarning_none")

    return (
        <Tile
            label={translate("Tyres_Handle")}
            value={state.tyres ? summary : UNKNOWN_VALUE}
            valueColor={hasWarning ? "warning" : "text"}
            onPress={onPress}
        />
    )
}

export default observer(TyreTile)
