import { createStationTags, RING_CENTER } from "__tests__/server/stations/fixtures"
import { findExclusionReason } from "server/stations/findExclusionReason"
import { readSockets } from "server/stations/readSockets"

const findReason = (tags) => findExclusionReason(createStationTags(tags), readSockets(createStationTags(tags), RING_CENTER))

test.each([
    {},
    { amenity: "parking; charging_station" },
    { access: "customers" },
    { disused: "no" },
    { bicycle: "no" },
    { bicycle: "yes", motorcar: "yes" },
    { bicycle: "yes", car: "yes" },
    { bicycle: "yes", "socket:type2": "2" },
    { motor_vehicle: "no", motorcar: "designated" },
    { hgv: "yes", "socket:type2_combo": "4" },
    { "socket:schuko": "1", "socket:type2:output": "22 kW" }
])("keeps a station tagged %j", (tags) => {
    expect(findReason(tags)).toBeNull()
})

test.each([{ access: "private" }, { access: "Private" }, { access: "no" }, { access: "employees" }, { access: "private", motorcar: "yes" }])(
    "excludes a station tagged %j as private",
    (tags) => {
        expect(findReason(tags)).toBe("private")
    }
)

test.each([
    { motorcar: "no", "socket:type2": "2" },
    { motor_vehicle: "no" },
    { bicycle: "yes" },
    { moped: "yes" },
    { bicycle: "designated", "socket:type2": "no" },
    { bus: "designated", "socket:type2_combo": "4" },
    { "socket:schuko": "4" },
    { "socket:bosch_3pin": "2" }
])("excludes a station tagged %j as not for cars", (tags) => {
    expect(findReason(tags)).toBe("not for cars")
})

test("excludes a disused station", () => {
    expect(findReason({ disused: "yes" })).toBe("not in service")
})

test.each(["fuel", "device_charging_station"])("excludes amenity=%s", (amenity) => {
    expect(findReason({ amenity })).toBe("not tagged amenity=charging_station")
})

test("excludes a station that has only CHAdeMO", () => {
    expect(findReason({ motorcar: "yes", "socket:chademo": "1" })).toBe("without a connector for a Polestar")
})
