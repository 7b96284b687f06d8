import { IconDefinition } from "@fortawesome/fontawesome-common-types"
import { faFan } from "@fortawesome/free-solid-svg-icons/faFan"
import { faFire } from "@fortawesome/free-solid-svg-icons/faFire"
import { faSnowflake } from "@fortawesome/free-solid-svg-icons/faSnowflake"
import { CarState } from "models/carState"
import { getClimateEndTime, isClimateRunning } from "models/freshness"
import { EpochMs, MINUTE_MS } from "models/time"
import { Units } from "models/units"
import { formatTemperature, UNKNOWN_VALUE } from "utils/formatMeasurement"
import { translate } from "utils/i18n"
import { ColorName, GradientName } from "utils/theme"

interface ClimateAppearance {
    icon: IconDefinition
    iconColor: ColorName
    gradient: GradientName
}

interface ClimateDescription extends ClimateAppearance {
    /** "Heating", "Off" or "Was running". */
    status: string
    minutesLeft: number | null
}

const APPEARANCE_BY_MODE: Record<NonNullable<CarState["climateMode"]>, ClimateAppearance> = {
    heating: { icon: faFire, iconColor: "warning", gradient: "heating" },
    cooling: { icon: faSnowflake, iconColor: "accent", gradient: "brand" },
    ventilating: { icon: faFan, iconColor: "accent", gradient: "brand" }
}

export const describeClimate = (state: CarState, now: EpochMs): ClimateDescription => {
    const { climateOn, climateMode } = state

    if (!isClimateRunning(state, now)) {
        const status = climateOn === null ? UNKNOWN_VALUE : translate(climateOn ? "ClimateState_WasRunning" : "Climate_Off")

        return { ...APPEARANCE_BY_MODE.ventilating, status, minutesLeft: null }
    }

    const endTime = getClimateEndTime(state)

    return {
        ...APPEARANCE_BY_MODE[climateMode ?? "ventilating"],
        status: translate(climateMode ? `ClimateMode_${climateMode}` : "Climate_Running"),
        minutesLeft: endTime === null ? null : Math.max(1, Math.round((endTime - now) / MINUTE_MS))
    }
}

/** Unlike a measured temperature, a requested one keeps its half degree Celsius. */
export const formatTargetTemperature = (tempC: number, units: Units): string =>
    units.temperature === "celsius" ? `${tempC} ${translate("Unit_celsius")}` : formatTemperature(tempC, units)
