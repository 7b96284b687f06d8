import { Camera, Images, MapView, ShapeSource, StyleURL, SymbolLayer, SymbolLayerStyle } from "@rnmapbox/maps"
import { ReactElement } from "react"
import { StyleSheet } from "react-native"
import { toPoint } from "services/map/geometry"
import { MapViewProps } from "services/map/MapViewProps"
import { PIN_IMAGES } from "services/map/pinImages"
import StationLayers from "services/map/StationLayers"
import { useMapCamera } from "services/map/useMapCamera"
import UserPositionLayers from "services/map/UserPositionLayers"
import { spacing } from "utils/theme"

const MAX_ZOOM_LEVEL = 20
const MAPBOX_LOGO_WIDTH = 92
const CAR_STYLE: SymbolLayerStyle = { iconImage: "carPin", iconAllowOverlap: true }

const MapboxMapView = (props: MapViewProps): ReactElement => {
    const { carPosition, userPosition, stations, selectedStation, contentInsets, onCarPress, onStationPress, onBackgroundPress } = props
    const { cameraRef, initialStop, expandCluster, handleCameraChange } = useMapCamera(props)
    const logoPosition = { left: contentInsets.left + spacing.sm, bottom: contentInsets.bottom + spacing.sm }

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
            <Camera ref={cameraRef} defaultSettings={initialStop} maxZoomLevel={MAX_ZOOM_LEVEL} />
            <Images images={PIN_IMAGES} />
            {/* Layers stack in the order of mounting and the top one takes a press, so an empty source stays mounted. */}
            <StationLayers stations={stations} selectedStation={selectedStation} onStationPress={onStationPress} onClusterPress={expandCluster} />
            <UserPositionLayers position={userPosition} />
            <ShapeSource id="carPosition" shape={toPoint(carPosition)} onPress={onCarPress}>
                <SymbolLayer id="carPin" style={CAR_STYLE} />
            </ShapeSource>
        </MapView>
    )
}

export default MapboxMapView
