import { CHARGING, createState } from "__tests__/support/carState"
import { getTimeAfter, START_TIME } from "__tests__/support/phone"
import { CAR_A, CAR_A_READINGS } from "dev/fakes/cannedData"
import { selectSnapshotEntry } from "models/displaySnapshot"
import { buildDisplaySnapshot } from "services/snapshot/buildDisplaySnapshot"
import { buildTimeline } from "services/snapshot/buildTimeline"

const SOURCE = {
    car: { ...CAR_A, carId: "car-1", nickname: "Bear", hidden: false },
    state: createState({ ...CAR_A_READINGS, ...CHARGING }),
    completeAt: Date.parse("2027-01-09T07:00"),
    units: { distance: "mi", clock: "24h" },
    areWatchActionsAllowed: true,
    selectedCarId: "car-1",
    watchCommand: null,
    failedGroups: [],
    toDeviceTime: (time) => time
}

const buildCar = (changes = {}, now = START_TIME) => {
    const source = { ...SOURCE, ...changes }

    return buildDisplaySnapshot({ ...source, visibleCars: [{ car: source.car, knowledge: source, timeline: buildTimeline(source, now) }] }).cars[0]
}

test("the readings are formatted in the owner's units", () => {
    expect(buildCar().timeline[0]).toMatchObject({ batteryText: "64", batteryUnitText: "%", rangeText: "174 mi", powerText: "11 kW" })
})

test("the snapshot holds no VIN, registration or position", () => {
    expect(JSON.stringify(buildCar())).not.toMatch(new RegExp([CAR_A.vin, CAR_A.registration, CAR_A_READINGS.lat, CAR_A_READINGS.lon].join("|")))
})

test("unknown readings are dashes", () => {
    const car = buildCar({ state: createState({ odometerKm: 10 }), completeAt: null })

    expect(car.timeline[0]).toMatchObject({ batteryText: "–", batteryUnitText: "", rangeText: "–", powerText: "–" })
    expect(car.timeline[0]).toMatchObject({ completeAtText: "–", lockText: "Lock –" })
})

test.each([
    ["2027-01-08T10:29", { isStale: false, updatedText: "Updated 10:00", completeAtText: "Saturday 07:00" }],
    ["2027-01-08T10:30", { isStale: true, isCharging: false, powerText: "–", updatedText: "Updated 10:00" }],
    ["2027-01-09T00:00", { updatedText: "Updated Friday 10:00", completeAtText: "07:00", statusText: "Expected to finish 07:00" }],
    ["2027-01-09T07:00", { completeAtText: "–", statusText: "Charge should be complete" }],
    ["2027-01-09T19:00", { batteryText: "64", statusText: "Was charging · Friday 10:00" }],
    ["2027-01-15T00:00", { updatedText: "Updated 8 Jan 10:00" }],
    ["2027-01-16T00:00", { statusText: "Was charging · 8 Jan 10:00" }]
])("without a new snapshot, the entry for %s is %j", (time, expected) => {
    expect(selectSnapshotEntry(buildCar().timeline, Date.parse(time))).toMatchObject(expected)
})

test("a car timestamp that is 3 days old shows its day at once", () => {
    const state = createState(CAR_A_READINGS, Date.parse("2027-01-05T10:00"))

    expect(buildCar({ state }).timeline[0]).toMatchObject({ validFrom: 0, isStale: true, updatedText: "Updated Tuesday 10:00" })
})

test("an older lock reading gains its own time when it becomes stale", () => {
    const { timeline } = buildCar({ state: createState(CHARGING, START_TIME, createState({ locked: true }, getTimeAfter(-20))) })

    expect(selectSnapshotEntry(timeline, getTimeAfter(9)).lockText).toBe("Locked")
    expect(selectSnapshotEntry(timeline, getTimeAfter(10)).lockText).toBe("Locked as of 09:40")
})

test("a car that waits for its schedule says so", () => {
    const state = createState({ chargeState: "connected", isChargeScheduled: true })

    expect(buildCar({ state, completeAt: null }).timeline[0].statusText).toBe("Waiting for schedule")
})

test("the watch is offered the actions that the car supports", () => {
    const car = { ...SOURCE.car, capabilities: { ...CAR_A.capabilities, canUnlockBoot: false } }

    expect(buildCar({ car })).toMatchObject({ allowedActions: ["lock", "unlock", "flash", "heat"], actionsHint: null })
})

test("without the opt-in, the watch has no action and says where to allow them", () => {
    expect(buildCar({ areWatchActionsAllowed: false })).toMatchObject({ allowedActions: [], actionsHint: expect.stringContaining("Settings") })
})

test("a car that is not selected takes no watch action", () => {
    expect(buildCar({ selectedCarId: "car-2" }).allowedActions).toEqual([])
})

describe("a charge from 40% to 80% in 40 minutes", () => {
    const READINGS = { ...CHARGING, batteryPct: 40, targetPct: 80, rangeKm: 200 }
    const CHARGE = { state: createState(READINGS), completeAt: getTimeAfter(40), units: { distance: "km", clock: "24h" } }

    const getEntryAt = (minute, changes = {}) => selectSnapshotEntry(buildCar({ ...CHARGE, ...changes }).timeline, getTimeAfter(minute))

    test.each([
        [4, { batteryPct: 40, batteryText: "40", rangeText: "200 km", headlineText: "Bear · 40%", detailText: "Complete at 10:40" }],
        [22, { batteryPct: 60, batteryText: "~60", rangeText: "about 300 km", headlineText: "Bear · about 60%", detailText: "Complete at 10:40" }],
        [39, { batteryText: "~75", completionText: "Expected at 10:40" }],
        [40, { batteryText: "~80", completionText: "Should be complete", statusText: "Charge should be complete" }]
    ])("after %d minutes is shown as %j", (minute, expected) => {
        expect(getEntryAt(minute)).toMatchObject(expected)
    })

    test("marks every level that the car did not report", () => {
        const estimates = buildCar(CHARGE).timeline.filter(({ batteryPct }) => batteryPct !== 40)

        expect(estimates.map(({ batteryText }) => batteryText).join(" ")).toBe("~45 ~50 ~55 ~60 ~65 ~70 ~75 ~80")
    })

    test("keeps the reported level when the limit is unknown", () => {
        const state = createState({ ...READINGS, targetPct: null })

        expect(getEntryAt(40, { state })).toMatchObject({ batteryText: "40", completionText: "Should be complete" })
    })

    test("is not carried forward without a completion time", () => {
        expect(getEntryAt(40, { completeAt: null })).toMatchObject({ batteryText: "40", completionText: null, detailText: "Updated 10:00" })
    })

    test("gives the same snapshot until the next step, so that no widget reloads", () => {
        expect(buildCar(CHARGE, getTimeAfter(9))).toEqual(buildCar(CHARGE, getTimeAfter(6)))
    })

    test("opens that car's Charging tab", () => {
        expect(getEntryAt(0).linkUrl).toBe("ursa://charging?car=car-1")
    })

    test.each([
        [0, "Bear was at 40% {age}, with 200 km of range. The charge should be complete at 10:40."],
        [20, "Bear was at 40% {age}, with 200 km of range. It should be at about 60% now. The charge should be complete at 10:40."],
        [40, "Bear was at 40% {age}, with 200 km of range. It should be at about 80% now. The charge should be complete."]
    ])("after %d minutes, Siri says: %s", (minute, expected) => {
        expect(getEntryAt(minute).spokenText).toBe(expected)
    })
})

test("Siri's answer takes its age from the battery reading, on the device's clock", () => {
    const state = createState({ locked: true }, START_TIME, createState({ batteryPct: 50 }, getTimeAfter(-90)))

    expect(buildCar({ state, toDeviceTime: (time) => time + 1000 }).reportedAt).toBe(getTimeAfter(-90) + 1000)
})

test("Siri says when the level is unknown", () => {
    expect(buildCar({ state: createState({ locked: true }) }).timeline[0].spokenText).toBe("Bear has not reported its battery level.")
})

test("a two-day charge fits in a watch's 64 kB message", () => {
    expect(JSON.stringify(buildCar({ completeAt: getTimeAfter(48 * 60) })).length).toBeLessThan(32_000)
})
