import { CameraBounds } from "@rnmapbox/maps"
import { Position } from "models/position"

/** Mapbox and GeoJSON put the longitude first. */
export const toCoordinates = ({ lat, lon }: Position): GeoJSON.Position => [lon, lat]

export const toPoint = (position: Position): GeoJSON.Point => ({ type: "Point", coordinates: toCoordinates(position) })

export const calculateBounds = (positions: Position[]): CameraBounds => {
    const latitudes = positions.map(({ lat }) => lat)
    const longitudes = positions.map(({ lon }) => lon)

    return { ne: [Math.max(...longitudes), Math.max(...latitudes)], sw: [Math.min(...longitudes), Math.min(...latitudes)] }
}
