import { ChargeCountdown } from "models/chargeCountdown"
import { EpochMs } from "models/time"

/** Shows at most one countdown for each car on the lock screen. */
export interface CountdownDisplay {
    /** Includes expired countdowns that are still displayed and those of an earlier process. Excludes those that the owner dismissed. */
    listCarIds(): Promise<string[]>
    /** Replaces the car's countdown. Resolves false if the system does not allow a new one now. */
    start(countdown: ChargeCountdown): Promise<boolean>
    update(countdown: ChargeCountdown): Promise<void>
    end(carId: string): Promise<void>
    /** Returns when the system ends a countdown by itself. */
    getExpiryTime(times: { startedAt: EpochMs; completeAt: EpochMs }): EpochMs
}
