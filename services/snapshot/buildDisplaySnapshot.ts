import { addDays } from "date-fns/addDays"
import { eachDayOfInterval } from "date-fns/eachDayOfInterval"
import { OwnedCar } from "models/car"
import { CarState } from "models/carState"
import { getOutdatedLockTime, getReportedAt, isStale, STALE_AGE_MS } from "models/carStatus"
import { QUICK_ACTION_TYPES } from "models/command"
import { isCommandSupported } from "models/commandDefinitions"
import { DisplaySnapshot, SNAPSHOT_VERSION, SnapshotCommand, SnapshotEntry } from "models/displaySnapshot"
import { EpochMs } from "models/time"
import { Units } from "models/units"
import { describeCarStatus, describeLock } from "utils/describeCar"
import { formatDistance, formatPower, getPercentFigure, UNKNOWN_VALUE } from "utils/formatMeasurement"
import { formatTime, MAX_WEEKDAY_DISTANCE } from "utils/formatTime"
import { translate } from "utils/i18n"

interface SnapshotSource {
    car: OwnedCar
    state: CarState
    completeAt: EpochMs | null
    units: Units
    areWatchActionsAllowed: boolean
    watchCommand: SnapshotCommand | null
}

const buildEntryTexts = ({ state, completeAt, units }: SnapshotSource, time: EpochMs): Omit<SnapshotEntry, "validFrom"> => {
    const updatedAt = Date.parse(state.updatedAt)

    return {
        isStale: isStale(updatedAt, time),
        updatedText: translate("Snapshot_Updated", { time: formatTime(updatedAt, time, units) }),
        statusText: describeCarStatus(state, completeAt, time, units),
        completeAtText: completeAt === null ? UNKNOWN_VALUE : formatTime(completeAt, time, units),
        lockText: describeLock(state.locked, getOutdatedLockTime(state, time), time, units)
    }
}

/** Returns the future times at which a text can change: when a reading becomes stale, and each midnight until every day is shown as a date. */
const listChangeTimes = ({ state, completeAt }: SnapshotSource, now: EpochMs): EpochMs[] => {
    const updatedAt = Date.parse(state.updatedAt)
    const lockReportedAt = getReportedAt(state, "exterior") ?? updatedAt
    const lastDay = addDays(Math.max(now, updatedAt, completeAt ?? now), MAX_WEEKDAY_DISTANCE + 1)
    const midnights = eachDayOfInterval({ start: now, end: lastDay }).map((day) => day.getTime())

    return [updatedAt + STALE_AGE_MS, lockReportedAt + STALE_AGE_MS, ...midnights]
        .filter((time) => time > now)
        .sort((first, second) => first - second)
}

const buildTimeline = (source: SnapshotSource, now: EpochMs): SnapshotEntry[] => {
    const candidates = [
        { validFrom: 0, texts: buildEntryTexts(source, now) },
        ...listChangeTimes(source, now).map((validFrom) => ({ validFrom, texts: buildEntryTexts(source, validFrom) }))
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
            powerText: formatPower(state.chargeKw),
            locked: state.locked,
            allowedActions: areWatchActionsAllowed ? QUICK_ACTION_TYPES.filter((type) => isCommandSupported(type, car.capabilities)) : [],
            actionsHint: areWatchActionsAllowed ? null : translate("Watch_ActionsNotAllowed"),
            command: watchCommand,
            timeline: buildTimeline(source, now)
        }
    }
}
