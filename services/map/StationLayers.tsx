import { ShapeSource, SymbolLayer, SymbolLayerStyle } from "@rnmapbox/maps"
import { getStationRankKw, MeasuredStation } from "models/station"
import { ReactElement, useMemo, useRef } from "react"
import { toFeature, toFeatureCollection } from "services/map/geometry"
import { getStationPin } from "services/map/getStationPin"
import { translate } from "utils/i18n"
import { colors } from "utils/theme"

/** The width of a labelled pin. */
const CLUSTER_RADIUS = 64
/** One below the source's default `maxZoomLevel`, so that every cluster can split. */
const CLUSTER_MAX_ZOOM_LEVEL = 17
const CLUSTER_PROPERTIES = {
    rapidCount: [
        ["+", ["accumulated"], ["get", "rapidCount"]],
        ["get", "rapidCount"]
    ]
}
const TEXT_SIZE = 14
const SELECTED_SCALE = 1.3

const IS_CLUSTER = ["has", "point_count"] as const
const IS_STATION = ["!", IS_CLUSTER] as const

const SYMBOL_STYLE: SymbolLayerStyle = {
    iconAllowOverlap: true,
    textAllowOverlap: true,
    textColor: colors.textOnPrimary,
    // Without "literal", Android parses a list of strings as an expression.
    textFont: ["literal", ["DIN Pro Bold", "Arial Unicode MS Bold"]],
    textSize: TEXT_SIZE
}
// With a sort key, Mapbox draws each label with its own image. Without one, it draws all labels above all images.
const STATION_STYLE: SymbolLayerStyle = {
    ...SYMBOL_STYLE,
    iconImage: ["get", "image"],
    symbolSortKey: ["get", "rankKw"],
    textField: ["get", "label"],
    textOffset: [0.5, 0]
}
const SELECTED_STATION_STYLE: SymbolLayerStyle = { ...STATION_STYLE, iconSize: SELECTED_SCALE, textSize: TEXT_SIZE * SELECTED_SCALE }
const CLUSTER_STYLE: SymbolLayerStyle = {
    ...SYMBOL_STYLE,
    iconImage: ["case", [">", ["get", "rapidCount"], 0], "rapidCluster", "cluster"],
    symbolSortKey: ["get", "point_count"],
    textField: ["concat", ["to-string", ["get", "point_count"]], translate("Station_ClusterSuffix")]
}

const toStationFeature = (station: MeasuredStation): GeoJSON.Feature => {
    const pin = getStationPin(station)

    return toFeature(station, { ...pin, stationId: station.id, rankKw: getStationRankKw(station), rapidCount: pin.image === "rapid" ? 1 : 0 })
}

interface StationLayersProps {
    stations: MeasuredStation[]
    selectedStation: MeasuredStation | null
    onStationPress(stationId: string): void
    /** `zoomLevel` is the level at which the cluster splits. */
    onClusterPress(coordinates: GeoJSON.Position, zoomLevel: number): void
}

const StationLayers = ({ stations, selectedStation, onStationPress, onClusterPress }: StationLayersProps): ReactElement => {
    const sourceRef = useRef<ShapeSource>(null)
    const selectedId = selectedStation?.id
    const shape = useMemo(() => toFeatureCollection(stations.filter(({ id }) => id !== selectedId).map(toStationFeature)), [stations, selectedId])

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
            <ShapeSource
                ref={sourceRef}
                id="stations"
                shape={shape}
                cluster
                clusterRadius={CLUSTER_RADIUS}
                clusterMaxZoomLevel={CLUSTER_MAX_ZOOM_LEVEL}
                clusterProperties={CLUSTER_PROPERTIES}
                onPress={handlePress}
            >
                <SymbolLayer id="stationPins" filter={IS_STATION} style={STATION_STYLE} />
                <SymbolLayer id="clusterPins" filter={IS_CLUSTER} style={CLUSTER_STYLE} />
            </ShapeSource>
            <ShapeSource
                id="selectedStation"
                shape={toFeatureCollection(selectedStation ? [toStationFeature(selectedStation)] : [])}
                onPress={handlePress}
            >
                <SymbolLayer id="selectedStationPin" style={SELECTED_STATION_STYLE} />
            </ShapeSource>
        </>
    )
}

export default StationLayers
