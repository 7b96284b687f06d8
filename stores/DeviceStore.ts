import { makeAutoObservable, observableStruct } from "mobx"
import { Units } from "models/units"
import { Services } from "services/Services"

interface DeviceStoreDependencies extends Pick<Services, "lifecycle" | "network" | "region"> {
    signal: AbortSignal
}

/** The phone's status: network, foreground and region. */
export class DeviceStore {
    isOnline = true
    isForeground = false
    regionUnits: Units
    private openPromptCount = 0

    constructor(private readonly dependencies: DeviceStoreDependencies) {
        const { lifecycle, network, region, signal } = dependencies

        this.regionUnits = region.getDefaultUnits()
        makeAutoObservable<this, "dependencies">(this, { dependencies: false, regionUnits: observableStruct })

        const unsubscribeFromNetwork = network.subscribe((isOnline) => this.setOnline(isOnline))
        const unsubscribeFromLifecycle = lifecycle.subscribe((isForeground) => this.setForeground(isForeground))
        // Read after subscribing, so that a change between the two is not missed.
        this.setForeground(lifecycle.isForeground())

        signal.addEventListener("abort", () => {
            unsubscribeFromNetwork()
            unsubscribeFromLifecycle()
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

        if (isForeground) {
            this.dependencies.network.refresh()
            this.regionUnits = this.dependencies.region.getDefaultUnits()
        }
    }
}
