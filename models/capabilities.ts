import { Capabilities, NumberRange } from "models/car"
import { ON_REQUEST_GROUPS, OnRequestGroup, STATE_GROUPS, StateGroup } from "models/carState"

const DEFAULT_TEMP_RANGE_C: NumberRange = { min: 16, max: 28 }
const DEFAULT_CURRENT_RANGE_AMPS: NumberRange = { min: 6, max: 32 }
const DEFAULT_MAX_CLIMATE_TIMER_COUNT = 3

const CAPABILITY_BY_GROUP: Record<OnRequestGroup, keyof Capabilities> = {
    chargeSchedule: "canScheduleCharge",
    currentLimit: "canSetCurrentLimit",
    climateTimers: "canSetClimateTimers",
    software: "canReportSoftware"
}

export const getSupportedGroups = (capabilities: Capabilities): StateGroup[] => [
    ...STATE_GROUPS,
    ...ON_REQUEST_GROUPS.filter((group) => capabilities[CAPABILITY_BY_GROUP[group]] !== false)
]

export const getTempRangeC = ({ tempRangeC }: Capabilities): NumberRange => tempRangeC ?? DEFAULT_TEMP_RANGE_C

/** A car that reports no range accepts at least the limit that it has now. */
export const getCurrentRangeAmps = ({ currentRangeAmps }: Capabilities, currentLimitAmps: number | null): NumberRange =>
    currentRangeAmps ?? { ...DEFAULT_CURRENT_RANGE_AMPS, max: Math.max(DEFAULT_CURRENT_RANGE_AMPS.max, currentLimitAmps ?? 0) }

export const getMaxClimateTimerCount = ({ maxClimateTimerCount }: Capabilities): number => maxClimateTimerCount ?? DEFAULT_MAX_CLIMATE_TIMER_COUNT
