import { EpochMs } from "models/time"

/** The content of a Live Activity or an ongoing notification. Its times are on the device's clock. The Swift declaration uses the same keys. */
export interface ChargeCountdown {
    carId: string
    linkUrl: string
    /** For example "Snow is charging". */
    title: string
    /** For example "47% at 15:15 · 118 kW". A level cannot advance by itself, so it carries its time. */
    readingText: string
    /** For example "Reminder at 15:30". */
    reminderText: string | null
    /** For example "80% at 15:40". */
    completionText: string
    /** Follows the timer. */
    remainingLabel: string
    /** The bar is empty at this time and full at `completeAt`. */
    progressStartAt: EpochMs
    completeAt: EpochMs
    /** From `completeAt`, these replace the title and the Dynamic Island's timer. */
    staleTitle: string
    staleCompactText: string
}
