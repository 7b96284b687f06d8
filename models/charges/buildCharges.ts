import { ChargeLevel, ChargeSample, DetectedCharge, getMaxSampleIntervalMs } from "models/charges/charge"
import { exceedsRate, findChargingSteps, getChargingPeriods, getEndTime, getStartTime, isCharging } from "models/charges/chargeSteps"
import { ChargePoint, explainGap } from "models/charges/explainGap"
import { MAX_DRIFT_PCT, Observation, ROUNDING_PCT } from "models/charges/observation"
import { splitIntoStays, Stay } from "models/charges/stays"
import { Period } from "models/dailyWindow"
import { getMonth } from "models/month"

/** More than 22 kW adds to the smallest battery. */
const MAX_AC_PCT_PER_HOUR = 35
/** A late odometer or position can still change the charges of this many stays. */
const OPEN_STAY_COUNT = 3

type Site = Pick<Stay, "isRapid" | "odometerKm" | "position">

const UNKNOWN_SITE: Site = { isRapid: null, odometerKm: null, position: null }

const getLevel = (point: ChargePoint): ChargeLevel => ({
    accuracy: point.inferredAccuracy ?? (isCharging(point) ? "bounded" : "known"),
    pct: point.batteryPct
})

/** A car at its limit also reports "charging" while the cable powers its cabin heating. */
const markDoneAtLimit = (observation: Observation): Observation =>
    isCharging(observation) && observation.batteryPct === observation.targetPct ? { ...observation, status: "done" } : observation

const joinPeriods = (periods: Period[]): Period[] => {
    const joined: Period[] = []

    for (const { start, end } of periods) {
        const continuedPeriod = joined.at(-1)?.end === start ? joined.pop() : undefined

        joined.push({ start: continuedPeriod?.start ?? start, end })
    }

    return joined
}

/** Keeps as few samples as the chart needs, without making a gap that the readings did not have. */
const selectSamples = (points: ChargePoint[], isRapid: boolean): ChargeSample[] => {
    const samples: ChargeSample[] = []

    points.forEach(({ time, batteryPct }, index) => {
        const intervalWithoutPointMs = (points[index + 1]?.time ?? Infinity) - (samples.at(-1)?.time ?? -Infinity)

        if (intervalWithoutPointMs > getMaxSampleIntervalMs(isRapid)) {
            samples.push({ time, batteryPct })
        }
    })

    return samples
}

const buildCharge = (points: ChargePoint[], site: Site): DetectedCharge | null => {
    const steps = findChargingSteps(points)
    const firstStep = steps[0]
    const lastStep = steps.at(-1)
    const noisePct = points.some(isCharging) ? ROUNDING_PCT : MAX_DRIFT_PCT

    if (!firstStep || !lastStep || lastStep.to.batteryPct - firstStep.from.batteryPct <= noisePct) {
        return null
    }

    const startTime = getStartTime(firstStep)
    const endTime = getEndTime(lastStep)
    const isRapid = site.isRapid ?? steps.some((step) => exceedsRate(step, MAX_AC_PCT_PER_HOUR))
    const seenPoints = points.filter(({ time, inferredAccuracy }) => inferredAccuracy === undefined && time >= startTime.time && time <= endTime.time)

    return {
        id: String(firstStep.from.time),
        month: getMonth(startTime.time),
        startTime,
        endTime,
        startLevel: getLevel(firstStep.from),
        endLevel: getLevel(lastStep.to),
        samples: selectSamples(seenPoints, isRapid),
        chargingPeriods: joinPeriods(steps.flatMap(getChargingPeriods)),
        isRapid,
        peakKw: Math.max(...points.map(({ chargeKw }) => chargeKw ?? 0)) || null,
        odometerKm: site.odometerKm,
        position: site.position
    }
}

/** Builds the charges that `observations` show, both oldest first. A charge is the rise in level during one stay, with its pauses. */
export const buildCharges = (observations: Observation[]): DetectedCharge[] => {
    const stays = splitIntoStays(observations)
    const gaps = stays.map((stay, index) => {
        const nextStay = stays[index + 1]

        return nextStay && explainGap(stay, nextStay)
    })

    return stays.flatMap((stay, index) => {
        const points = [gaps[index - 1]?.arrival ?? [], stay.observations.map(markDoneAtLimit), gaps[index]?.departure ?? []].flat()

        return [buildCharge(points, stay) ?? [], buildCharge(gaps[index]?.enRoute ?? [], UNKNOWN_SITE) ?? []].flat()
    })
}

/** Drops the observations whose charges can no longer change. The rest build the same charges as before. */
export const dropSettledObservations = (observations: Observation[]): Observation[] => {
    const stays = splitIntoStays(observations)
    const lastSettledStay = stays.at(-OPEN_STAY_COUNT - 1)
    const firstOpenStay = stays.at(-OPEN_STAY_COUNT)

    return lastSettledStay && firstOpenStay
        ? [explainGap(lastSettledStay, firstOpenStay).origin, ...observations.filter(({ time }) => time >= firstOpenStay.first.time)]
        : observations
}

/** Returns the readings since the car was first seen charging in this stay, or none if it is not charging. */
export const getActiveSamples = (observations: Observation[]): ChargeSample[] => {
    const stay = splitIntoStays(observations).at(-1)

    return stay && isCharging(stay.last)
        ? stay.observations.slice(stay.observations.findIndex(isCharging)).map(({ time, batteryPct }) => ({ time, batteryPct }))
        : []
}
