import { createState } from "__tests__/support/carState"
import { getTimeAfter, START_TIME } from "__tests__/support/phone"
import { getMotion, getOpenParts, getOutdatedLockTime, getPosition, isStale } from "models/carStatus"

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

test("a reading is stale from 30 minutes", () => {
    expect([29, 30].map((minutes) => isStale(START_TIME, getTimeAfter(minutes)))).toEqual([false, true])
})

test.each([
    { lockAge: 180, batteryAge: 0, isAgeShown: true },
    { lockAge: 10, batteryAge: 0, isAgeShown: false },
    { lockAge: 180, batteryAge: 180, isAgeShown: false }
])(
    "a lock reading of $lockAge min beside a battery reading of $batteryAge min has its own age: $isAgeShown",
    ({ lockAge, batteryAge, isAgeShown }) => {
        const state = createState({ locked: true }, getTimeAfter(-lockAge), createState({ batteryPct: 64 }, getTimeAfter(-batteryAge)))

        expect(getOutdatedLockTime(state, START_TIME)).toBe(isAgeShown ? getTimeAfter(-lockAge) : null)
    }
)
