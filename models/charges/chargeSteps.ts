import { ChargeTime } from "models/charges/charge"
import { ChargePoint, MAX_BOUNDED_DRIVE_PCT } from "models/charges/explainGap"
import { MAX_CONTINUOUS_GAP_MS, MAX_DRIFT_PCT, ROUNDING_PCT } from "models/charges/observation"
import { intersectWithWindow, Period } from "models/dailyWindow"
import { EpochMs, HOUR_MS } from "models/time"

/** About 350 kW. */
const MAX_DC_PCT_PER_HOUR = 360

/** Two consecutive points of a stay. */
export interface Step {
    from: ChargePoint
    to: ChargePoint
}

export const isCharging = ({ status }: ChargePoint): boolean => status === "charging"

const getRisePct = ({ from, to }: Step): number => to.batteryPct - from.batteryPct

export const exceedsRate = (step: Step, pctPerHour: number): boolean =>
    getRisePct(step) - MAX_DRIFT_PCT > (pctPerHour * (step.to.time - step.from.time)) / HOUR_MS

/** A rise that no charger achieves means that `from` repeated an old level under a new timestamp. */
const startsWithOldLevel = (step: Step): boolean => exceedsRate(step, MAX_DC_PCT_PER_HOUR)

const isContinuous = (step: Step): boolean =>
    step.to.time - step.from.time <= MAX_CONTINUOUS_GAP_MS && step.to.inferredAccuracy === undefined && !startsWithOldLevel(step)

const getEarliestTime = (step: Step): EpochMs | null => (startsWithOldLevel(step) ? null : step.from.time)

/** Returns the time that `risePct` takes at the rate of the car's own estimate at `point`. */
const estimateDurationMs = ({ time, batteryPct, completeAt, targetPct }: ChargePoint, risePct: number): number | null =>
    completeAt === null || targetPct === null || targetPct <= batteryPct
        ? null
        : Math.round((Math.max(0, risePct) / (targetPct - batteryPct)) * (completeAt - time))

/** Returns when charging began in `step`, or `null` without evidence. */
const findStart = (step: Step): EpochMs | null => {
    const { from, to } = step

    if (isCharging(from) || isContinuous(step)) {
        return isCharging(from) || getRisePct(step) > 0 ? from.time : to.time
    }

    const durationMs = estimateDurationMs(to, getRisePct(step))

    return durationMs === null ? null : Math.max(from.time, to.time - durationMs)
}

/** Returns when charging ended in `step`, or `null` without evidence. */
const findEnd = (step: Step): EpochMs | null => {
    const { from, to } = step

    if (isCharging(to) || isContinuous(step)) {
        return to.time
    }

    const isLevelBounded = to.inferredAccuracy === "bounded"
    const shortfallPct = (from.targetPct ?? 100) - to.batteryPct
    const hasReachedLimit = shortfallPct <= (isLevelBounded ? MAX_BOUNDED_DRIVE_PCT : 0) || (from.targetPct === null && to.status === "done")

    if (hasReachedLimit && from.completeAt !== null && from.completeAt <= to.time) {
        return from.completeAt
    }

    const durationMs = isLevelBounded ? null : estimateDurationMs(from, getRisePct(step))

    return durationMs === null ? null : Math.min(to.time, from.time + durationMs)
}

/** `step` is the first of its charge. */
export const getStartTime = (step: Step): ChargeTime => {
    const { from, to } = step
    const time = findStart(step)

    if (isCharging(from)) {
        return { accuracy: "bounded", time: from.time, earliest: null, latest: from.time }
    }

    return time === null
        ? { accuracy: "bounded", time: isCharging(to) ? to.time : from.time, earliest: getEarliestTime(step), latest: to.time }
        : { accuracy: isContinuous(step) ? "known" : "estimated", time }
}

/** `step` is the last of its charge. */
export const getEndTime = (step: Step): ChargeTime => {
    const { from, to } = step
    const time = findEnd(step)

    if (isCharging(to)) {
        return { accuracy: "bounded", time: to.time, earliest: to.time, latest: null }
    }

    return time === null
        ? { accuracy: "bounded", time: isCharging(from) ? from.time : to.time, earliest: getEarliestTime(step), latest: to.time }
        : { accuracy: isContinuous(step) ? "known" : "estimated", time }
}

/** Returns the time seen, else the car's schedule, else nothing. */
export const getChargingPeriods = (step: Step): Period[] => {
    const start = findStart(step)
    const end = findEnd(step)
    const schedule = step.from.schedule ?? step.to.schedule

    if (start !== null && end !== null) {
        return end > start ? [{ start, end }] : []
    }

    return schedule ? intersectWithWindow({ start: step.from.time, end: step.to.time }, schedule) : []
}

/** A small rise counts while the cable is in and the car has not finished: solar charging runs in bursts between readings. */
const isChargingStep = (step: Step): boolean =>
    isCharging(step.from) || isCharging(step.to) || getRisePct(step) > (step.from.status === "connected" ? ROUNDING_PCT : MAX_DRIFT_PCT)

const getEndPct = (run: Step[]): number => run.at(-1)?.to.batteryPct ?? 0

/** Cabin heating on the cable adds nothing, or only restores a level that an earlier run reached. */
const reachesNewLevel = (run: Step[], earlierRuns: Step[][]): boolean =>
    getEndPct(run) > Math.max(run[0]?.from.batteryPct ?? 0, ...earlierRuns.map(getEndPct))

/** Returns the steps in which the car charged. */
export const findChargingSteps = (points: ChargePoint[]): Step[] => {
    const runs: Step[][] = []

    points.forEach((to, index) => {
        const from = points[index - 1]

        if (from && isChargingStep({ from, to })) {
            const continuedRun = isCharging(from) ? runs.pop() : undefined

            runs.push([...(continuedRun ?? []), { from, to }])
        }
    })

    return runs.filter((run, index) => reachesNewLevel(run, runs.slice(0, index))).flat()
}
