import { compareStructural, reaction } from "mobx"
import { DisplaySnapshot } from "models/displaySnapshot"
import pLimit from "p-limit"
import { buildDisplaySnapshot, buildMessageSnapshot } from "services/snapshot/buildDisplaySnapshot"
import type { RootStore } from "stores/RootStore"
import { translate } from "utils/i18n"
import { logError } from "utils/logError"

/** Publishes the selected car to widgets, watches and car displays whenever the displayed content changes. */
export class SnapshotStore {
    private readonly enqueue = pLimit(1)

    constructor(private readonly root: RootStore) {}

    start(): void {
        const { services, signal } = this.root

        reaction(
            () => this.buildSnapshot(),
            (snapshot) => this.enqueue(() => services.snapshotPublisher.publish(snapshot)).catch(logError),
            { equals: compareStructural, fireImmediately: true, signal }
        )
    }

    flush(): Promise<void> {
        return this.enqueue(() => undefined)
    }

    private buildSnapshot(): DisplaySnapshot {
        const { authStore, deviceStore, settingsStore, watchRelayStore } = this.root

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

        return buildDisplaySnapshot(source, deviceStore.now)
    }
}
