import { DisplaySnapshot } from "models/displaySnapshot"

export interface SnapshotPublisher {
    /** Passes the snapshot to the widgets, the watch and the car display. */
    publish(snapshot: DisplaySnapshot): Promise<void>
}
