import { useSelectedCar } from "hooks/useStore"
import { Position } from "models/position"
import { RefObject, useEffect, useRef, useState } from "react"
import { MapViewHandle } from "services/map/MapViewProps"

interface MapArea {
    mapRef: RefObject<MapViewHandle | null>
    /** Whether the owner has moved the map away from the current search. */
    canSearchArea: boolean
    handleMove(center: Position): void
    searchArea(): void
    panTo(position: Position): void
    /** Returns the camera and the search to the car, and includes `userPosition` in the view. */
    showCar(userPosition?: Position): void
}

/** Connects the map's camera to the station search. The map's centre stays here until `searchArea` is called. */
export const useMapArea = (carPosition: Position): MapArea => {
    const { stationStore } = useSelectedCar()
    const mapRef = useRef<MapViewHandle>(null)
    const centerRef = useRef(carPosition)
    const [canSearchArea, setCanSearchArea] = useState(false)

    // The next map starts at the car.
    useEffect(() => () => stationStore.clearArea(), [stationStore])

    return {
        mapRef,
        canSearchArea,
        handleMove: (center) => {
            centerRef.current = center
            setCanSearchArea(stationStore.isOtherArea(center))
        },
        searchArea: () => {
            setCanSearchArea(false)
            stationStore.searchArea(centerRef.current)
        },
        panTo: (position) => {
            setCanSearchArea(false)
            mapRef.current?.panTo(position)
        },
        showCar: (userPosition) => {
            setCanSearchArea(false)
            stationStore.clearArea()
            mapRef.current?.showPositions(userPosition ? [carPosition, userPosition] : [carPosition])
        }
    }
}
