import { createState } from "__tests__/support/carState"
import { getTimeAfter, START_TIME } from "__tests__/support/phone"
import { getMotion, getOpenParts, getPosition, isStale } from "models/carStatus"

test.each([
    [{ chargeState: "charging", isDriving: true }, "charging"],
    [{ chargeState: "disconnected", isDriving: true }, "driving"],
    [{ chargeState: "connected", isDriving: false }, "parked"],
    [{ isDriving: null }, "parked"]
] as const)("the motion of %j is %s", (readings, expected) => {
    expect(getMotion(createState(readings))).toBe(expected)
})

test("only a part that is reported open is listed", () => {
    expect(getOpenParts(createState({ bonnetOpen: true, bootOpen: false, rearLeftWindowOpen: true }))).toEqual(["rearLeftWindowOpen", "bonnetOpen"])
})

test.each([
    { lat: 0, lon: 0 },
    { lat: null, lon: 1 },
    { lat: 1, lon: null }
])("%j is no position", (readings) => {
    expect(getPosition(readings)).toBeNull()
})

test("a point on the prime meridian is a position", () => {
    expect(getPosition({ lat: 51.48, lon: 0 })).toEqual({ lat: 51.48, lon: 0 })
})

test("a reading of 29 minutes is not stale", () => {
    expect(isStale(START_TIME, getTimeAfter(29))).toBe(false)
})

test("a reading of 30 minutes is stale", () => {
    expect(isStale(START_TIME, getTimeAfter(30))).toBe(true)
})

test.each([
    [{ chargeState: "charging" }, { isDriving: true }, "driving"],
    [{ isDriving: true }, { chargeState: "charging" }, "charging"],
    [{ isDriving: true }, { chargeState: "connected" }, "parked"],
    [{ isDriving: true }, { chargeState: "disconnected" }, "driving"]
] as const)("%j followed by %j is %s", (olderReadings, newerReadings, expected) => {
    expect(getMotion(createState(newerReadings, getTimeAfter(5), createState(olderReadings)))).toBe(expected)
})
