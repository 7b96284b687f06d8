import { Camera, CameraPadding, CameraStop, MapState } from "@rnmapbox/maps"
import { Position } from "models/position"
import { RefObject, useCallback, useEffect, useImperativeHandle, useRef, useState } from "react"
import { calculateBounds, toCoordinates, toPosition } from "services/map/geometry"
import { MapViewProps } from "services/map/MapViewProps"

const STREET_ZOOM_LEVEL = 14
const CAMERA_ANIMATION_MS = 600
/** Keeps a whole pin inside the uncovered area. */
const PIN_MARGIN = 48

/** `null` leaves the camera where the owner's gesture put it. */
type CameraTarget = "car" | CameraStop | null

const getCenteredStop = (position: Position): CameraStop => ({ centerCoordinate: toCoordinates(position), zoomLevel: STREET_ZOOM_LEVEL })

const getPadding = ({ top, right, bottom, left }: MapViewProps["contentInsets"], margin: number): CameraPadding => ({
    paddingTop: top + margin,
    paddingRight: right + margin,
    paddingBottom: bottom + margin,
    paddingLeft: left + margin
})

interface MapCamera {
    cameraRef: RefObject<Camera | null>
    initialStop: CameraStop
    expandCluster(centerCoordinate: GeoJSON.Position, zoomLevel: number): void
    handleCameraChange(state: MapState): void
}

/** Implements `MapViewHandle`, and keeps the camera's target in the uncovered area as the car moves and panels open. */
export const useMapCamera = ({ ref, carPosition, contentInsets, onMove }: MapViewProps): MapCamera => {
    const { lat, lon } = carPosition
    const { top, right, bottom, left } = contentInsets
    const cameraRef = useRef<Camera>(null)
    const targetRef = useRef<CameraTarget>("car")
    const [initialStop] = useState(getCenteredStop(carPosition))

    const moveToTarget = useCallback((): void => {
        const stop = targetRef.current === "car" ? getCenteredStop({ lat, lon }) : targetRef.current

        if (stop !== null) {
            const padding = getPadding({ top, right, bottom, left }, stop.bounds ? PIN_MARGIN : 0)

            cameraRef.current?.setCamera({ ...stop, padding, animationDuration: CAMERA_ANIMATION_MS })
        }
    }, [lat, lon, top, right, bottom, left])

    const setTarget = (target: CameraTarget): void => {
        targetRef.current = target
        moveToTarget()
    }

    const showPositions = (positions: Position[]): void => {
        if (positions.every((position) => position.lat === lat && position.lon === lon)) {
            setTarget("car")
        } else {
            setTarget(positions.length > 1 ? { bounds: calculateBounds(positions) } : getCenteredStop(positions[0] ?? carPosition))
        }
    }

    const expandCluster = (centerCoordinate: GeoJSON.Position, zoomLevel: number): void => {
        setTarget({ centerCoordinate, zoomLevel })
        onMove(toPosition(centerCoordinate))
    }

    const handleCameraChange = ({ gestures, properties }: MapState): void => {
        if (gestures.isGestureActive) {
            targetRef.current = null
        }

        // Not `isGestureActive`, which Android clears while a fling is still moving the map.
        if (targetRef.current === null) {
            onMove(toPosition(properties.center))
        }
    }

    useImperativeHandle(ref, () => ({ showPositions, panTo: (position) => setTarget({ centerCoordinate: toCoordinates(position) }) }))
    useEffect(moveToTarget, [moveToTarget])

    return { cameraRef, initialStop, expandCluster, handleCameraChange }
}
