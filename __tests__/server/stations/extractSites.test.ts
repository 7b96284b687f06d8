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

test("merges stations at one position, keeping the name and the highest power", () => {
    const features = [createStation({ output: "22 kW" }), createStation({ name: "Mill Lane", output: "50 kW" }), createStation()]

    expect(extractSites(features)).toMatchObject([{ name: "Mill Lane", maxPowerKw: 50 }])
})

test.each([null, { type: "MultiPolygon", coordinates: [] }])("skips a station whose geometry is %j", (geometry) => {
    expect(extractSites([createStation({}, geometry), createStation({ name: "Mill Lane" })])).toMatchObject([{ name: "Mill Lane" }])
})

describe("osmium export", () => {
    test("counts a closed way once, although it is written as a line and as an area", () => {
        const line = createStation(
            { "socket:type2": "4" },
            { type: "LineString", coordinates: [2, 1, 0, 3, 2].map((vertexIndex) => RING[vertexIndex]) }
        )
        const area = createStation({ "socket:type2": "4" }, { type: "MultiPolygon", coordinates: [[RING]] })

        expect(extractSites([line, area])).toMatchObject([{ maxPowerKw: null, connectors: [{ count: 4 }] }])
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

test.each([
    [{ fee: "Yes" }, { fee: "paid" }],
    [{ fee: "£1" }, { fee: "paid" }],
    [{ charge: "0.57 GBP/kWh" }, { fee: "paid" }],
    [{ fee: "no" }, { fee: "free" }],
    [{ fee: "free until October 2021" }, { fee: null }],
    [{ access: "permissive" }, { access: "public" }],
    [{ access: "customers" }, { access: "customers" }],
    [{ opening_hours: "24/7" }, { openingHours: "24/7" }],
    [{ name: "Mill Lane", brand: "Voltway" }, { operator: "Voltway" }],
    [{}, { operator: null, fee: null, openingHours: null, access: null }]
])("reads %j as %j", (tags, expectedFields) => {
    expect(extractSites([createStation(tags)])).toMatchObject([expectedFields])
})

describe("stalls", () => {
    const METRES_PER_DEGREE = 111_195
    const createStall = (northM, tags = {}) =>
        createStation({ name: "Volt Way", "socket:type2": "2", ...tags }, createPoint(-2.5798, 51.456 + northM / METRES_PER_DEGREE))

    test("a row of stalls is one site with all of their connectors", () => {
        expect(extractSites([createStall(60), createStall(0), createStall(30)])).toMatchObject([{ connectors: [{ type: "type2", count: 6 }] }])
    })

    test.each([
        ["names that differ in case and spacing", {}, { name: "VOLTWAY" }],
        ["no names", { name: null }, { name: null }],
        ["one operator", { name: "Bay 1", operator: "Voltway" }, { name: "Bay 2", operator: "Voltway" }]
    ])("stalls with %s are one site", (_description, firstTags, secondTags) => {
        expect(extractSites([createStall(0, firstTags), createStall(39, secondTags)])).toHaveLength(1)
    })

    test.each(["name", "operator"])("neighbours with another %s stay separate", (key) => {
        expect(extractSites([createStall(0, { [key]: "Voltway" }), createStall(5, { [key]: "Amperlink" })])).toHaveLength(2)
    })

    test("stalls more than 40 m apart stay separate", () => {
        expect(extractSites([createStall(0), createStall(41)])).toHaveLength(2)
    })

    test("a street of kerbside sockets is split after 150 m", () => {
        expect(extractSites(Array.from({ length: 10 }, (_, index) => createStall(index * 35)))).toHaveLength(2)
    })

    test("connectors of different power are counted separately", () => {
        const [site] = extractSites([createStall(0, { "socket:type2:output": "7 kW" }), createStall(5, { "socket:type2:output": "22 kW" })])

        expect(site.connectors).toMatchObject([
            { count: 2, maxPowerKw: 22 },
            { count: 2, maxPowerKw: 7 }
        ])
    })

    test("a stall without a count makes the total unknown", () => {
        expect(extractSites([createStall(0), createStall(5, { "socket:type2": "yes" })])).toMatchObject([{ connectors: [{ count: null }] }])
    })

    test("an outline does not count the connectors of its stalls again", () => {
        const outline = createStation({ name: "Volt Way", "socket:type2": "4" }, { type: "Polygon", coordinates: [RING] })

        expect(extractSites([outline, createStall(5), createStall(15)])).toMatchObject([{ connectors: [{ count: 4 }] }])
    })

    test("conflicting fees give none", () => {
        expect(extractSites([createStall(0, { fee: "no" }), createStall(5, { fee: "yes" })])).toMatchObject([{ fee: null }])
    })
})
