import HoldRow from "components/actions/HoldRow"
import { describeClimate, formatTargetTemperature } from "components/climate/describeClimate"
import { useSelectedCar, useStore } from "hooks/useStore"
import { observer } from "mobx-react"
import { ReactElement } from "react"
import { formatTemperature } from "utils/formatMeasurement"
import { formatTime } from "utils/formatTime"
import { translate } from "utils/i18n"
import { joinDetails } from "utils/joinDetails"

/** The climate in one row, with one hold that starts or stops it. The screen must display the `climate` group. */
const ClimateRow = (): ReactElement | null => {
    const { clockStore, settingsStore } = useStore()
    const { climateStore, freshnessStore, profile, stateStore } = useSelectedCar()
    const state = stateStore.stateView

    if (state === null) {
        return null
    }

    const { units } = settingsStore
    const { isClimateRunning } = freshnessStore
    const { cabinTempC, climateOn, requestedTempC } = state
    const { icon, iconColor, status, minutesLeft } = describeClimate(state, clockStore.now)
    const outdatedTime = freshnessStore.getOutdatedTime("climate")
    const preset = climateStore.suggestedPreset

    const getTitle = (): string => {
        if (isClimateRunning) {
            return requestedTempC === null
                ? status
                : translate(`ClimateRow_${state.climateMode ?? "running"}`, { temperature: formatTargetTemperature(requestedTempC, units) })
        }

        return climateOn === null ? translate("Tab_Climate") : translate(climateOn ? "ClimateRow_WasRunning" : "ClimateRow_Off")
    }

    const hints = [
        cabinTempC !== null && translate("ClimateRow_Cabin", { temperature: formatTemperature(cabinTempC, units) }),
        minutesLeft !== null && translate("Climate_MinutesLeft", { minutes: minutesLeft }),
        outdatedTime !== null && translate("CarState_AsOf", { time: formatTime(outdatedTime, clockStore.now, units) }),
        !isClimateRunning && translate(profile.capabilities.canSetTemperature === false ? "ClimateRow_HoldToStart" : `ClimateRow_Hold_${preset}`)
    ]

    return (
        <HoldRow
            icon={icon}
            iconColor={iconColor}
            title={getTitle()}
            hint={joinDetails(hints)}
            action={isClimateRunning ? { type: "stopClimate" } : climateStore.createStartAction(preset)}
            // A new key cancels a hold that began on the other action.
            key={isClimateRunning ? "stopClimate" : preset}
        />
    )
}

export default observer(ClimateRow)
