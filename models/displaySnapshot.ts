import { CommandStatus, QuickActionType } from "models/command"
import { EpochMs } from "models/time"

export const SNAPSHOT_VERSION = 1

/** The link that a widget opens. */
export const URL_PREFIX = "ursa://"
export const OVERVIEW_PATH = "overview"

/**
 * Everything that widgets, watches and car displays show, ready to display. It holds no token, VIN, registration or position.
 * The Swift and Kotlin declarations of these types use the same keys.
 */
export interface DisplaySnapshot {
    version: typeof SNAPSHOT_VERSION
    car: SnapshotCar | null
    /** Shown instead of the car when `car` is null, for example "Sign in to Ursa on your phone." */
    message: string | null
}

export interface SnapshotCar {
    carId: string
    nickname: string
    /** The fill and the marker of the battery bar. */
    batteryPct: number | null
    targetPct: number | null
    /** The large figure and its smaller unit: "64" and "%", or a dash and "". */
    batteryText: string
    batteryUnitText: string
    rangeText: string
    powerText: string
    locked: boolean | null
    /** The actions that the watch may request now. */
    allowedActions: QuickActionType[]
    /** Says where to allow watch actions while they are not allowed. */
    actionsHint: string | null
    /** The latest command that came from a watch. */
    command: SnapshotCommand | null
    /** Sorted by `validFrom`, which is 0 in the first entry. A surface shows the last entry whose `validFrom` has passed. */
    timeline: SnapshotEntry[]
}

/** The texts that depend on the current time. */
export interface SnapshotEntry {
    validFrom: EpochMs
    isStale: boolean
    /** For example "Updated 14:30", and from midnight "Updated Thursday 14:30". */
    updatedText: string
    /** For example "Charging · complete at 15:40" or "Parked". */
    statusText: string
    /** For example "15:40", or a dash. */
    completeAtText: string
    /** For example "Locked". */
    lockText: string
}

export interface SnapshotCommand {
    requestId: string
    status: Exclude<CommandStatus, "unchanged" | "waiting">
    /** For example "Locking…", "Locked" or the reason for a failure. */
    message: string
}

export const selectSnapshotEntry = (timeline: SnapshotEntry[], now: EpochMs): SnapshotEntry | undefined =>
    timeline.filter((entry) => entry.validFrom <= now).at(-1)
