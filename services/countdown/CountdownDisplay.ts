import { ChargeCountdown } from "models/chargeCountdown"
import { EpochMs } from "models/time"

/** Shows at most one countdown for each car on the lock screen. */
export interface CountdownDisplay {
    /** Includes the countdowns of an earlier process, and excludes those that the owner dismissed. */
    listCarIds(): Promise<string[]>
    /** Resolves false if the system does not allow a countdown now. */
    start(countdown: ChargeCountdown): Promise<boolean>
    update(countdown: ChargeCountdown): Promise<void>
    end(carId: string): Promise<void>
    /** Returns when the system removes a countdown by itself. */
    getExpiryTime(times: { startedAt: EpochMs; completeAt: EpochMs }): EpochMs
}
