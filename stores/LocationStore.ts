import { makeAutoObservable, observableStruct, runInAction } from "mobx"
import { Position } from "models/position"
import { Destination } from "services/map/MapsApp"
import type { AccountStore } from "stores/AccountStore"
import { translate } from "utils/i18n"

/** The owner's position, which is neither stored nor sent to the backend, and the hand-off to the maps app. */
export class LocationStore {
    userPosition: Position | null = null

    constructor(private readonly account: AccountStore) {
        makeAutoObservable(this, { userPosition: observableStruct })
    }

    /** Never prompts. Without permission, the position is `null`. */
    async refreshUserPosition(): Promise<void> {
        const position = await this.account.root.services.location.getPosition().catch(() => null)

        runInAction(() => (this.userPosition = position))
    }

    /** Asks for permission if needed, and says why when there is no position. */
    async locateUser(): Promise<void> {
        const { deviceStore, services } = this.account.root
        const isGranted = await deviceStore.runSystemPrompt(() => services.location.requestPermission()).catch(() => false)

        await this.refreshUserPosition()

        if (this.userPosition === null) {
            services.toaster.show({ type: "info", title: translate(isGranted ? "Location_NoFix" : "Location_PermissionDenied") })
        }
    }

    async openDirections(destination: Destination): Promise<void> {
        const { mapsApp, toaster } = this.account.root.services

        try {
            await mapsApp.openDirections(destination)
        } catch {
            toaster.show({ type: "error", title: translate("Location_NoMapsApp") })
        }
    }
}
