import { CHARGING, createState } from "__tests__/support/carState"
import { getTimeAfter, START_TIME } from "__tests__/support/phone"
import { CAR_A, CAR_A_READINGS } from "dev/fakes/cannedData"
import { selectSnapshotEntry } from "models/displaySnapshot"
import { buildDisplaySnapshot } from "services/snapshot/buildDisplaySnapshot"

const SOURCE = {
    car: { ...CAR_A, carId: "car-1", nickname: "Bear", hidden: false },
    state: createState({ ...CAR_A_READINGS, ...CHARGING }),
    completeAt: Date.parse("2027-01-09T07:00"),
    units: { distance: "mi", clock: "24h" },
    areWatchActionsAllowed: true,
    watchCommand: null,
    failedGroups: [],
    toDeviceTime: (time) => time
}

const buildCar = (changes = {}) => buildDisplaySnapshot({ ...SOURCE, ...changes }, START_TIME).car

test("the readings are formatted in the owner's units", () => {
    expect(buildCar()).toMatchObject({ nickname: "Bear", batteryText: "64", batteryUnitText: "%", rangeText: "174 mi", powerText: "11 kW" })
})

test("the snapshot holds no VIN, registration or position", () => {
    expect(JSON.stringify(buildCar())).not.toMatch(new RegExp([CAR_A.vin, CAR_A.registration, CAR_A_READINGS.lat, CAR_A_READINGS.lon].join("|")))
})

test("unknown readings are dashes", () => {
    const car = buildCar({ state: createState({ odometerKm: 10 }), completeAt: null })

    expect(car).toMatchObject({ batteryText: "–", batteryUnitText: "", rangeText: "–", powerText: "–", locked: null })
    expect(car.timeline[0]).toMatchObject({ completeAtText: "–", lockText: "Lock –" })
})

test.each([
    ["2027-01-08T10:29", { isStale: false, updatedText: "Updated 10:00", completeAtText: "Saturday 07:00" }],
    ["2027-01-08T10:30", { isStale: true, updatedText: "Updated 10:00" }],
    ["2027-01-09T00:00", { updatedText: "Updated Friday 10:00", completeAtText: "07:00", statusText: "Expected to finish 07:00" }],
    ["2027-01-09T07:00", { completeAtText: "–", statusText: "Was charging · Friday 10:00" }],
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

    expect(buildCar({ car })).toMatchObject({ allowedActions: ["lock", "unlock", "flash"], actionsHint: null })
})

test("without the opt-in, the watch has no action and says where to allow them", () => {
    expect(buildCar({ areWatchActionsAllowed: false })).toMatchObject({ allowedActions: [], actionsHint: expect.stringContaining("Settings") })
})
