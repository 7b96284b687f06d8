import { describeStation, getStationSubtitle, listStationTerms } from "components/location/describeStation"
import { UNDESCRIBED_STATION } from "dev/fakes/cannedData"

const UNITS = { distance: "km" }

test("a station without data has only its distance", () => {
    expect(getStationSubtitle(UNDESCRIBED_STATION, UNITS)).toBe("1.2 km from your car")
    expect(listStationTerms(UNDESCRIBED_STATION)).toEqual([])
})

test("the subtitle gives a power that no connector states", () => {
    expect(getStationSubtitle({ ...UNDESCRIBED_STATION, maxPowerKw: 75 }, UNITS)).toBe("1.2 km from your car · up to 75 kW")
})

test("a DC connector without a power is rapid, with no figure", () => {
    const station = { ...UNDESCRIBED_STATION, maxPowerKw: 22, connectors: [{ type: "ccs2", count: 1, maxPowerKw: null }] }

    expect(describeStation(station, UNITS)).toBe("1.2 km from your car · Rapid DC")
})

test("a station beyond the range says so", () => {
    expect(describeStation({ ...UNDESCRIBED_STATION, isBeyondRange: true }, UNITS)).toBe("1.2 km from your car · Beyond your car's range")
})

test("each rule of the opening hours is spelt out", () => {
    const station = { ...UNDESCRIBED_STATION, openingHours: "Mo-Sa 06:00-21:00; PH off;" }

    expect(listStationTerms(station)).toEqual(["Mon–Sat 06:00–21:00", "Public holidays closed"])
})
