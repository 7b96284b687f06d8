import { createFeature, createPoint, createStation, RING, RING_CENTER } from "__tests__/server/stations/fixtures"
import { mkdtemp, rm, writeFile } from "node:fs/promises"
import { tmpdir } from "node:os"
import { join } from "node:path"
import { loadStationIndex } from "server/stations/loadStationIndex"

let directory
let filePath

beforeEach(async () => {
    directory = await mkdtemp(join(tmpdir(), "ursa-stations-"))
    filePath = join(directory, "stations.geojson")
})

afterEach(() => rm(directory, { recursive: true }))

const serializeFeatures = (...features) => JSON.stringify({ type: "FeatureCollection", features })

const loadStations = async (content) => {
    await writeFile(filePath, content)
    const index = await loadStationIndex(filePath)
    return index.findNearestStations(RING_CENTER).stations
}

test("loads an overpass-turbo export", async () => {
    const tags = { "@id": "way/1", name: "Café Quay", "socket:type2_combo:output": "150 kW" }
    const feature = { id: "way/1", ...createStation(tags, { type: "Polygon", coordinates: [RING] }) }
    const content = JSON.stringify({ type: "FeatureCollection", generator: "overpass-turbo", features: [feature] })

    expect(await loadStations(content)).toEqual([
        {
            id: "51.4561,-2.5798",
            name: "Café Quay",
            ...RING_CENTER,
            distanceM: 0,
            maxPowerKw: 150,
            connectors: [{ type: "ccs2", count: null, maxPowerKw: 150 }],
            operator: null,
            fee: null,
            openingHours: null,
            access: null
        }
    ])
})

test.each([
    { type: "Point", coordinates: [RING_CENTER.lon, RING_CENTER.lat, 12] },
    { type: "MultiPoint", coordinates: RING },
    { type: "LineString", coordinates: RING },
    { type: "MultiLineString", coordinates: [RING] },
    { type: "Polygon", coordinates: [RING] },
    { type: "MultiPolygon", coordinates: [[RING]] },
    { type: "GeometryCollection", geometries: [createPoint(...RING[0]), createPoint(...RING[2])] }
])("positions a $type at its centre", async (geometry) => {
    expect(await loadStations(serializeFeatures(createStation({}, geometry)))).toMatchObject([RING_CENTER])
})

test("accepts a byte order mark", async () => {
    expect(await loadStations(`\ufeff${serializeFeatures(createStation())}`)).toHaveLength(1)
})

test("skips a feature whose properties are null", async () => {
    expect(await loadStations(serializeFeatures(createFeature(null, createPoint(...RING[0])), createStation()))).toHaveLength(1)
})

test("names a missing file", async () => {
    await expect(loadStationIndex(filePath)).rejects.toThrow(new RegExp(`^Cannot load stations from .*stations\\.geojson: .*no such file`))
})

test.each([
    ["an empty file", "", "not a single JSON document"],
    ["a truncated file", serializeFeatures(createStation()).slice(0, -10), "not a single JSON document"],
    ["OSM XML", '<?xml version="1.0"?><osm/>', "convert OSM XML"],
    ["Latin-1 text", Buffer.from(serializeFeatures(createStation({ name: "Café" })), "latin1"), "utf-8"],
    ["raw Overpass JSON", JSON.stringify({ version: 0.6, elements: [] }), "not a valid GeoJSON FeatureCollection"],
    ["projected coordinates", serializeFeatures(createStation({}, createPoint(-287204, 6701461))), "longitude -287204 is outside -180 to 180"],
    ["a coordinate in quotes", serializeFeatures(createStation(), createStation({}, createPoint("1", 2))), "features[1].geometry.coordinates[0]"],
    ["a collection without features", serializeFeatures(), "has no features"]
])("rejects %s and names the cause", async (_description, content, expectedMessage) => {
    await expect(loadStations(content)).rejects.toThrow(expectedMessage)
})

test("counts each cause when every feature is left out", async () => {
    const content = serializeFeatures(createStation({ access: "private" }), createStation({ access: "no" }), createFeature({ amenity: "cafe" }))

    await expect(loadStations(content)).rejects.toThrow("(2 private, 1 not tagged amenity=charging_station)")
})

test("loads the development stations", async () => {
    const index = await loadStationIndex("dev/stations.geojson")

    expect(index.findNearestStations({ lat: 51.4545, lon: -2.5879 }).stations[0]).toMatchObject({ name: "Castle Street car park", distanceM: 450 })
})

test("gives distinct ids to features that have none", async () => {
    const [first, second] = await loadStations(serializeFeatures(createStation(), createStation({}, createPoint(...RING[0]))))

    expect(first.id).not.toBe(second.id)
})
