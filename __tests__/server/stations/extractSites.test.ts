import { createFeature, createPoint, createStation, RING } from "__tests__/server/stations/fixtures"
import { extractSites } from "server/stations/extractSites"

test.each([
    [{ name: " Mill Lane ", brand: "Voltway" }, "Mill Lane"],
    [{ name: " ", brand: "Voltway", network: "Amperlink" }, "Voltway"],
    [{ network: "Amperlink", operator: "Town Council" }, "Amperlink"],
    [{ name: null, operator: "Town Council" }, "Town Council"],
    [{}, null]
])("names a site tagged %j as %j", (tags, expectedName) => {
    expect(extractSites([createStation(tags)])).toMatchObject([{ name: expectedName }])
})

test("gives distinct ids to features that have none", () => {
    const [first, second] = extractSites([createStation({}, createPoint(1, 2)), createStation({}, createPoint(2, 1))])

    expect(first.id).not.toBe(second.id)
})

test("merges stations at one position, keeping the name and the highest power", () => {
    const features = [createStation({ output: "22 kW" }), createStation({ name: "Mill Lane", output: "50 kW" }), createStation()]

    expect(extractSites(features)).toMatchObject([{ name: "Mill Lane", maxPowerKw: 50 }])
})

test.each([null, { type: "MultiPolygon", coordinates: [] }])("skips a station whose geometry is %j", (geometry) => {
    expect(extractSites([createStation({}, geometry), createStation({ name: "Mill Lane" })])).toMatchObject([{ name: "Mill Lane" }])
})

describe("osmium export", () => {
    test("counts a closed way once, although it is written as a line and as an area", () => {
        const line = createStation({}, { type: "LineString", coordinates: [2, 1, 0, 3, 2].map((vertexIndex) => RING[vertexIndex]) })
        const area = createStation({}, { type: "MultiPolygon", coordinates: [[RING]] })

        expect(extractSites([line, area])).toMatchObject([{ maxPowerKw: null }])
    })

    test("skips the tagged nodes of a station's outline", () => {
        const gate = createFeature({ barrier: "gate" }, createPoint(...RING[0]))

        expect(extractSites([gate, createStation({ name: "Mill Lane" })])).toMatchObject([{ name: "Mill Lane" }])
    })
})

describe("ogr2ogr", () => {
    test.each([
        { other_tags: '"amenity"=>"charging_station","socket:type2:output"=>"22 kW"' },
        { other_tags: '"amenity"=>"charging_station","socket:type2:output"=>"22 kW"', amenity: null },
        { other_tags: '"socket:type2:output"=>"22 kW"', amenity: "charging_station" },
        { other_tags: { amenity: "charging_station", "socket:type2:output": "22 kW" } },
        { all_tags: '"amenity"=>"charging_station","socket:type2:output"=>"22 kW"' }
    ])("unpacks the tags of %j", (properties) => {
        expect(extractSites([createFeature(properties)])).toMatchObject([{ maxPowerKw: 22 }])
    })

    test("unescapes quotes and backslashes in hstore values", () => {
        const station = createStation({ other_tags: String.raw`"operator"=>"Café \"Volt\", A\\B"` })

        expect(extractSites([station])).toMatchObject([{ name: 'Café "Volt", A\\B' }])
    })

    test("accepts null other_tags", () => {
        expect(extractSites([createStation({ other_tags: null })])).toHaveLength(1)
    })
})
