import { HOUR_MS } from "models/time"
import { CountdownDisplay } from "services/countdown/CountdownDisplay"
import PlatformBridge from "services/platformBridge/NativePlatformBridge"

const ACTIVITY_LIFETIME_MS = 8 * HOUR_MS

export const liveActivityDisplay: CountdownDisplay = {
    listCarIds: () => PlatformBridge.listCountdowns(),
    start: async (countdown) => {
        // An expired activity stays frozen on the lock screen for up to 4 hours.
        await PlatformBridge.endCountdown(countdown.carId)

        return PlatformBridge.startCountdown(JSON.stringify(countdown))
    },
    update: (countdown) => PlatformBridge.updateCountdown(JSON.stringify(countdown)),
    end: (carId) => PlatformBridge.endCountdown(carId),
    getExpiryTime: ({ startedAt }) => startedAt + ACTIVITY_LIFETIME_MS
}
