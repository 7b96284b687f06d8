import { compareStructural, computed, computedStruct, makeObservable, reaction } from "mobx"
import { DisplaySnapshot } from "models/displaySnapshot"
import PQueue from "p-queue"
import { Services } from "services/Services"
import { buildDisplaySnapshot, buildMessageSnapshot, SnapshotSource } from "services/snapshot/buildDisplaySnapshot"
import { AuthStore } from "stores/AuthStore"
import { ClockStore } from "stores/ClockStore"
import { DeviceStore } from "stores/DeviceStore"
import { SettingsStore } from "stores/SettingsStore"
import { WatchRelayStore } from "stores/WatchRelayStore"
import { translate } from "utils/i18n"
import { createErrorLogger } from "utils/logging"

const logError = createErrorLogger("SnapshotStore")

interface SnapshotStoreDependencies extends Pick<Services, "snapshotPublisher"> {
    authStore: AuthStore
    clockStore: ClockStore
    deviceStore: DeviceStore
    settingsStore: SettingsStore
    signal: AbortSignal
    watchRelayStore: WatchRelayStore
}

/** Publishes the visible cars to widgets, watches and car displays whenever the displayed content changes. */
export class SnapshotStore {
    private publishedSnapshot: DisplaySnapshot | null = null
    private readonly queue = new PQueue({ concurrency: 1 })

    constructor(private readonly dependencies: SnapshotStoreDependencies) {
        makeObservable<this, "snapshot" | "source" | "timezoneOffset">(this, {
            snapshot: computed({ keepAlive: true }),
            source: computedStruct,
            timezoneOffset: computed
        })
    }

    private get timezoneOffset(): number {
        return new Date(this.dependencies.clockStore.now).getTimezoneOffset()
    }

    /** Compared structurally, so that a poll that changes nothing builds no timeline. A change of time zone builds one. */
    private get source(): (Omit<SnapshotSource, "toDeviceTime"> & { timezoneOffset: number }) | null {
        const { authStore, settingsStore, watchRelayStore } = this.dependencies
        const { accountStore } = authStore

        if (!accountStore?.carListStore.selectedCar) {
            return null
        }

        return {
            visibleCars: accountStore.carListStore.visibleCars.map(({ freshnessStore: { knowledge }, profile }) => ({ car: profile, knowledge })),
            selectedCarId: accountStore.carListStore.selectedCar.profile.carId,
            units: settingsStore.units,
            areWatchActionsAllowed: accountStore.lockSettingsStore.areWatchActionsAllowed,
            watchCommand: watchRelayStore.latestCommand,
            timezoneOffset: this.timezoneOffset
        }
    }

    private get snapshot(): DisplaySnapshot {
        const { authStore, clockStore } = this.dependencies

        return this.source
            ? buildDisplaySnapshot({ ...this.source, toDeviceTime: (time) => clockStore.toDeviceTime(time) }, clockStore.getTime())
            : buildMessageSnapshot(translate(authStore.accountStore ? "Snapshot_NoData" : "Snapshot_SignedOut"))
    }

    start(): void {
        const { authStore, clockStore, deviceStore, signal } = this.dependencies
        // The surfaces already show the cached cars, and building their timelines would delay the first screen.
        const isLaunchingWithCache = deviceStore.isForeground && this.source !== null

        // A clock tick, and leaving the app, make up for a publication that was skipped or failed.
        reaction(
            () => [this.source, authStore.accountStore, clockStore.now, deviceStore.isForeground],
            () => this.queue.add(() => this.publishIfChanged(this.snapshot)).catch(logError),
            { fireImmediately: !isLaunchingWithCache, signal }
        )
    }

    flush(): Promise<void> {
        return this.queue.onIdle()
    }

    private async publishIfChanged(snapshot: DisplaySnapshot): Promise<void> {
        if (!compareStructural(snapshot, this.publishedSnapshot)) {
            this.publishedSnapshot = null
            await this.dependencies.snapshotPublisher.publish(snapshot)
            this.publishedSnapshot = snapshot
        }
    }
}
