import { ChargeCountdown } from "models/chargeCountdown"
import { EpochMs, HOUR_MS } from "models/time"
import { CountdownDisplay } from "services/countdown/CountdownDisplay"

const LIFETIME_MS = 8 * HOUR_MS
const REMOVAL_DELAY_MS = 4 * HOUR_MS

/** Behaves as Live Activities do. To dismiss a countdown as the owner, call `end`. */
export class FakeCountdownDisplay implements CountdownDisplay {
    isStartAllowed = true
    private readonly activities = new Map<string, { startedAt: EpochMs; countdown: ChargeCountdown }>()

    get countdowns(): ChargeCountdown[] {
        return [...this.activities.values()]
            .filter((activity) => Date.now() < this.getExpiryTime(activity) + REMOVAL_DELAY_MS)
            .map(({ countdown }) => countdown)
    }

    async listCarIds(): Promise<string[]> {
        return this.countdowns.map(({ carId }) => carId)
    }

    async start(countdown: ChargeCountdown): Promise<boolean> {
        this.activities.delete(countdown.carId)

        if (this.isStartAllowed) {
            this.activities.set(countdown.carId, { startedAt: Date.now(), countdown })
        }

        return this.isStartAllowed
    }

    async update(countdown: ChargeCountdown): Promise<void> {
        const activity = this.activities.get(countdown.carId)

        if (activity && Date.now() < this.getExpiryTime(activity)) {
            activity.countdown = countdown
        }
    }

    async end(carId: string): Promise<void> {
        this.activities.delete(carId)
    }

    getExpiryTime({ startedAt }: { startedAt: EpochMs }): EpochMs {
        return startedAt + LIFETIME_MS
    }
}
