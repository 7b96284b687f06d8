import { CircleLayer, CircleLayerStyle, Images, ShapeSource, SymbolLayer, SymbolLayerStyle } from "@rnmapbox/maps"
import stationBolt from "assets/stationBolt.png"
import { ChargingStation } from "models/station"
import { ReactElement, useMemo, useRef } from "react"
import { toPoint } from "services/map/geometry"
import { colors } from "utils/theme"

const IMAGES = { stationBolt }
const CLUSTER_RADIUS = 36
const CLUSTER_MAX_ZOOM_LEVEL = 15

const IS_SELECTED = ["==", ["get", "isSelected"], true] as const
const IS_CLUSTER = ["has", "point_count"] as const
const IS_STATION = ["!", IS_CLUSTER] as const

const PIN_STYLE: CircleLayerStyle = {
    circleRadius: ["case", IS_SELECTED, 21, 16],
    circleColor: colors.station,
    circleStrokeWidth: 2,
    circleStrokeColor: colors.text
}
const ICON_STYLE: SymbolLayerStyle = { iconImage: "stationBolt", iconSize: ["case", IS_SELECTED, 1, 0.75], iconAllowOverlap: true }
const COUNT_STYLE: SymbolLayerStyle = {
    textField: ["to-string", ["get", "point_count"]],
    textSize: 15,
    textColor: colors.textOnPrimary,
    textAllowOverlap: true
}

const buildStationFeatures = (stations: ChargingStation[], selectedStationId: string | null): GeoJSON.FeatureCollection => ({
    type: "FeatureCollection",
    features: stations.map((station) => ({
        type: "Feature",
        geometry: toPoint(station),
        properties: { stationId: station.id, isSelected: station.id === selectedStationId }
    }))
})

interface StationLayersProps {
    stations: ChargingStation[]
    selectedStationId: string | null
    onStationPress(stationId: string): void
    /** `zoomLevel` is the level at which the cluster splits. */
    onClusterPress(coordinates: GeoJSON.Position, zoomLevel: number): void
}

const StationLayers = ({ stations, selectedStationId, onStationPress, onClusterPress }: StationLayersProps): ReactElement => {
    const sourceRef = useRef<ShapeSource>(null)
    const shape = useMemo(() => buildStationFeatures(stations, selectedStationId), [stations, selectedStationId])

    const handlePress = async ({ features: [feature] }: { features: GeoJSON.Feature[] }): Promise<void> => {
        const stationId: string | undefined = feature?.properties?.stationId

        if (stationId !== undefined) {
            onStationPress(stationId)
        } else if (feature?.geometry.type === "Point" && sourceRef.current) {
            onClusterPress(feature.geometry.coordinates, await sourceRef.current.getClusterExpansionZoom(feature))
        }
    }

    return (
        <>
            <Images images={IMAGES} />
            <ShapeSource
                ref={sourceRef}
                id="stations"
                shape={shape}
                cluster
                clusterRadius={CLUSTER_RADIUS}
                clusterMaxZoomLevel={CLUSTER_MAX_ZOOM_LEVEL}
                onPress={handlePress}
            >
                <CircleLayer id="stationPins" style={PIN_STYLE} />
                <SymbolLayer id="stationIcons" filter={IS_STATION} style={ICON_STYLE} />
                <SymbolLayer id="clusterCounts" filter={IS_CLUSTER} style={COUNT_STYLE} />
            </ShapeSource>
        </>
    )
}

export default StationLayers
