import { compareStructural, reaction } from "mobx"
import { DisplaySnapshot } from "models/displaySnapshot"
import { EpochMs } from "models/time"
import pLimit from "p-limit"
import { buildDisplaySnapshot, buildMessageSnapshot } from "services/snapshot/buildDisplaySnapshot"
import type { RootStore } from "stores/RootStore"
import { translate } from "utils/i18n"
import { logError } from "utils/logError"

/** Publishes the selected car to widgets, watches and car displays whenever the displayed content changes. */
export class SnapshotStore {
    private publishedSnapshot: DisplaySnapshot | null = null
    private readonly enqueue = pLimit(1)

    constructor(private readonly root: RootStore) {}

    start(): void {
        const { deviceStore, signal } = this.root

        // This also runs on each clock tick, which retries a publication that failed.
        reaction(
            () => this.buildSnapshot(deviceStore.now),
            (snapshot) => this.enqueue(() => this.publishIfChanged(snapshot)).catch(logError),
            { fireImmediately: true, signal }
        )
    }

    flush(): Promise<void> {
        return this.enqueue(() => undefined)
    }

    private async publishIfChanged(snapshot: DisplaySnapshot): Promise<void> {
        if (!compareStructural(snapshot, this.publishedSnapshot)) {
            this.publishedSnapshot = null
            await this.root.services.snapshotPublisher.publish(snapshot)
            this.publishedSnapshot = snapshot
        }
    }

    private buildSnapshot(now: EpochMs): DisplaySnapshot {
        const { authStore, settingsStore, watchRelayStore } = this.root

        if (authStore.accountStore === null) {
            return buildMessageSnapshot(translate("Snapshot_SignedOut"))
        }

        const { carListStore, carStateStore, lockSettingsStore } = authStore.accountStore

        if (carListStore.selectedCar === null || carStateStore.state === null) {
            return buildMessageSnapshot(translate("Snapshot_NoData"))
        }

        const source = {
            car: carListStore.selectedCar,
            state: carStateStore.state,
            completeAt: carStateStore.completeAt,
            units: settingsStore.units,
            areWatchActionsAllowed: lockSettingsStore.areWatchActionsAllowed,
            watchCommand: watchRelayStore.latestCommand
        }

        return buildDisplaySnapshot(source, now)
    }
}
