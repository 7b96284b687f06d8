import { Position } from "models/position"
import { LocationService } from "services/location/LocationService"

export class FakeLocation implements LocationService {
    isGranted = false
    isGrantedOnRequest = true
    openSettingsCount = 0
    position: Position = { lat: 51.4523, lon: -2.5914 }

    async requestPermission(): Promise<boolean> {
        this.isGranted ||= this.isGrantedOnRequest

        return this.isGranted
    }

    async getPosition(): Promise<Position> {
        if (!this.isGranted) {
            throw new Error("Location permission is not granted")
        }

        return this.position
    }

    async openSettings(): Promise<void> {
        this.openSettingsCount++
    }
}
