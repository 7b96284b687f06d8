import { CameraBounds } from "@rnmapbox/maps"
import { Position } from "models/position"

/** Mapbox and GeoJSON put the longitude first. */
export const toCoordinates = ({ lat, lon }: Position): GeoJSON.Position => [lon, lat]

/** Wraps the longitude, which leaves -180 to 180 when the map is dragged across the antimeridian. */
export const toPosition = ([lon = 0, lat = 0]: GeoJSON.Position): Position => ({ lat, lon: lon - 360 * Math.round(lon / 360) })

export const toPoint = (position: Position): GeoJSON.Point => ({ type: "Point", coordinates: toCoordinates(position) })

export const toFeature = (position: Position, properties: GeoJSON.GeoJsonProperties = {}): GeoJSON.Feature => ({
    type: "Feature",
    geometry: toPoint(position),
    properties
})

export const toFeatureCollection = (features: GeoJSON.Feature[]): GeoJSON.FeatureCollection => ({ type: "FeatureCollection", features })

export const calculateBounds = (positions: Position[]): CameraBounds => {
    const latitudes = positions.map(({ lat }) => lat)
    const longitudes = positions.map(({ lon }) => lon)

    return { ne: [Math.max(...longitudes), Math.max(...latitudes)], sw: [Math.min(...longitudes), Math.min(...latitudes)] }
}
