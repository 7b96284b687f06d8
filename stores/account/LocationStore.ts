import { makeAutoObservable, observableStruct, runInAction } from "mobx"
import { Position } from "models/position"
import { Destination } from "services/map/MapsApp"
import { Services } from "services/Services"
import { DeviceStore } from "stores/DeviceStore"
import { translate } from "utils/i18n"

interface LocationStoreDependencies extends Pick<Services, "location" | "mapsApp" | "toaster"> {
    deviceStore: DeviceStore
}

/** The owner's position, which is neither stored nor sent to the backend, and the hand-off to the maps app. */
export class LocationStore {
    userPosition: Position | null = null

    constructor(private readonly dependencies: LocationStoreDependencies) {
        makeAutoObservable<this, "dependencies">(this, { dependencies: false, userPosition: observableStruct })
    }

    /** Never prompts. Without permission, the position is `null`. */
    async refreshUserPosition(): Promise<void> {
        const position = await this.dependencies.location.getPosition().catch(() => null)

        runInAction(() => (this.userPosition = position))
    }

    /** Asks for permission if needed. Resolves whether it is granted, and shows a toast when there is no position despite that. */
    async locateUser(): Promise<boolean> {
        const { deviceStore, location, toaster } = this.dependencies
        const isGranted = await deviceStore.runSystemPrompt(() => location.requestPermission()).catch(() => false)

        await this.refreshUserPosition()

        if (isGranted && this.userPosition === null) {
            toaster.show({ type: "info", title: translate("Location_NoFix") })
        }

        return isGranted
    }

    openSettings(): Promise<void> {
        return this.dependencies.location.openSettings()
    }

    async openDirections(destination: Destination): Promise<void> {
        const { mapsApp, toaster } = this.dependencies

        try {
            await mapsApp.openDirections(destination)
        } catch {
            toaster.show({ type: "error", title: translate("Location_NoMapsApp") })
        }
    }
}
