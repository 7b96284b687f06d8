import { makeAutoObservable, observableStruct } from "mobx"
import { EpochMs, SECOND_MS } from "models/time"
import { Units } from "models/units"
import { Services } from "services/Services"

const CLOCK_INTERVAL_MS = 20 * SECOND_MS

/** The phone's status: network, foreground, region and time. */
export class DeviceStore {
    isOnline = true
    isForeground = false
    /** The time for displayed texts. It advances only in the foreground. */
    now: EpochMs = Date.now()
    regionUnits: Units
    private openPromptCount = 0
    private clockTimer: ReturnType<typeof setInterval> | undefined = undefined

    constructor(
        private readonly services: Services,
        signal: AbortSignal
    ) {
        this.regionUnits = services.region.getDefaultUnits()
        makeAutoObservable<this, "services">(this, { regionUnits: observableStruct, services: false })

        const unsubscribeFromNetwork = services.network.subscribe((isOnline) => this.setOnline(isOnline))
        const unsubscribeFromLifecycle = services.lifecycle.subscribe((isForeground) => this.setForeground(isForeground))
        // Read after subscribing, so that a change between the two is not missed.
        this.setForeground(services.lifecycle.isForeground())

        signal.addEventListener("abort", () => {
            unsubscribeFromNetwork()
            unsubscribeFromLifecycle()
            clearInterval(this.clockTimer)
        })
    }

    get isSystemPromptOpen(): boolean {
        return this.openPromptCount > 0
    }

    /** A full-screen prompt, such as Android's passcode, puts the app in the background. The app lock must not treat that as leaving. */
    async runSystemPrompt<Result>(showPrompt: () => Promise<Result>): Promise<Result> {
        this.changePromptCount(1)

        try {
            return await showPrompt()
        } finally {
            this.changePromptCount(-1)
        }
    }

    private changePromptCount(change: number): void {
        this.openPromptCount += change
    }

    private setOnline(isOnline: boolean): void {
        this.isOnline = isOnline
    }

    private setForeground(isForeground: boolean): void {
        this.isForeground = isForeground
        clearInterval(this.clockTimer)

        if (isForeground) {
            this.services.network.refresh()
            this.regionUnits = this.services.region.getDefaultUnits()
            this.updateClock()
            this.clockTimer = setInterval(() => this.updateClock(), CLOCK_INTERVAL_MS)
        }
    }

    private updateClock(): void {
        this.now = Date.now()
    }
}
