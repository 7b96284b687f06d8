import { Position } from "models/position"

/** The phone's own position, which never leaves the phone. */
export interface LocationService {
    /** Shows the system's prompt unless the owner has already answered it. Resolves whether access is granted. */
    requestPermission(): Promise<boolean>
    /** Rejects without permission or without a position fix. */
    getPosition(): Promise<Position>
    /** Opens the app's page in the system settings, where a denied permission can be granted. */
    openSettings(): Promise<void>
}
