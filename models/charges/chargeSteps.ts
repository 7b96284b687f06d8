import { ChargeTime } from "models/charges/charge"
import { ChargePoint, MAX_BOUNDED_DRIVE_PCT } from "models/charges/explainGap"
import { MAX_CONTINUOUS_GAP_MS, MAX_DRIFT_PCT } from "models/charges/observation"
import { intersectWithWindow, Period } from "models/dailyWindow"
import { EpochMs } from "models/time"

/** Two consecutive points of a stay. */
export interface Step {
    from: ChargePoint
    to: ChargePoint
}

export const isCharging = ({ status }: ChargePoint): boolean => status === "charging"

export const getRisePct = ({ from, to }: Step): number => to.batteryPct - from.batteryPct

const isContinuous = ({ from, to }: Step): boolean => to.time - from.time <= MAX_CONTINUOUS_GAP_MS && to.inferredAccuracy === undefined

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
        ? { accuracy: "bounded", time: isCharging(to) ? to.time : from.time, earliest: from.time, latest: to.time }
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
        ? { accuracy: "bounded", time: isCharging(from) ? from.time : to.time, earliest: from.time, latest: to.time }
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
    isCharging(step.from) || isCharging(step.to) || getRisePct(step) > (step.from.status === "connected" ? 1 : MAX_DRIFT_PCT)

/** Returns the steps in which the car charged. A run of them that adds nothing, as when the cable powers the cabin heating, is left out. */
export const findChargingSteps = (points: ChargePoint[]): Step[] => {
    const runs: Step[][] = []

    points.forEach((to, index) => {
        const from = points[index - 1]

        if (from && isChargingStep({ from, to })) {
            const continuedRun = isCharging(from) ? runs.pop() : undefined

            runs.push([...(continuedRun ?? []), { from, to }])
        }
    })

    return runs.filter((run) => run.reduce((totalPct, step) => totalPct + getRisePct(step), 0) > 0).flat()
}
