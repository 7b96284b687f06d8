import { action, makeObservable, observable, reaction } from "mobx"
import { EpochMs, SECOND_MS } from "models/time"
import { DeviceStore } from "stores/DeviceStore"

const TICK_INTERVAL_MS = 20 * SECOND_MS

interface ClockStoreDependencies {
    deviceStore: DeviceStore
    signal: AbortSignal
}

/** The stores' one source of the time. */
export class ClockStore {
    /** The observable time for displayed texts. It advances only in the foreground. */
    now: EpochMs = this.getTime()
    private timer: ReturnType<typeof setInterval> | undefined = undefined

    constructor({ deviceStore, signal }: ClockStoreDependencies) {
        makeObservable<this, "updateNow">(this, { now: observable, updateNow: action })

        reaction(
            () => deviceStore.isForeground,
            (isForeground) => (isForeground ? this.startTimer() : clearInterval(this.timer)),
            { fireImmediately: true, signal }
        )
        signal.addEventListener("abort", () => clearInterval(this.timer))
    }

    getTime(): EpochMs {
        return Date.now()
    }

    private startTimer(): void {
        this.updateNow()
        this.timer = setInterval(() => this.updateNow(), TICK_INTERVAL_MS)
    }

    private updateNow(): void {
        this.now = this.getTime()
    }
}
