import { Position } from "models/position"
import { ChargingStation } from "models/station"
import { ReactElement, Ref } from "react"

export interface MapViewHandle {
    /** Moves the camera so that every position is visible. */
    showPositions(positions: Position[]): void
}

/** A map that fills its parent. The camera follows the car until the owner moves it. */
export interface MapViewProps {
    ref: Ref<MapViewHandle>
    carPosition: Position
    /** Drawn centred on `carPosition`; it handles its own presses. */
    carPin: ReactElement
    userPosition: Position | null
    stations: ChargingStation[]
    selectedStationId: string | null
    /** The edges that floating controls cover. The map keeps its logo and attribution clear of them. */
    contentInsets: { top: number; right: number; bottom: number; left: number }
    onStationPress(stationId: string): void
    onBackgroundPress(): void
}
