export const createPoint = (lon = -2.58, lat = 51.45) => ({ type: "Point", coordinates: [lon, lat] })

export const createFeature = (properties, geometry = createPoint()) => ({ type: "Feature", properties, geometry })

export const createStation = (tags = {}, geometry = createPoint()) => createFeature({ amenity: "charging_station", ...tags }, geometry)

export const createStationTags = (tags) => new Map(Object.entries(createStation(tags).properties))

export const RING_CENTER = { lat: 51.4561, lon: -2.5798 }
export const RING = [
    [-2.58, 51.456],
    [-2.5796, 51.456],
    [-2.5796, 51.4562],
    [-2.58, 51.4562],
    [-2.58, 51.456]
]
