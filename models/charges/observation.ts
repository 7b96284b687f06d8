import { CarState, StateGroup } from "models/carState"
import { getPosition, getReportedAt } from "models/carStatus"
import { MAX_HOME_CHARGER_KW } from "models/chargeTiming"
import { dailyWindowSchema } from "models/dailyWindow"
import { positionSchema } from "models/position"
import { EpochMs, MINUTE_MS } from "models/time"
import { z } from "zod"

/** Rounding alone changes a level by this much. */
export const ROUNDING_PCT = 1
/** A parked car's level moves by up to this much with the battery's temperature. */
export const MAX_DRIFT_PCT = 3
/** Readings this close together leave no time for a drive, and they time a start or an end. */
export const MAX_CONTINUOUS_GAP_MS = 6 * MINUTE_MS
/** Groups that the car reports this close together describe one moment. */
const MAX_GROUP_SKEW_MS = 2 * MINUTE_MS
/** Below this level, rounding makes the range per percent unreliable. */
const MIN_LEVEL_FOR_RANGE_PCT = 5

/** A battery reading, with what is known of the car at that moment. */
export const observationSchema = z.object({
    time: z.number(),
    batteryPct: z.number(),
    /** `connected` has a cable and may yet charge; `done` has finished. */
    status: z.enum(["driving", "unplugged", "connected", "charging", "done"]),
    chargeKw: z.number().nullable().default(null),
    /** `null` unless the car is charging and its type of charger is known. */
    isRapid: z.boolean().nullable().default(null),
    completeAt: z.number().nullable().default(null),
    targetPct: z.number().nullable().default(null),
    /** The car's own estimate of the distance that 1% lasts. */
    kmPerPct: z.number().nullable().default(null),
    /** The car's charge schedule, if it is on. */
    schedule: dailyWindowSchema.nullable().default(null),
    /** `null` until a reading of the group shows its value at `time`. The same holds for `position`. */
    odometerKm: z.number().nullable().default(null),
    position: positionSchema.nullable().default(null),
    /** Whether it stands for a whole stay that was dropped, which no later observation continues. */
    isSettledStay: z.boolean().default(false)
})
export type Observation = z.infer<typeof observationSchema>

export const hasCable = ({ status }: Observation): boolean => status !== "driving" && status !== "unplugged"

const getStatus = ({ chargeState, isDriving }: CarState, isDrivingCurrent: boolean): Observation["status"] => {
    if (chargeState === null || chargeState === "disconnected") {
        return isDriving && isDrivingCurrent ? "driving" : "unplugged"
    }

    return chargeState === "fault" ? "connected" : chargeState
}

/** Low power alone proves nothing, because a rapid charge slows down near the limit. */
export const detectRapidCharger = ({ chargeKw, chargingType }: CarState): boolean | null => {
    if (chargeKw !== null && chargeKw > MAX_HOME_CHARGER_KW) {
        return true
    }

    return chargingType === null ? null : chargingType === "dc"
}

const createObservation = (state: CarState, isCurrent: (group: StateGroup) => boolean): Observation | null => {
    const { batteryPct, chargeSchedule, minutesToTarget, rangeKm } = state
    const time = getReportedAt(state, "battery")
    const isCharging = state.chargeState === "charging"

    if (time === null || batteryPct === null) {
        return null
    }

    return {
        time,
        batteryPct,
        status: getStatus(state, isCurrent("availability")),
        chargeKw: isCharging ? state.chargeKw : null,
        isRapid: isCharging ? detectRapidCharger(state) : null,
        completeAt: isCharging && minutesToTarget ? time + minutesToTarget * MINUTE_MS : null,
        targetPct: state.targetPct,
        kmPerPct: rangeKm && batteryPct >= MIN_LEVEL_FOR_RANGE_PCT ? rangeKm / batteryPct : null,
        schedule: chargeSchedule?.isOn ? { start: chargeSchedule.start, stop: chargeSchedule.stop } : null,
        odometerKm: null,
        position: null,
        isSettledStay: false
    }
}

/** Whether `middle` says nothing that its neighbours do not. Dropping these bounds the list during a long stay. */
const isRedundant = (first: Observation, middle: Observation, last: Observation): boolean =>
    [first, last].every(({ batteryPct, status }) => batteryPct === middle.batteryPct && status === middle.status) &&
    (middle.odometerKm === null || middle.odometerKm === first.odometerKm) &&
    (middle.position === null || first.position !== null)

const appendObservation = (observations: Observation[], observation: Observation): Observation[] => {
    const last = observations.at(-1)
    const secondLast = observations.at(-2)

    if (last && observation.time <= last.time) {
        // The limit and the schedule are other groups, which can arrive after the battery.
        return [...observations.slice(0, -1), { ...last, targetPct: observation.targetPct, schedule: observation.schedule }]
    }

    return [...(last && secondLast && isRedundant(secondLast, last, observation) ? observations.slice(0, -1) : observations), observation]
}

/** The maker serves a group's latest report, which holds until the car drives on. Some cars make no new one until they park. */
const assignReport = <Field extends "odometerKm" | "position">(
    observations: Observation[],
    field: Field,
    value: Observation[Field],
    reportedAt: EpochMs | null
): Observation[] => {
    if (value === null || reportedAt === null) {
        return observations
    }

    // An unchanged odometer has held its value since the observation that first showed it.
    const firstSeenAt = observations.find((observation) => observation[field] === value)?.time ?? Infinity
    let peakPct = 0

    return observations.map((observation) => {
        const { batteryPct, status, time } = observation

        if (time < Math.min(firstSeenAt, reportedAt - (observation[field] === null ? MAX_GROUP_SKEW_MS : 0))) {
            return observation
        }

        peakPct = Math.max(peakPct, batteryPct)
        const showsDrive = status === "driving" || (status === "unplugged" && peakPct - batteryPct > MAX_DRIFT_PCT)

        return showsDrive && time - reportedAt > MAX_CONTINUOUS_GAP_MS ? observation : { ...observation, [field]: value }
    })
}

/**
 * Adds an update's `receivedGroups` to `observations`, oldest first. The groups can arrive in any order, or never:
 * a stored odometer or position is not taken for the current one, because the car may have moved since it was read.
 */
export const recordObservation = (observations: Observation[], state: CarState, receivedGroups: StateGroup[]): Observation[] => {
    const isCurrent = (group: StateGroup): boolean =>
        receivedGroups.includes(group) || (getReportedAt(state, group) ?? 0) >= (getReportedAt(state, "battery") ?? 0) - MAX_GROUP_SKEW_MS

    const observation = createObservation(state, isCurrent)
    const withBattery = observation ? appendObservation(observations, observation) : observations
    const withOdometer = isCurrent("odometer")
        ? assignReport(withBattery, "odometerKm", state.odometerKm, getReportedAt(state, "odometer"))
        : withBattery

    return isCurrent("location") ? assignReport(withOdometer, "position", getPosition(state), getReportedAt(state, "location")) : withOdometer
}
