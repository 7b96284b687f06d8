import { faFan } from "@fortawesome/free-solid-svg-icons/faFan"
import AppText from "components/AppText"
import { CarStateProps } from "components/car/CarStateProps"
import GroupAge from "components/car/GroupAge"
import CardBadge from "components/CardBadge"
import FigureCard from "components/FigureCard"
import { useSelectedCar, useStore } from "hooks/useStore"
import { observer } from "mobx-react"
import { ReactElement } from "react"
import { formatTemperature, getTemperatureFigure, UNKNOWN_VALUE } from "utils/formatMeasurement"
import { translate } from "utils/i18n"

const ClimateCard = ({ state }: CarStateProps): ReactElement => {
    const { units } = useStore().settingsStore
    const { cabinTempC, climateOn, requestedTempC } = state
    const { isClimateRunning } = useSelectedCar().freshnessStore
    const runningKey = isClimateRunning ? "Climate_Running" : "ClimateState_WasRunning"
    const status = translate(climateOn ? runningKey : "Climate_Off")

    return (
        <FigureCard
            label={translate("Overview_Cabin")}
            figure={getTemperatureFigure(cabinTempC, units)}
            badge={<CardBadge icon={faFan} text={climateOn === null ? UNKNOWN_VALUE : status} />}
        >
            {cabinTempC === null && <AppText color="textOnPrimary">{translate("Climate_NoTemperature")}</AppText>}
            {isClimateRunning && requestedTempC !== null && (
                <AppText color="textOnPrimary">{translate("Climate_SetTo", { temperature: formatTemperature(requestedTempC, units) })}</AppText>
            )}
            <GroupAge group="climate" color="textOnPrimary" />
        </FigureCard>
    )
}

export default observer(ClimateCard)
