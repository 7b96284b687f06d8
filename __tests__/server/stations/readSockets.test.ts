import { createStationTags, RING_CENTER } from "__tests__/server/stations/fixtures"
import { readSockets } from "server/stations/readSockets"

const DENVER = { lat: 39.74, lon: -104.99 }

const findPower = (tags) => readSockets(createStationTags(tags), RING_CENTER).maxPowerKw
const readConnectors = (tags, position = RING_CENTER) => readSockets(createStationTags(tags), position).connectors

test.each([
    ["22 kW", 22],
    ["22KW", 22],
    ["22\u00a0kW", 22],
    ["7.4 kW", 7.4],
    ["7,4 kW", 7.4],
    ["22 kVA", 22],
    ["50 kWh", 50],
    ["60 кВт", 60],
    ["7400 W", 7.4],
    ["22,000 W", 22],
    ["22 000 W", 22],
    ["1.2 MW", 1200],
    ["22", 22],
    ["22000", 22],
    ["50 kW;150 kW;22 kW", 150],
    ["50 kW, 22 kW", 50],
    ["50/22 kW", 50],
    ["11-22 kW", 22],
    ["24 x 7 kW", 7],
    ["24×7kW", 7],
    ["7 kW x 24", 7],
    ["7 kW (24)", 7],
    ["up to 350 kW DC", 350],
    ["400 V 32 A 22 kW", 22]
])("reads %j as %d kW", (value, expectedKw) => {
    expect(findPower({ "socket:type2:output": value })).toBe(expectedKw)
})

test.each(["fast", "0 kW", "32 A", "200-920 V", "22000 kW"])("gives no power for %j", (value) => {
    expect(findPower({ "socket:type2:output": value })).toBeNull()
})

test.each(["socket:type2_combo:output", "socket:type1:power", "socket:output", "charging_station:output", "output", "maxpower"])(
    "reads the power from %s",
    (key) => {
        expect(findPower({ [key]: "50 kW" })).toBe(50)
    }
)

test("takes the highest power of all sockets", () => {
    expect(findPower({ "socket:type2:output": "22 kW", "socket:type2_combo:output": "150 kW", "socket:chademo:output": "50 kW" })).toBe(150)
})

test("reads a power that is written in place of the socket count", () => {
    expect(findPower({ "socket:type2_combo": "120 kW" })).toBe(120)
})

test("does not read a socket count as a power", () => {
    expect(findPower({ "socket:type2": "8" })).toBeNull()
})

test("ignores the power of a household socket", () => {
    expect(findPower({ "socket:type2": "2", "socket:schuko:output": "2.3 kW" })).toBeNull()
})

test("reads a connector's count and power", () => {
    expect(readConnectors({ "socket:type2_combo": "6", "socket:type2_combo:output": "350 kW" })).toEqual([
        { type: "ccs2", count: 6, maxPowerKw: 350 }
    ])
})

test.each([
    ["yes", null],
    ["11 kW", null],
    ["2 x 22 kW", 2]
])("reads the count of %j as %j", (value, count) => {
    expect(readConnectors({ "socket:type2": value })).toMatchObject([{ count }])
})

test.each(["no", "0"])("leaves out a socket whose count is %j", (count) => {
    expect(readConnectors({ "socket:type2_combo": count, "socket:type2_combo:output": "50 kW" })).toEqual([])
})

test.each(["chademo", "tesla_supercharger", "tesla_roadster", "schuko"])("lists no %s connector in Europe", (name) => {
    expect(readConnectors({ [`socket:${name}`]: "2" })).toEqual([])
})

test("reads a Supercharger in the Americas as NACS", () => {
    expect(readConnectors({ "socket:tesla_supercharger": "8" }, DENVER)).toMatchObject([{ type: "nacsDc" }])
})

test.each(["socket:chademo:output", "charging_station:output"])("ignores %s beside CHAdeMO and Type 2", (key) => {
    expect(findPower({ "socket:chademo": "1", "socket:type2:output": "22 kW", [key]: "50 kW" })).toBe(22)
})

test("gives the station's power to its DC connector only", () => {
    expect(readConnectors({ "socket:type2_combo": "1", "socket:type2": "1", output: "25 kW" })).toMatchObject([
        { type: "ccs2", maxPowerKw: 25 },
        { type: "type2", maxPowerKw: null }
    ])
})
