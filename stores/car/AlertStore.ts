import { makeAutoObservable, observableStruct, reaction } from "mobx"
import { OwnedCar } from "models/car"
import { alertStatusSchema, CarAlert, evaluateAlerts, INITIAL_ALERT_STATUS, isUnsecuredAlertDue } from "models/carAlert"
import { CarState } from "models/carState"
import { getOpenParts, isPluggedIn } from "models/carStatus"
import { getCurrentGroups } from "models/mergeCarState"
import PQueue from "p-queue"
import { AlertContent } from "services/notifications/AlertNotifier"
import { Services } from "services/Services"
import { defineRecord } from "services/storage/StoredRecord"
import { VisibilityStore } from "stores/account/VisibilityStore"
import { CarProfileStore } from "stores/car/CarProfileStore"
import { CarStateChange, CarStateStore } from "stores/car/CarStateStore"
import { SyncStore } from "stores/car/SyncStore"
import { ClockStore } from "stores/ClockStore"
import { NotificationPermissionStore } from "stores/NotificationPermissionStore"
import { PersistenceDependencies, persistStore } from "stores/persistStore"
import { SettingsStore } from "stores/SettingsStore"
import { translate } from "utils/i18n"
import { createErrorLogger } from "utils/logging"
import { z } from "zod"

const logError = createErrorLogger("AlertStore")

const ALERTS_RECORD = defineRecord({
    key: "cache/alerts",
    kind: "cache",
    schema: z.object({ status: alertStatusSchema.default(INITIAL_ALERT_STATUS) }).prefault({})
})

const describeAlert = (alert: CarAlert, { carId, nickname }: OwnedCar, state: CarState): AlertContent => {
    const id = `${alert.type}-${carId}`
    const openParts = getOpenParts(state).map((field) => translate(`Attention_${field}`))

    switch (alert.type) {
        case "chargeFault":
            return { id, title: translate("Alert_ChargeFaultTitle", { nickname }), body: translate("Alert_ChargeFaultBody") }
        case "unsecured":
            return openParts.length > 0
                ? { id, title: translate("Alert_OpenTitle", { nickname }), body: openParts.join(" · ") }
                : { id, title: translate("Alert_UnlockedTitle", { nickname }), body: translate("Alert_UnlockedBody") }
        case "lowTyre":
            return {
                id: `${id}-${alert.wheel}`,
                title: translate("Alert_LowTyreTitle", { nickname }),
                body: translate("TyreSentence_low", { wheel: translate(`Wheel_${alert.wheel}`) })
            }
    }
}

interface AlertStoreDependencies extends PersistenceDependencies, Pick<Services, "alertNotifier"> {
    clockStore: ClockStore
    notificationPermissionStore: NotificationPermissionStore
    profileStore: CarProfileStore
    settingsStore: SettingsStore
    signal: AbortSignal
    stateStore: CarStateStore
    syncStore: SyncStore
    visibilityStore: VisibilityStore
}

/** Raises a local notification once for each event of a car that needs the owner. */
export class AlertStore {
    status = ALERTS_RECORD.defaults.status
    private readonly queue = new PQueue({ concurrency: 1 })

    constructor(private readonly dependencies: AlertStoreDependencies) {
        makeAutoObservable<this, "dependencies">(this, { dependencies: false, status: observableStruct })
    }

    /** Whether the car has been unsecured long enough, if a new reading confirms it. */
    private get needsRecheck(): boolean {
        const { clockStore, profileStore, settingsStore, visibilityStore } = this.dependencies
        const canAlert = visibilityStore.isVisibleAndOnline && !profileStore.hidden && settingsStore.isAlertOnByType.unsecured

        return canAlert && isUnsecuredAlertDue(this.status, clockStore.now)
    }

    /** Whether the car is in a state that can lead to an alert while the app is closed. */
    private get isAlertPossible(): boolean {
        const { profileStore, settingsStore, stateStore } = this.dependencies
        const { chargeFault, unsecured } = settingsStore.isAlertOnByType

        if (stateStore.state === null || profileStore.hidden) {
            return false
        }

        return (chargeFault && isPluggedIn(stateStore.state)) || (unsecured && this.status.unsecured !== null)
    }

    load(): Promise<void> {
        return persistStore(this, ALERTS_RECORD, this.dependencies)
    }

    start(): void {
        const { notificationPermissionStore, signal, stateStore, syncStore, visibilityStore } = this.dependencies

        stateStore.subscribe((change) => this.raiseAlerts(change))

        reaction(
            () => this.needsRecheck,
            (needsRecheck) => needsRecheck && syncStore.readGroups(["exterior", "availability"]),
            { signal }
        )

        notificationPermissionStore.requestWhen(() => visibilityStore.isVisible && this.isAlertPossible, signal)
    }

    flush(): Promise<void> {
        return this.queue.onIdle()
    }

    private raiseAlerts({ previousState, state, update }: CarStateChange): void {
        const { clockStore, profileStore, settingsStore } = this.dependencies
        const { status, alerts } = evaluateAlerts(this.status, state, getCurrentGroups(previousState, update), clockStore.getTime())

        this.status = status

        for (const alert of alerts) {
            if (!profileStore.hidden && settingsStore.isAlertOnByType[alert.type]) {
                const content = describeAlert(alert, profileStore.profile, state)

                this.queue.add(() => this.showAlert(content)).catch(logError)
            }
        }
    }

    private async showAlert(content: AlertContent): Promise<void> {
        const { alertNotifier, notificationPermissionStore, recordStorage, visibilityStore } = this.dependencies

        if (visibilityStore.isVisible) {
            await notificationPermissionStore.requestOnce()
        }

        if (await notificationPermissionStore.refreshPermission()) {
            // The event is stored as notified first, so a restart cannot repeat the alert.
            await recordStorage.flush()
            await alertNotifier.show(content)
        }
    }
}
