import { addDays } from "date-fns/addDays"
import { eachDayOfInterval } from "date-fns/eachDayOfInterval"
import { buildLinkUrl } from "models/appLink"
import { OwnedCar } from "models/car"
import { STATE_GROUPS } from "models/carState"
import { getReportedAt, STALE_AGE_MS } from "models/carStatus"
import { ChargeEstimate, estimateCharge, listEstimateTimes } from "models/chargeEstimate"
import { SnapshotEntry, SPOKEN_AGE_PLACEHOLDER } from "models/displaySnapshot"
import { CarKnowledge, getActivity, getFreshness, getOutdatedTime } from "models/freshness"
import { EpochMs } from "models/time"
import { Units } from "models/units"
import { describeCarStatus, describeLock } from "utils/describeCar"
import { formatDistance, formatPercent, formatPower, getPercentFigure, UNKNOWN_VALUE } from "utils/formatMeasurement"
import { formatTime, MAX_WEEKDAY_DISTANCE } from "utils/formatTime"
import { translate } from "utils/i18n"

interface TimelineSource extends CarKnowledge {
    car: OwnedCar
    units: Units
    /** Surfaces compare `validFrom` with the device's clock. */
    toDeviceTime(time: EpochMs): EpochMs
}

type LevelTexts = Pick<SnapshotEntry, "batteryPct" | "batteryText" | "batteryUnitText" | "rangeText" | "headlineText">

const describeLevel = ({ car, state, units }: TimelineSource, estimate: ChargeEstimate | null): LevelTexts => {
    const isEstimated = estimate !== null && estimate.batteryPct !== null
    const { batteryPct, rangeKm } = isEstimated ? estimate : state
    const figure = getPercentFigure(batteryPct)
    const markEstimate = (value: string): string => (isEstimated && value !== UNKNOWN_VALUE ? translate("Snapshot_Estimate", { value }) : value)

    return {
        batteryPct,
        batteryText: isEstimated ? translate("Snapshot_ShortEstimate", { value: figure.value }) : figure.value,
        batteryUnitText: figure.unit,
        rangeText: markEstimate(formatDistance(rangeKm, units)),
        headlineText: translate("Snapshot_Headline", { nickname: car.nickname, level: markEstimate(formatPercent(batteryPct)) })
    }
}

const buildSpokenText = (
    { car: { nickname }, state, units }: TimelineSource,
    estimate: ChargeEstimate | null,
    completionTime: string | null
): string => {
    if (state.batteryPct === null) {
        return translate("Spoken_NoLevel", { nickname })
    }

    const reading = { nickname, level: formatPercent(state.batteryPct), range: formatDistance(state.rangeKm, units), age: SPOKEN_AGE_PLACEHOLDER }
    const sentences = [
        translate(state.rangeKm === null ? "Spoken_Level" : "Spoken_LevelAndRange", reading),
        estimate?.batteryPct && translate("Spoken_Estimate", { level: formatPercent(estimate.batteryPct) }),
        estimate?.isComplete && translate("Spoken_ShouldBeComplete"),
        completionTime && translate("Spoken_CompleteAt", { time: completionTime })
    ]

    return sentences.filter(Boolean).join(" ")
}

const buildEntryTexts = (source: TimelineSource, time: EpochMs): Omit<SnapshotEntry, "validFrom"> => {
    const { car, state, units } = source
    const { completeAt, isCurrent, motion } = getActivity(source, time)
    const estimate = estimateCharge(source, time)
    const describeUpdate = (updatedAt: EpochMs): string => translate("Snapshot_Updated", { time: formatTime(updatedAt, time, units) })
    const updatedAt = Date.parse(state.updatedAt)
    const completionTime = completeAt === null ? null : formatTime(completeAt, time, units)
    const completionText = estimate?.isComplete
        ? translate("Snapshot_ShouldBeComplete")
        : completionTime && translate(isCurrent ? "Snapshot_CompleteAt" : "Snapshot_ExpectedAt", { time: completionTime })

    return {
        ...describeLevel(source, estimate),
        isStale: getFreshness(source, "battery", time).status !== "current",
        isCharging: motion === "charging" && isCurrent,
        powerText: formatPower(isCurrent ? state.chargeKw : null),
        updatedText: describeUpdate(updatedAt),
        statusText: estimate?.isComplete ? translate("Snapshot_ChargeShouldBeComplete") : describeCarStatus(source, time, units),
        completeAtText: completionTime ?? UNKNOWN_VALUE,
        completionText,
        lockText: describeLock(state.locked, getOutdatedTime(source, "exterior", time), time, units),
        detailText: completionText ?? describeUpdate(getOutdatedTime(source, "battery", time) ?? updatedAt),
        spokenText: buildSpokenText(source, estimate, completionTime),
        linkUrl: buildLinkUrl({ destination: motion === "charging" ? "charging" : "overview", carId: car.carId })
    }
}

/** Returns the future times at which a text can change: when a report becomes old, the steps of a charge, and each midnight until every day is a date. */
const listChangeTimes = (knowledge: CarKnowledge, now: EpochMs): EpochMs[] => {
    const { state, completeAt, scheduledStopAt } = knowledge
    const endAt = completeAt ?? scheduledStopAt ?? now
    const expiryTimes = STATE_GROUPS.map((group) => (getReportedAt(state, group) ?? 0) + STALE_AGE_MS)
    const lastDay = addDays(Math.max(now, Date.parse(state.updatedAt), endAt), MAX_WEEKDAY_DISTANCE + 1)
    const midnights = eachDayOfInterval({ start: now, end: lastDay }).map((day) => day.getTime())
    const times = new Set([...expiryTimes, endAt, ...listEstimateTimes(knowledge), ...midnights])

    return [...times].filter((time) => time > now).sort((first, second) => first - second)
}

export const buildTimeline = (source: TimelineSource, now: EpochMs): SnapshotEntry[] => {
    const candidates = [
        { validFrom: 0, texts: buildEntryTexts(source, now) },
        ...listChangeTimes(source, now).map((time) => ({ validFrom: source.toDeviceTime(time), texts: buildEntryTexts(source, time) }))
    ]

    return candidates
        .filter(({ texts }, index) => JSON.stringify(texts) !== JSON.stringify(candidates[index - 1]?.texts))
        .map(({ validFrom, texts }) => ({ validFrom, ...texts }))
}
