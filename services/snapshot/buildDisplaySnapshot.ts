import { addDays } from "date-fns/addDays"
import { eachDayOfInterval } from "date-fns/eachDayOfInterval"
import { OwnedCar } from "models/car"
import { STATE_GROUPS } from "models/carState"
import { getReportedAt, STALE_AGE_MS } from "models/carStatus"
import { QUICK_ACTION_TYPES } from "models/command"
import { isCommandSupported } from "models/commandDefinitions"
import { DisplaySnapshot, SNAPSHOT_VERSION, SnapshotCommand, SnapshotEntry } from "models/displaySnapshot"
import { CarKnowledge, getActivity, getFreshness, getOutdatedTime } from "models/freshness"
import { EpochMs } from "models/time"
import { Units } from "models/units"
import { describeCarStatus, describeLock } from "utils/describeCar"
import { formatDistance, formatPower, getPercentFigure, UNKNOWN_VALUE } from "utils/formatMeasurement"
import { formatTime, MAX_WEEKDAY_DISTANCE } from "utils/formatTime"
import { translate } from "utils/i18n"

interface SnapshotSource extends CarKnowledge {
    car: OwnedCar
    units: Units
    areWatchActionsAllowed: boolean
    watchCommand: SnapshotCommand | null
    /** Surfaces compare `validFrom` with the device's clock. */
    toDeviceTime(time: EpochMs): EpochMs
}

const buildEntryTexts = (source: SnapshotSource, time: EpochMs): Omit<SnapshotEntry, "validFrom"> => {
    const { state, units } = source
    const { completeAt } = getActivity(source, time)

    return {
        isStale: getFreshness(source, "battery", time).status !== "current",
        updatedText: translate("Snapshot_Updated", { time: formatTime(Date.parse(state.updatedAt), time, units) }),
        statusText: describeCarStatus(source, time, units),
        completeAtText: completeAt === null ? UNKNOWN_VALUE : formatTime(completeAt, time, units),
        lockText: describeLock(state.locked, getOutdatedTime(source, "exterior", time), time, units)
    }
}

/** Returns the future times at which a text can change: when a report becomes old, the completion time, and each midnight until every day is a date. */
const listChangeTimes = ({ state, completeAt }: SnapshotSource, now: EpochMs): EpochMs[] => {
    const expiryTimes = STATE_GROUPS.map((group) => (getReportedAt(state, group) ?? 0) + STALE_AGE_MS)
    const lastDay = addDays(Math.max(now, Date.parse(state.updatedAt), completeAt ?? now), MAX_WEEKDAY_DISTANCE + 1)
    const midnights = eachDayOfInterval({ start: now, end: lastDay }).map((day) => day.getTime())

    return [...new Set([...expiryTimes, completeAt ?? now, ...midnights])].filter((time) => time > now).sort((first, second) => first - second)
}

const buildTimeline = (source: SnapshotSource, now: EpochMs): SnapshotEntry[] => {
    const candidates = [
        { validFrom: 0, texts: buildEntryTexts(source, now) },
        ...listChangeTimes(source, now).map((time) => ({ validFrom: source.toDeviceTime(time), texts: buildEntryTexts(source, time) }))
    ]

    return candidates
        .filter(({ texts }, index) => JSON.stringify(texts) !== JSON.stringify(candidates[index - 1]?.texts))
        .map(({ validFrom, texts }) => ({ validFrom, ...texts }))
}

export const buildMessageSnapshot = (message: string): DisplaySnapshot => ({ version: SNAPSHOT_VERSION, car: null, message })

export const buildDisplaySnapshot = (source: SnapshotSource, now: EpochMs): DisplaySnapshot => {
    const { car, state, units, areWatchActionsAllowed, watchCommand } = source
    const batteryFigure = getPercentFigure(state.batteryPct)

    return {
        version: SNAPSHOT_VERSION,
        message: null,
        car: {
            carId: car.carId,
            nickname: car.nickname,
            batteryPct: state.batteryPct,
            targetPct: state.targetPct,
            batteryText: batteryFigure.value,
            batteryUnitText: batteryFigure.unit,
            rangeText: formatDistance(state.rangeKm, units),
            powerText: formatPower(getActivity(source, now).isCurrent ? state.chargeKw : null),
            locked: state.locked,
            allowedActions: areWatchActionsAllowed ? QUICK_ACTION_TYPES.filter((type) => isCommandSupported(type, car.capabilities)) : [],
            actionsHint: areWatchActionsAllowed ? null : translate("Watch_ActionsNotAllowed"),
            command: watchCommand,
            timeline: buildTimeline(source, now)
        }
    }
}
