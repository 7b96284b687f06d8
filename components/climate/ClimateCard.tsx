import AppText from "components/AppText"
import { CarStateProps } from "components/car/CarStateProps"
import GroupAge from "components/car/GroupAge"
import CardBadge from "components/CardBadge"
import { describeClimate } from "components/climate/describeClimate"
import TemperatureStepper from "components/climate/TemperatureStepper"
import FigureCard from "components/FigureCard"
import { useSelectedCar, useStore } from "hooks/useStore"
import { observer } from "mobx-react"
import { CLIMATE_PRESETS } from "models/climateChoice"
import { isCommandSupported } from "models/commandDefinitions"
import { ReactElement } from "react"
import { getTemperatureFigure } from "utils/formatMeasurement"
import { translate } from "utils/i18n"
import { joinDetails } from "utils/joinDetails"

/** The figure is the cabin's temperature or, in a car that neither reports nor accepts one, the climate's status. */
const ClimateCard = ({ state }: CarStateProps): ReactElement => {
    const { clockStore, settingsStore } = useStore()
    const { climateStore, freshnessStore, profile } = useSelectedCar()
    const { icon, gradient, status, minutesLeft } = describeClimate(state, clockStore.now)
    const timeLeft = minutesLeft === null ? null : translate("Climate_MinutesLeft", { minutes: minutesLeft })
    const canSetTemperature = profile.capabilities.canSetTemperature !== false
    const showsCabin = canSetTemperature || state.cabinTempC !== null
    const badgeText = showsCabin ? joinDetails([status, timeLeft]) : timeLeft
    const presets = CLIMATE_PRESETS.filter((preset) =>
        freshnessStore.isClimateRunning && climateStore.runningPreset
            ? preset === climateStore.runningPreset
            : isCommandSupported(preset, profile.capabilities)
    )

    return (
        <FigureCard
            label={translate(showsCabin ? "Climate_Cabin" : "Tab_Climate")}
            figure={showsCabin ? getTemperatureFigure(state.cabinTempC, settingsStore.units) : { value: status, unit: "" }}
            gradient={gradient}
            badge={badgeText !== null && <CardBadge icon={icon} text={badgeText} />}
        >
            {showsCabin && state.cabinTempC === null && <AppText color="textOnPrimary">{translate("Climate_NoTemperature")}</AppText>}
            <GroupAge group="climate" color="textOnPrimary" />
            {canSetTemperature ? (
                presets.map((preset) => <TemperatureStepper key={preset} preset={preset} />)
            ) : (
                <AppText color="textOnPrimary">{translate("Climate_FixedTemperature")}</AppText>
            )}
        </FigureCard>
    )
}

export default observer(ClimateCard)
