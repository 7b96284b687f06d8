import { CommandStatus, QUICK_ACTION_TYPES } from "models/command"
import { EpochMs } from "models/time"

export const SNAPSHOT_VERSION = 2

/** Siri's intent replaces this in `spokenText` with the system's relative text for `reportedAt`, such as "12 minutes ago". */
export const SPOKEN_AGE_PLACEHOLDER = "{age}"

export const WATCH_ACTION_TYPES = [...QUICK_ACTION_TYPES, "heat"] as const
export type WatchActionType = (typeof WATCH_ACTION_TYPES)[number]

/**
 * Everything that widgets, watches, car displays and Siri show, ready to display. It holds no token, VIN, registration or position.
 * The Swift and Kotlin declarations of these types use the same keys.
 */
export interface DisplaySnapshot {
    version: typeof SNAPSHOT_VERSION
    /** Every visible car. A watch receives only the selected one. */
    cars: SnapshotCar[]
    selectedCarId: string | null
    /** Shown instead of a car that is not in `cars`, for example "Sign in to Ursa on your phone." */
    missingCarMessage: string
    /** Shown instead of a car whose timeline is empty. */
    noDataMessage: string
}

export interface SnapshotCar {
    carId: string
    nickname: string
    /** The marker of the battery bar. */
    targetPct: number | null
    locked: boolean | null
    /** The time of the battery reading. */
    reportedAt: EpochMs | null
    /** The links that Siri's Heat and Lock intents open. */
    heatUrl: string
    lockUrl: string
    /** The actions that the watch may request now. Empty unless the car is selected. */
    allowedActions: WatchActionType[]
    /** Says where to allow watch actions while they are not allowed. */
    actionsHint: string | null
    /** The latest command that came from a watch. */
    command: SnapshotCommand | null
    /** Sorted by `validFrom`, which is 0 in the first entry. A surface shows the last entry whose `validFrom` has passed. */
    timeline: SnapshotEntry[]
}

/** The values that depend on the current time. */
export interface SnapshotEntry {
    validFrom: EpochMs
    isStale: boolean
    isCharging: boolean
    /** The fill of the battery bar or ring. */
    batteryPct: number | null
    /** The large figure and its smaller unit: "64" and "%", "~72" for an estimate, or a dash and "". */
    batteryText: string
    batteryUnitText: string
    /** For example "250 km" or "about 280 km". */
    rangeText: string
    powerText: string
    /** For example "Updated 14:30", and from midnight "Updated Thursday 14:30". */
    updatedText: string
    /** For example "Charging · complete at 15:40" or "Parked". */
    statusText: string
    /** For example "15:40", or a dash. */
    completeAtText: string
    /** For example "Complete at 15:40" or "Should be complete". */
    completionText: string | null
    /** For example "Locked". */
    lockText: string
    /** The two lines of a lock-screen widget: "Snow · about 58%" and "Complete at 15:40". */
    headlineText: string
    detailText: string
    /** Siri's answer to "How charged is my car?". */
    spokenText: string
    /** The link that a tap opens. */
    linkUrl: string
}

export interface SnapshotCommand {
    requestId: string
    status: Exclude<CommandStatus, "unchanged" | "waiting">
    /** For example "Locking…", "Locked" or the reason for a failure. */
    message: string
}

export type SnapshotContent = { car: SnapshotCar; entry: SnapshotEntry } | { message: string }

export const selectSnapshotEntry = (timeline: SnapshotEntry[], now: EpochMs): SnapshotEntry | undefined =>
    timeline.filter((entry) => entry.validFrom <= now).at(-1)

/** Returns what a surface shows at `now`. `carId` is `null` for a surface that follows the selected car. */
export const selectSnapshotContent = (snapshot: DisplaySnapshot, carId: string | null, now: EpochMs): SnapshotContent => {
    const car = snapshot.cars.find((candidate) => candidate.carId === (carId ?? snapshot.selectedCarId))

    if (car === undefined) {
        return { message: snapshot.missingCarMessage }
    }

    const entry = selectSnapshotEntry(car.timeline, now)

    return entry ? { car, entry } : { message: snapshot.noDataMessage }
}
