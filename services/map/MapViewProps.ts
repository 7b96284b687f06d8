import { Position } from "models/position"
import { MeasuredStation } from "models/station"
import { Ref } from "react"

export interface MapViewHandle {
    /** Moves the camera so that every position is visible. */
    showPositions(positions: Position[]): void
    /** Centres the camera on `position` without zooming. */
    panTo(position: Position): void
}

/** A map that fills its parent. The camera follows the car until the owner moves it. */
export interface MapViewProps {
    ref: Ref<MapViewHandle>
    carPosition: Position
    userPosition: Position | null
    stations: MeasuredStation[]
    /** Drawn larger and never clustered, whether or not it is in `stations`. */
    selectedStation: MeasuredStation | null
    /** The edges that floating controls cover. The map keeps its logo and attribution clear of them. */
    contentInsets: { top: number; right: number; bottom: number; left: number }
    /** Called for each frame in which the owner moves the map. */
    onMove(center: Position): void
    onCarPress(): void
    onStationPress(stationId: string): void
    onBackgroundPress(): void
}
