import type { Position } from "models/position"
import type { Geometry, Vertex } from "server/stations/geoJson"

// Six decimal places of a degree are about 10 cm.
const STEPS_PER_DEGREE = 1e6

const listVertices = (geometry: Geometry): Vertex[] => {
    switch (geometry.type) {
        case "Point":
            return [geometry.coordinates]
        case "MultiPoint":
        case "LineString":
            return geometry.coordinates
        case "MultiLineString":
        case "Polygon":
            return geometry.coordinates.flat()
        case "MultiPolygon":
            return geometry.coordinates.flat(2)
        case "GeometryCollection":
            return geometry.geometries.flatMap(listVertices)
    }
}

const calculateMidrange = (degrees: number[]): number => {
    const min = degrees.reduce((left, right) => Math.min(left, right))
    const max = degrees.reduce((left, right) => Math.max(left, right))
    return Math.round(((min + max) / 2) * STEPS_PER_DEGREE) / STEPS_PER_DEGREE
}

/**
 * Returns the centre of the bounding box, or `null` for an empty geometry. Unlike a mean of the vertices, it does not
 * depend on where a ring starts, so every export of one OpenStreetMap object gives the same position.
 */
export const calculateCenter = (geometry: Geometry): Position | null => {
    const vertices = listVertices(geometry)
    if (vertices.length === 0) {
        return null
    }
    return { lat: calculateMidrange(vertices.map(([, lat]) => lat)), lon: calculateMidrange(vertices.map(([lon]) => lon)) }
}
