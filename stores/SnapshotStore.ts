import { compareStructural, reaction } from "mobx"
import { DisplaySnapshot } from "models/displaySnapshot"
import { EpochMs } from "models/time"
import PQueue from "p-queue"
import { Services } from "services/Services"
import { buildDisplaySnapshot, buildMessageSnapshot } from "services/snapshot/buildDisplaySnapshot"
import { AuthStore } from "stores/AuthStore"
import { ClockStore } from "stores/ClockStore"
import { SettingsStore } from "stores/SettingsStore"
import { WatchRelayStore } from "stores/WatchRelayStore"
import { translate } from "utils/i18n"
import { createErrorLogger } from "utils/logging"

const logError = createErrorLogger("SnapshotStore")

interface SnapshotStoreDependencies extends Pick<Services, "snapshotPublisher"> {
    authStore: AuthStore
    clockStore: ClockStore
    settingsStore: SettingsStore
    signal: AbortSignal
    watchRelayStore: WatchRelayStore
}

/** Publishes the visible cars to widgets, watches and car displays whenever the displayed content changes. */
export class SnapshotStore {
    private publishedSnapshot: DisplaySnapshot | null = null
    private readonly queue = new PQueue({ concurrency: 1 })

    constructor(private readonly dependencies: SnapshotStoreDependencies) {}

    start(): void {
        const { clockStore, signal } = this.dependencies

        // This also runs on each clock tick, which retries a publication that failed.
        reaction(
            () => this.buildSnapshot(clockStore.now),
            (snapshot) => this.queue.add(() => this.publishIfChanged(snapshot)).catch(logError),
            { fireImmediately: true, signal }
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

    private buildSnapshot(now: EpochMs): DisplaySnapshot {
        const { authStore, clockStore, settingsStore, watchRelayStore } = this.dependencies

        if (authStore.accountStore === null) {
            return buildMessageSnapshot(translate("Snapshot_SignedOut"))
        }

        const { carListStore, lockSettingsStore } = authStore.accountStore
        const { selectedCar } = carListStore

        if (selectedCar === null) {
            return buildMessageSnapshot(translate("Snapshot_NoData"))
        }

        const source = {
            visibleCars: carListStore.visibleCars.map(({ freshnessStore, profile }) => ({ car: profile, knowledge: freshnessStore.knowledge })),
            selectedCarId: selectedCar.profile.carId,
            units: settingsStore.units,
            areWatchActionsAllowed: lockSettingsStore.areWatchActionsAllowed,
            watchCommand: watchRelayStore.latestCommand,
            toDeviceTime: (time: EpochMs) => clockStore.toDeviceTime(time)
        }

        return buildDisplaySnapshot(source, now)
    }
}
