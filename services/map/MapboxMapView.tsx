import { Camera, CameraPadding, CameraStop, MapState, MapView, MarkerView, StyleURL } from "@rnmapbox/maps"
import { Position } from "models/position"
import { ReactElement, useEffect, useImperativeHandle, useRef, useState } from "react"
import { StyleSheet, View } from "react-native"
import { calculateBounds, toCoordinates } from "services/map/geometry"
import { MapViewProps } from "services/map/MapViewProps"
import StationLayers from "services/map/StationLayers"
import UserPositionLayers from "services/map/UserPositionLayers"
import { spacing } from "utils/theme"

const STREET_ZOOM_LEVEL = 14
const MAX_ZOOM_LEVEL = 18
const CAMERA_ANIMATION_MS = 600
/** Keeps a whole pin inside the uncovered area. */
const PIN_MARGIN = 48
const MAPBOX_LOGO_WIDTH = 92

const getCenteredStop = (position: Position): CameraStop => ({ centerCoordinate: toCoordinates(position), zoomLevel: STREET_ZOOM_LEVEL })

const getCameraPadding = ({ top, right, bottom, left }: MapViewProps["contentInsets"]): CameraPadding => ({
    paddingTop: top + PIN_MARGIN,
    paddingRight: right + PIN_MARGIN,
    paddingBottom: bottom + PIN_MARGIN,
    paddingLeft: left + PIN_MARGIN
})

const MapboxMapView = ({
    ref,
    carPosition,
    carPin,
    userPosition,
    stations,
    selectedStationId,
    contentInsets,
    onStationPress,
    onBackgroundPress
}: MapViewProps): ReactElement => {
    const { lat, lon } = carPosition
    const padding = getCameraPadding(contentInsets)
    const logoPosition = { left: contentInsets.left + spacing.sm, bottom: contentInsets.bottom + spacing.sm }

    const cameraRef = useRef<Camera>(null)
    const isFollowingCarRef = useRef(true)
    const [initialCameraStop] = useState({ ...getCenteredStop(carPosition), padding })

    const moveCamera = (stop: CameraStop): void => cameraRef.current?.setCamera({ ...stop, padding, animationDuration: CAMERA_ANIMATION_MS })

    const showPositions = (positions: Position[]): void => {
        isFollowingCarRef.current = positions.every((position) => position.lat === lat && position.lon === lon)
        moveCamera(positions.length > 1 ? { bounds: calculateBounds(positions) } : getCenteredStop(positions[0] ?? carPosition))
    }

    const expandCluster = (centerCoordinate: GeoJSON.Position, zoomLevel: number): void => {
        isFollowingCarRef.current = false
        moveCamera({ centerCoordinate, zoomLevel })
    }

    const handleCameraChange = ({ gestures }: MapState): void => {
        if (gestures.isGestureActive) {
            isFollowingCarRef.current = false
        }
    }

    useImperativeHandle(ref, () => ({ showPositions }))

    useEffect(() => {
        if (isFollowingCarRef.current) {
            cameraRef.current?.setCamera({ ...getCenteredStop({ lat, lon }), animationDuration: CAMERA_ANIMATION_MS })
        }
    }, [lat, lon])

    return (
        <MapView
            styleURL={StyleURL.Dark}
            logoEnabled
            logoPosition={logoPosition}
            attributionEnabled
            attributionPosition={{ ...logoPosition, left: logoPosition.left + MAPBOX_LOGO_WIDTH }}
            scaleBarEnabled={false}
            pitchEnabled={false}
            rotateEnabled={false}
            onCameraChanged={handleCameraChange}
            onPress={onBackgroundPress}
            style={StyleSheet.absoluteFill}
        >
            <Camera ref={cameraRef} defaultSettings={initialCameraStop} maxZoomLevel={MAX_ZOOM_LEVEL} />
            <StationLayers stations={stations} selectedStationId={selectedStationId} onStationPress={onStationPress} onClusterPress={expandCluster} />
            {userPosition && <UserPositionLayers position={userPosition} />}
            <MarkerView coordinate={toCoordinates(carPosition)} allowOverlap>
                <View collapsable={false}>{carPin}</View>
            </MarkerView>
        </MapView>
    )
}

export default MapboxMapView
