import { ChargeLevel } from "models/charges/charge"
import { MAX_DRIFT_PCT, Observation, observationSchema, ROUNDING_PCT } from "models/charges/observation"
import { Stay } from "models/charges/stays"
import { clampNumber } from "models/clampNumber"
import { intersectWithWindow } from "models/dailyWindow"
import { calculateDistanceM } from "models/position"
import { EpochMs, HOUR_MS } from "models/time"

/** A drive can use this share less than the car's range implies. */
const CONSUMPTION_TOLERANCE = 0.35
/** More than a long descent regenerates. */
const MAX_REGENERATION_PCT = 10
/** What the distance of such a descent, about 40 km, would use on level ground. */
const MAX_DESCENT_DISTANCE_PCT = 10
/** A drive that ends nearer than this to its start has lost little height. */
const MIN_DESCENT_STRAIGHT_LINE_KM = 2
/** A drive that used at most this much leaves the next reading close enough to stand as the charge's lower bound. */
export const MAX_BOUNDED_DRIVE_PCT = 5
const MAX_AVERAGE_SPEED_KMH = 130

/** An observation, or a level that the car must have had at an unseen moment. The `time` of an inferred point is a bound. */
export interface ChargePoint extends Observation {
    inferredAccuracy?: ChargeLevel["accuracy"]
}

/** The charging that took place between two stays. */
export interface GapExplanation {
    /** The end of a charge that went on after the earlier stay's last observation. */
    departure: ChargePoint | null
    /** The start and end of a charge at neither stay; otherwise empty. */
    enRoute: ChargePoint[]
    /** The start of a charge that began before the later stay's first observation. */
    arrival: ChargePoint | null
    /** Stands for the whole earlier stay, once that is dropped: it leads to the same `enRoute` and `arrival`, and to no charge of its own. */
    origin: Observation
}

interface Drive {
    from: Observation
    to: Observation
    /** Unless `isMeasured`, a lower bound: the straight line's share, or 0. */
    usedPct: number
    isMeasured: boolean
    mayBeDescent: boolean
    latestStartTime: EpochMs
}

const measureStraightLineKm = (earlier: Stay, later: Stay): number | null =>
    earlier.position && later.position && calculateDistanceM(earlier.position, later.position) / 1000

const measureDrive = (earlier: Stay, later: Stay): Drive => {
    const from = earlier.last
    const to = later.first
    const odometerRiseKm = earlier.odometerKm === null || later.odometerKm === null ? null : later.odometerKm - earlier.odometerKm
    const straightLineKm = measureStraightLineKm(earlier, later)
    const distanceKm = odometerRiseKm ?? straightLineKm ?? 0
    const minDurationMs = Math.round((Math.max(0, distanceKm) / MAX_AVERAGE_SPEED_KMH) * HOUR_MS)
    const kmPerPct = from.kmPerPct ?? to.kmPerPct
    // A distance that does not fit the time, even at twice the speed, comes from an odometer that was reported late.
    const isUsable = distanceKm >= 0 && kmPerPct !== null && minDurationMs <= 2 * (to.time - from.time)

    return {
        from,
        to,
        usedPct: isUsable ? distanceKm / kmPerPct : 0,
        isMeasured: isUsable && odometerRiseKm !== null,
        mayBeDescent: (straightLineKm ?? Infinity) >= MIN_DESCENT_STRAIGHT_LINE_KM,
        latestStartTime: Math.max(from.time, to.time - minDurationMs)
    }
}

const inferPoint = (time: EpochMs, pct: number, inferredAccuracy: ChargeLevel["accuracy"]): ChargePoint => ({
    ...observationSchema.parse({ time, batteryPct: Math.round(clampNumber(pct, 0, 100)), status: "connected" }),
    inferredAccuracy
})

/** Whether the level after `drive` is too high, by more than `marginPct`, for a car that left with `departurePct`. An unmeasured move may be a ferry's. */
const hasSurplus = ({ to, usedPct, isMeasured }: Drive, departurePct: number, marginPct: number): boolean =>
    to.batteryPct + (isMeasured ? usedPct * (1 - CONSUMPTION_TOLERANCE) : 0) - departurePct > marginPct

/** A car that has reached its limit can report "idle" instead of "done". */
const hasFinished = ({ status, batteryPct, targetPct }: Observation): boolean =>
    status === "done" || (status === "connected" && targetPct !== null && Math.abs(batteryPct - targetPct) <= ROUNDING_PCT)

const showsCharge = (observation: Observation): boolean => observation.status === "charging" || hasFinished(observation)

const wasDueToFinish = ({ from, latestStartTime }: Drive): boolean =>
    from.status === "charging"
        ? from.completeAt !== null && from.completeAt <= latestStartTime
        : from.schedule !== null && intersectWithWindow({ start: from.time, end: latestStartTime }, from.schedule).length > 0

/** The limit is read less often than the battery, so a level above it means that the owner has raised it. */
const getLimitPct = ({ from, to }: Drive): number => {
    const reachedPct = Math.max(from.batteryPct, showsCharge(to) ? 0 : to.batteryPct - MAX_DRIFT_PCT)

    return from.targetPct === null || reachedPct > from.targetPct ? 100 : from.targetPct
}

const getAccuracy = ({ isMeasured }: Drive): ChargeLevel["accuracy"] => (isMeasured ? "estimated" : "bounded")

const inferDeparture = (drive: Drive): ChargePoint | null => {
    const { from, to, usedPct, latestStartTime } = drive
    const limitPct = getLimitPct(drive)
    const hasStartedUnseen =
        from.status === "connected" && limitPct - from.batteryPct > MAX_DRIFT_PCT && hasSurplus(drive, from.batteryPct, MAX_DRIFT_PCT)

    if (from.status !== "charging" && !hasStartedUnseen) {
        return null
    }

    // The later stay's charge can account for the whole rise.
    if (showsCharge(to) && !wasDueToFinish(drive)) {
        return hasStartedUnseen ? null : inferPoint(latestStartTime, from.batteryPct, "bounded")
    }

    const addsDrive = showsCharge(to) || usedPct > MAX_BOUNDED_DRIVE_PCT
    const departurePct = Math.min(limitPct, to.batteryPct + (addsDrive ? usedPct : 0))

    return inferPoint(latestStartTime, Math.max(from.batteryPct, departurePct), addsDrive ? getAccuracy(drive) : "bounded")
}

const inferArrival = (drive: Drive, origin: Observation): ChargePoint | null => {
    const { to, usedPct } = drive
    const isInRange = usedPct <= origin.batteryPct + MAX_DRIFT_PCT
    const hasCharged = to.status === "charging" || (hasFinished(to) && hasSurplus(drive, origin.batteryPct, MAX_DRIFT_PCT))

    return isInRange && hasCharged ? inferPoint(origin.time, Math.min(to.batteryPct, origin.batteryPct - usedPct), getAccuracy(drive)) : null
}

/** Only the size of the rise is known, so the levels are those of a stop in the middle of the possible range. */
const inferEnRoute = (drive: Drive, origin: Observation): ChargePoint[] => {
    const { to, usedPct } = drive
    const addedPct = Math.min(100, to.batteryPct + usedPct - origin.batteryPct)
    const startPct = (Math.max(0, origin.batteryPct - usedPct) + Math.min(origin.batteryPct, 100 - addedPct)) / 2
    const driveWithoutDescent = drive.mayBeDescent ? { ...drive, usedPct: Math.max(0, usedPct - MAX_DESCENT_DISTANCE_PCT) } : drive

    return hasSurplus(driveWithoutDescent, origin.batteryPct, MAX_REGENERATION_PCT)
        ? [inferPoint(origin.time, startPct, getAccuracy(drive)), inferPoint(to.time, startPct + addedPct, getAccuracy(drive))]
        : []
}

/** Compares the change in level with what the drive used, and assigns a surplus to the earlier stay, the later one or a stop between them. */
export const explainGap = (earlier: Stay, later: Stay): GapExplanation => {
    const drive = measureDrive(earlier, later)
    const departure = inferDeparture(drive)
    const origin: Observation = {
        ...earlier.last,
        // A charge's id is the time of its first point, so the next charge starts 1 ms after one that may start at `earlier.last`.
        time: earlier.last.time + (departure ? 1 : 0),
        batteryPct: (departure ?? earlier.last).batteryPct,
        status: "driving",
        odometerKm: earlier.odometerKm,
        position: earlier.position,
        isSettledStay: true
    }
    const arrival = inferArrival(drive, origin)

    return { departure, enRoute: arrival ? [] : inferEnRoute(drive, origin), arrival, origin }
}
