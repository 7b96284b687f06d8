import { compareShallow, compareStructural, computed, computedStruct, makeObservable, reaction } from "mobx"
import { DisplaySnapshot } from "models/displaySnapshot"
import PQueue from "p-queue"
import { Services } from "services/Services"
import { buildDisplaySnapshot, buildMessageSnapshot, SnapshotSelection } from "services/snapshot/buildDisplaySnapshot"
import { AuthStore } from "stores/AuthStore"
import { TimelineStore } from "stores/car/TimelineStore"
import { ClockStore } from "stores/ClockStore"
import { DeviceStore } from "stores/DeviceStore"
import { WatchRelayStore } from "stores/WatchRelayStore"
import { translate } from "utils/i18n"
import { createErrorLogger } from "utils/logging"

const logError = createErrorLogger("SnapshotStore")

interface SnapshotStoreDependencies extends Pick<Services, "snapshotPublisher"> {
    authStore: AuthStore
    clockStore: ClockStore
    deviceStore: DeviceStore
    signal: AbortSignal
    watchRelayStore: WatchRelayStore
}

/** Publishes the visible cars to widgets, watches and car displays whenever the displayed content changes. */
export class SnapshotStore {
    private publishedSnapshot: DisplaySnapshot | null = null
    private readonly queue = new PQueue({ concurrency: 1 })

    constructor(private readonly dependencies: SnapshotStoreDependencies) {
        makeObservable<this, "selection" | "snapshot">(this, { selection: computedStruct, snapshot: computed({ keepAlive: true }) })
    }

    private get timelineStores(): TimelineStore[] {
        return this.dependencies.authStore.accountStore?.carListStore.visibleCars.map(({ timelineStore }) => timelineStore) ?? []
    }

    private get selection(): SnapshotSelection | null {
        const { authStore, watchRelayStore } = this.dependencies
        const { accountStore } = authStore

        if (!accountStore?.carListStore.selectedCar) {
            return null
        }

        return {
            selectedCarId: accountStore.carListStore.selectedCar.profile.carId,
            areWatchActionsAllowed: accountStore.lockSettingsStore.areWatchActionsAllowed,
            watchCommand: watchRelayStore.latestCommand
        }
    }

    private get snapshot(): DisplaySnapshot {
        const { authStore, clockStore } = this.dependencies

        if (this.selection === null) {
            return buildMessageSnapshot(translate(authStore.accountStore ? "Snapshot_NoData" : "Snapshot_SignedOut"))
        }

        return buildDisplaySnapshot({
            ...this.selection,
            visibleCars: this.timelineStores.map(({ inputs: { car, knowledge }, timeline }) => ({ car, knowledge, timeline })),
            toDeviceTime: (time) => clockStore.toDeviceTime(time)
        })
    }

    start(): void {
        const { authStore, clockStore, deviceStore, signal } = this.dependencies
        // The surfaces already show the cached cars, and building their timelines would delay the first screen.
        const isLaunchingWithCache = deviceStore.isForeground && this.selection !== null

        // A clock tick, and leaving the app, make up for a publication that was skipped or failed.
        reaction(
            () => [
                this.selection,
                ...this.timelineStores.map(({ inputs }) => inputs),
                authStore.accountStore,
                clockStore.now,
                deviceStore.isForeground
            ],
            () => this.queue.add(() => this.publishIfChanged(this.snapshot)).catch(logError),
            { equals: compareShallow, fireImmediately: !isLaunchingWithCache, signal }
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
