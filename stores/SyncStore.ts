import { makeAutoObservable, observableRef, reaction } from "mobx"
import { CarStateUpdate, StateGroup } from "models/carState"
import { ApiError, ApiErrorCode, getErrorCode } from "services/api/ApiError"
import type { AccountStore } from "stores/AccountStore"

/** Fetches car state. It syncs the selected car on launch, on a car switch, and when the app or the network returns. */
export class SyncStore {
    /** The request of the selected car's sync in progress. The response to any other sync is discarded. */
    private currentRequest: Promise<CarStateUpdate> | null = null
    private syncErrorCode: ApiErrorCode | null = null

    constructor(private readonly account: AccountStore) {
        makeAutoObservable<this, "currentRequest">(this, { currentRequest: observableRef })
    }

    get isSyncing(): boolean {
        return this.currentRequest !== null
    }

    /** Why the displayed state may be out of date. In the background a sync error may be hours old, so it does not count. */
    get errorCode(): ApiErrorCode | null {
        if (!this.account.root.deviceStore.isOnline) {
            return "noConnection"
        }

        return this.account.isVisible ? this.syncErrorCode : null
    }

    get isOffline(): boolean {
        return this.errorCode === "noConnection"
    }

    start(): void {
        const { account } = this

        reaction(
            () => ({ vin: account.carListStore.selectedVin, canSync: account.isVisibleAndOnline }),
            ({ vin, canSync }, previous) => {
                if (vin !== previous?.vin) {
                    this.finishSync(null)
                }

                if (canSync) {
                    this.clearError()
                    this.syncSelectedCar()
                }
            },
            { fireImmediately: true, signal: account.signal }
        )

        reaction(
            () => account.isVisibleAndOnline,
            (canSync) => canSync && this.refreshOtherChargingCars(),
            { fireImmediately: true, signal: account.signal }
        )

        // One dropped request must not leave the actions disabled, so each tick of the clock tries again.
        reaction(
            () => account.root.deviceStore.now,
            () => account.isVisibleAndOnline && this.isOffline && !this.isSyncing && this.syncSelectedCar(),
            { signal: account.signal }
        )
    }

    /** Pull to refresh. */
    refresh(): Promise<void> {
        this.account.root.services.network.refresh()
        this.account.liveStreamStore.reconnect()

        return this.syncSelectedCar()
    }

    /** Refreshes any car for a command, an alert or a background refresh. A failure leaves the stored state as it is. */
    async refreshSilently(vin: string, groups?: StateGroup[]): Promise<void> {
        const update = await this.fetchState(vin, groups).catch(() => null)

        if (update) {
            this.account.carStateStore.applyUpdate(update)
        }
    }

    /** A live event proves that the connection works again. */
    clearError(): void {
        this.syncErrorCode = null
    }

    /** Their reminders are pending too. */
    private refreshOtherChargingCars(): void {
        const { carListStore, carStateStore } = this.account

        for (const { vin } of carListStore.visibleCars) {
            if (vin !== carListStore.selectedVin && carStateStore.completeAtByVin[vin]) {
                this.refreshSilently(vin, ["battery", "odometer"])
            }
        }
    }

    private async syncSelectedCar(): Promise<void> {
        const { carListStore, carStateStore } = this.account

        if (carListStore.selectedVin === null) {
            return
        }

        const request = this.fetchState(carListStore.selectedVin)
        this.currentRequest = request
        const [result] = await Promise.allSettled([request])

        if (request !== this.currentRequest) {
            return
        }

        if (result.status === "fulfilled") {
            carStateStore.applyUpdate(result.value)
        }

        this.finishSync(result.status === "fulfilled" ? null : getErrorCode(result.reason))
    }

    private finishSync(errorCode: ApiErrorCode | null): void {
        this.currentRequest = null
        this.syncErrorCode = errorCode
    }

    private async fetchState(vin: string, groups?: StateGroup[]): Promise<CarStateUpdate> {
        const update = await this.account.apiSession.call((api, accessToken) => api.getCarState(accessToken, vin, groups))

        if (update.vin !== vin) {
            throw new ApiError("invalidResponse")
        }

        return update
    }
}
