import { getTempRangeC } from "models/capabilities"
import { Capabilities } from "models/car"
import { seatLevelSchema } from "models/carState"
import { clampNumber } from "models/clampNumber"
import {
    canHeatSeat,
    ClimateSettings,
    createSeatLevels,
    DEFAULT_TEMP_C,
    QUICK_COOL_TEMP_C,
    QUICK_HEAT_TEMP_C,
    SeatLevels,
    SEATS,
    TEMP_STEP_C
} from "models/climate"
import { Units } from "models/units"
import { z } from "zod"

/** Quick Heat and Quick Cool. The car receives only a temperature, and decides itself whether it heats or cools. */
export const CLIMATE_PRESETS = ["heat", "cool"] as const
export type ClimatePreset = (typeof CLIMATE_PRESETS)[number]

const COLD_CABIN_TEMP_C = 18
const HOT_CABIN_TEMP_C = 27

export const NO_HEATING = { seatLevels: createSeatLevels(() => 0), isSteeringWheelHeated: false }

/** What the owner has chosen for one car. */
export const climateChoiceSchema = z.object({
    tempCByPreset: z.record(z.enum(CLIMATE_PRESETS), z.number()).default({ heat: QUICK_HEAT_TEMP_C, cool: QUICK_COOL_TEMP_C }),
    seatLevels: z.record(z.enum(SEATS), seatLevelSchema).default(NO_HEATING.seatLevels),
    isSteeringWheelHeated: z.boolean().default(false),
    lastPreset: z.enum(CLIMATE_PRESETS).default("heat")
})

export interface ClimateEdits {
    tempC?: number
    seatLevels?: Partial<SeatLevels>
    isSteeringWheelHeated?: boolean
}

export const mergeEdits = <Values extends ClimateEdits>(values: Values, edits: ClimateEdits): Values => ({
    ...values,
    ...edits,
    seatLevels: { ...values.seatLevels, ...edits.seatLevels }
})

const roundToStep = (tempC: number): number => Math.round(tempC / TEMP_STEP_C) * TEMP_STEP_C

/** Returns the nearest settings that a car with `capabilities` accepts. */
export const restrictSettings = (settings: ClimateSettings, capabilities: Capabilities): ClimateSettings => {
    const { min, max } = getTempRangeC(capabilities)

    return {
        tempC: capabilities.canSetTemperature === false ? DEFAULT_TEMP_C : clampNumber(roundToStep(settings.tempC), min, max),
        seatLevels: createSeatLevels((seat) => (canHeatSeat(seat, capabilities) ? settings.seatLevels[seat] : 0)),
        isSteeringWheelHeated: settings.isSteeringWheelHeated && capabilities.canHeatSteeringWheel !== false
    }
}

/** A step is 0.5 °C or 1 °F. Every whole Fahrenheit value has a multiple of 0.5 °C that rounds to it. */
export const stepTemperature = (tempC: number, direction: 1 | -1, { temperature }: Units): number =>
    temperature === "celsius" ? tempC + direction * TEMP_STEP_C : roundToStep((Math.round(tempC * 1.8) + direction) / 1.8)

/** Returns the preset that `cabinTempC` calls for, or `null` if the cabin is mild or its temperature unknown. */
export const suggestPreset = (cabinTempC: number | null): ClimatePreset | null => {
    if (cabinTempC === null || (cabinTempC > COLD_CABIN_TEMP_C && cabinTempC < HOT_CABIN_TEMP_C)) {
        return null
    }

    return cabinTempC <= COLD_CABIN_TEMP_C ? "heat" : "cool"
}
