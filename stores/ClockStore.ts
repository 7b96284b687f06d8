import { action, makeObservable, observable, reaction } from "mobx"
import { calculateClockOffset, ServerTimeSample } from "models/clockOffset"
import { EpochMs, SECOND_MS } from "models/time"
import { Services } from "services/Services"
import { defineRecord } from "services/storage/StoredRecord"
import { DeviceStore } from "stores/DeviceStore"
import { PersistenceDependencies, persistStore } from "stores/persistStore"
import { z } from "zod"

const TICK_INTERVAL_MS = 20 * SECOND_MS

const CLOCK_RECORD = defineRecord({ key: "clock", kind: "cache", schema: z.object({ offsetMs: z.number().default(0) }).prefault({}) })

interface ClockStoreDependencies extends PersistenceDependencies, Pick<Services, "api"> {
    deviceStore: DeviceStore
    signal: AbortSignal
}

/** The stores' one source of the time. It follows the server's clock, because the device's can be wrong. */
export class ClockStore {
    /** The server's time minus the device's. It is stored for a launch that has had no response yet. */
    offsetMs = CLOCK_RECORD.defaults.offsetMs
    private tickedAt: EpochMs = Date.now()
    private timer: ReturnType<typeof setInterval> | undefined = undefined

    constructor(private readonly dependencies: ClockStoreDependencies) {
        const { api, deviceStore, signal } = dependencies

        makeObservable<this, "applySample" | "recordTick" | "tickedAt">(this, {
            offsetMs: observable,
            tickedAt: observable,
            applySample: action,
            recordTick: action
        })

        reaction(
            () => deviceStore.isForeground,
            (isForeground) => (isForeground ? this.startTimer() : clearInterval(this.timer)),
            { fireImmediately: true, signal }
        )

        const unsubscribe = api.subscribeToServerTime((sample) => this.applySample(sample))

        signal.addEventListener("abort", () => {
            clearInterval(this.timer)
            unsubscribe()
        })
    }

    /** The observable time for displayed texts. It advances only in the foreground. */
    get now(): EpochMs {
        return this.toServerTime(this.tickedAt)
    }

    load(): Promise<void> {
        return persistStore(this, CLOCK_RECORD, this.dependencies)
    }

    getTime(): EpochMs {
        return this.toServerTime(Date.now())
    }

    toServerTime(deviceTime: EpochMs): EpochMs {
        return deviceTime + this.offsetMs
    }

    /** Converts `time` for the operating system, which compares it with the device's clock. A reaction that calls this follows the offset. */
    toDeviceTime(time: EpochMs): EpochMs {
        return time - this.offsetMs
    }

    private applySample(sample: ServerTimeSample): void {
        const offsetMs = calculateClockOffset(this.offsetMs, sample)

        if (offsetMs !== this.offsetMs) {
            this.offsetMs = offsetMs
            this.recordTick()
        }
    }

    private startTimer(): void {
        this.recordTick()
        this.timer = setInterval(() => this.recordTick(), TICK_INTERVAL_MS)
    }

    private recordTick(): void {
        this.tickedAt = Date.now()
    }
}
