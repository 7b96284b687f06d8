import { compareStructural, makeAutoObservable, reaction } from "mobx"
import { OwnedCar } from "models/car"
import { AlertStatus, alertStatusSchema, CarAlert, evaluateAlerts, INITIAL_ALERT_STATUS, isUnsecuredAlertDue } from "models/carAlert"
import { CarState, StateGroup } from "models/carState"
import { getOpenParts, isPluggedIn } from "models/carStatus"
import pLimit from "p-limit"
import { AlertContent } from "services/notifications/AlertNotifier"
import type { AccountStore } from "stores/AccountStore"
import { translate } from "utils/i18n"
import { logError } from "utils/logError"
import { z } from "zod"

const alertRecordSchema = z.object({ statusByVin: z.record(z.string(), alertStatusSchema) })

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

/** Raises a local notification once for each event that needs the owner. */
export class AlertStore {
    statusByVin: Record<string, AlertStatus> = {}
    private readonly enqueue = pLimit(1)

    constructor(private readonly account: AccountStore) {
        makeAutoObservable(this)
    }

    /** The cars that have been unsecured long enough, if a new reading confirms it. */
    private get vinsToRecheck(): string[] {
        const { carListStore, isVisibleAndOnline, root } = this.account

        if (!isVisibleAndOnline || !root.settingsStore.isAlertOnByType.unsecured) {
            return []
        }

        return carListStore.visibleCars.map(({ vin }) => vin).filter((vin) => isUnsecuredAlertDue(this.getStatus(vin), root.deviceStore.now))
    }

    /** Whether the selected car is in a state that can lead to an alert while the app is closed. */
    private get isAlertPossible(): boolean {
        const { state } = this.account.carStateStore
        const { chargeFault, unsecured } = this.account.root.settingsStore.isAlertOnByType

        return state !== null && ((chargeFault && isPluggedIn(state)) || (unsecured && this.getStatus(state.vin).unsecured !== null))
    }

    load(): Promise<void> {
        return this.account.persistence.persistProperties(this, "alerts", alertRecordSchema)
    }

    start(): void {
        const { root, signal, syncStore } = this.account

        reaction(
            () => this.vinsToRecheck,
            (vins) => vins.forEach((vin) => syncStore.refreshSilently(vin, ["exterior", "availability"])),
            { equals: compareStructural, signal }
        )

        root.notificationPermissionStore.requestWhen(() => this.account.isVisible && this.isAlertPossible, signal)
    }

    checkState(state: CarState, receivedGroups: StateGroup[]): void {
        const { carListStore, root } = this.account
        const car = carListStore.findCar(state.vin)
        const { status, alerts } = evaluateAlerts(this.getStatus(state.vin), state, receivedGroups, Date.now())

        if (!compareStructural(status, this.getStatus(state.vin))) {
            this.statusByVin[state.vin] = status
        }

        for (const alert of alerts) {
            if (car && !car.hidden && root.settingsStore.isAlertOnByType[alert.type]) {
                const content = describeAlert(alert, car, state)

                this.enqueue(() => this.notify(content)).catch(logError)
            }
        }
    }

    flush(): Promise<void> {
        return this.enqueue(() => undefined)
    }

    private getStatus(vin: string): AlertStatus {
        return this.statusByVin[vin] ?? INITIAL_ALERT_STATUS
    }

    private async notify(content: AlertContent): Promise<void> {
        const { notificationPermissionStore, services } = this.account.root

        // The event is stored as notified first, so a restart cannot repeat the alert.
        await this.account.storage.flush()

        if (this.account.isVisible) {
            await notificationPermissionStore.requestOnce()
        }

        if (await notificationPermissionStore.refresh()) {
            await services.alertNotifier.show(content)
        }
    }
}
