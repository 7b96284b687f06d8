import { SnapshotCar, SnapshotEntry } from "models/displaySnapshot"

export interface CarWidgetProps {
    car: SnapshotCar
    entry: SnapshotEntry
    /** Reduces the padding and the battery figure to fit a low widget. */
    isCompact: boolean
}
