import { AWAY_POSITION, buildFromRows, HOME_POSITION, listLevels, parseTime } from "__tests__/support/charges"
import { MINUTE_MS } from "models/time"

const NO_ODOMETER = { odometerKm: null }

describe("a charge that was never seen", () => {
    const buildOvernight = (fields = {}) => buildFromRows(["21:00", 35, "unplugged", fields], ["01-09 07:00", 80, "unplugged", fields])

    test("has the known levels of the evening and the morning", () => {
        expect(buildOvernight()).toMatchObject([{ startLevel: { accuracy: "known", pct: 35 }, endLevel: { accuracy: "known", pct: 80 } }])
    })

    test("started and ended between the two readings", () => {
        const bounds = { accuracy: "bounded", earliest: parseTime("21:00"), latest: parseTime("01-09 07:00") }

        expect(buildOvernight()).toMatchObject([{ startTime: bounds, endTime: bounds }])
    })

    test("has bounded levels when the car may have moved", () => {
        expect(buildOvernight(NO_ODOMETER)).toMatchObject([
            { startLevel: { accuracy: "bounded", pct: 35 }, endLevel: { accuracy: "bounded", pct: 80 } }
        ])
    })

    test("takes its charging time from the car's schedule", () => {
        const [charge] = buildOvernight({ schedule: { start: "23:30", stop: "05:30" } })

        expect(charge.chargingPeriods).toEqual([{ start: parseTime("23:30"), end: parseTime("01-09 05:30") }])
    })

    test("has no charging time without a schedule", () => {
        expect(buildOvernight()[0].chargingPeriods).toEqual([])
    })

    test("is rapid when the rise is too fast for a home charger", () => {
        expect(buildFromRows(["10:00", 20, "unplugged"], ["10:30", 75, "unplugged"])).toMatchObject([{ isRapid: true }])
    })

    test("during a drive is estimated from the distance, and has no site", () => {
        const [charge] = buildFromRows(["07:00", 80, "unplugged"], ["21:00", 30, "unplugged", { odometerKm: 1440 }])

        expect(charge.endLevel.pct - charge.startLevel.pct).toBe(60)
        expect(charge).toMatchObject({ endLevel: { accuracy: "estimated" }, odometerKm: null, position: null })
    })

    test("across a month's end belongs to the month of its evening", () => {
        expect(buildFromRows(["01-31 21:00", 35, "connected"], ["02-01 07:00", 80, "done"])).toMatchObject([{ month: "2027-01" }])
    })
})

test("a charge that is next seen 18 km later ends at no less than that level", () => {
    const charges = buildFromRows(["10:00", 12, "charging", { targetPct: 100 }], ["20:00", 96, "unplugged", { odometerKm: 1018 }])

    expect(charges).toMatchObject([{ startLevel: { pct: 12 }, endLevel: { accuracy: "bounded", pct: 96 } }])
})

test("a charge that is next seen after a long drive has an estimated end level", () => {
    const charges = buildFromRows(["21:00", 40, "charging"], ["01-09 21:00", 55, "unplugged", { odometerKm: 1100 }])

    expect(charges).toMatchObject([{ endLevel: { accuracy: "estimated", pct: 80 } }])
})

describe("a charge with three pauses", () => {
    const charges = buildFromRows(
        ["10:00", 40, "connected"],
        ["10:05", 40, "charging"],
        ["10:10", 42, "connected"],
        ["10:55", 42, "connected"],
        ["11:00", 42, "charging"],
        ["11:05", 44, "connected"],
        ["11:55", 44, "connected"],
        ["12:00", 44, "charging"],
        ["12:05", 46, "connected"],
        ["12:55", 46, "connected"],
        ["13:00", 46, "charging"],
        ["13:05", 48, "connected"]
    )

    test("is one charge", () => {
        expect(listLevels(charges)).toEqual(["40 to 48"])
    })

    test("has no charging time in its pauses", () => {
        expect(charges[0].chargingPeriods.map(({ start, end }) => (end - start) / MINUTE_MS)).toEqual([5, 5, 5, 5])
    })
})

test("a charge starts at the level before it was first seen", () => {
    expect(listLevels(buildFromRows(["10:00", 10, "unplugged"], ["10:13", 48, "charging"], ["10:35", 80, "done"]))).toEqual(["10 to 80"])
})

test("a start after a drive is estimated from the distance", () => {
    const charges = buildFromRows(["10:00", 30, "driving"], ["10:40", 48, "charging", { odometerKm: 1040 }])

    expect(charges).toMatchObject([{ startLevel: { accuracy: "estimated", pct: 20 } }])
})

test("a drive after the last reading is not part of the charge", () => {
    const [charge] = buildFromRows(["16:40", 30, "charging"], ["17:00", 72, "charging"], ["17:14", 75, "unplugged", { odometerKm: 1022 }])

    expect(charge).toMatchObject({
        odometerKm: 1000,
        endLevel: { accuracy: "estimated", pct: 80 },
        endTime: { accuracy: "bounded", earliest: parseTime("17:00") }
    })
    expect(charge.endTime.latest).toBeLessThan(parseTime("17:05"))
    expect(charge.samples.at(-1)).toEqual({ time: parseTime("17:00"), batteryPct: 72 })
})

test("an end that was not seen is estimated from the completion time, where the chart stops", () => {
    const [charge] = buildFromRows(["19:00", 50, "charging", { completeAt: parseTime("21:36") }], ["01-09 07:00", 80, "done"])

    expect(charge.endTime).toEqual({ accuracy: "estimated", time: parseTime("21:36") })
    expect(charge.samples.at(-1).time).toBe(parseTime("19:00"))
})

test("cabin heating at the next reading does not make a charge last all night", () => {
    const charges = buildFromRows(["19:00", 50, "charging", { completeAt: parseTime("21:36") }], ["01-09 07:00", 80, "charging"])

    expect(charges).toMatchObject([{ chargingPeriods: [{ start: parseTime("19:00"), end: parseTime("21:36") }] }])
})

test("a charge beyond an outdated limit is one charge", () => {
    expect(listLevels(buildFromRows(["10:00", 12, "charging"], ["20:00", 96, "unplugged", { odometerKm: 1018 }]))).toEqual(["12 to 96"])
})

test("cabin heating on the cable does not extend a finished charge", () => {
    const charges = buildFromRows(
        ["01:00", 60, "charging"],
        ["02:55", 79, "charging"],
        ["03:00", 80, "done"],
        ["07:00", 80, "charging"],
        ["07:20", 80, "done"]
    )

    expect(charges).toMatchObject([{ endTime: { accuracy: "known", time: parseTime("03:00") } }])
})

test("a top-up to a level that the charge had already reached does not extend it", () => {
    const charges = buildFromRows(
        ["01:00", 60, "charging"],
        ["02:55", 79, "charging"],
        ["03:00", 80, "done"],
        ["07:00", 79, "charging"],
        ["07:05", 80, "done"]
    )

    expect(charges).toMatchObject([{ endTime: { accuracy: "known", time: parseTime("03:00") } }])
})

test("a rise that is too fast for any charger started at an unknown time", () => {
    const [charge] = buildFromRows(["10:00", 20, "unplugged"], ["10:02", 70, "unplugged"])

    expect(charge.startTime).toMatchObject({ accuracy: "bounded", earliest: null, latest: parseTime("10:02") })
})

test("a car that is idle on a cable at its limit has charged there", () => {
    const charges = buildFromRows(["16:00", 40, "unplugged"], ["01-09 07:00", 80, "connected", { odometerKm: 1020, position: HOME_POSITION }])

    expect(charges).toMatchObject([{ startLevel: { pct: 35 }, endLevel: { pct: 80 }, position: HOME_POSITION }])
})

describe("without an odometer", () => {
    // These are 112 km apart, which takes 28%.
    const AT_HOME = { ...NO_ODOMETER, position: HOME_POSITION }
    const AWAY = { ...NO_ODOMETER, position: AWAY_POSITION }

    test("the straight line from the previous position bounds the start level", () => {
        const charges = buildFromRows(["16:00", 60, "unplugged", AWAY], ["19:00", 45, "charging", AT_HOME])

        expect(charges).toMatchObject([{ startLevel: { accuracy: "bounded", pct: 32 } }])
    })

    test("the straight line to the next position bounds the end level", () => {
        const charges = buildFromRows(["19:00", 45, "charging", AT_HOME], ["01-09 10:00", 50, "unplugged", AWAY])

        expect(charges).toMatchObject([{ endLevel: { accuracy: "bounded", pct: 78 } }])
    })

    test("a ferry crossing is no charge", () => {
        expect(buildFromRows(["10:00", 50, "unplugged", AT_HOME], ["20:00", 50, "unplugged", AWAY])).toEqual([])
    })
})

test.each([
    [
        "a sensor's drift",
        [
            ["07:00", 60, "unplugged"],
            ["15:00", 63, "unplugged"]
        ]
    ],
    [
        "drift that adds up over days",
        [
            ["07:00", 60, "unplugged"],
            ["01-09 07:00", 62, "unplugged"],
            ["01-10 07:00", 65, "unplugged"]
        ]
    ],
    [
        "drift with the cable in",
        [
            ["07:00", 60, "connected"],
            ["15:00", 63, "connected"]
        ]
    ],
    [
        "cabin heating on the cable",
        [
            ["07:00", 79, "done"],
            ["07:05", 79, "charging"],
            ["07:25", 80, "done"]
        ]
    ],
    [
        "a descent",
        [
            ["10:00", 50, "unplugged"],
            ["10:40", 55, "unplugged", { odometerKm: 1022 }]
        ]
    ],
    [
        "a drive that uses a third less than the range implies",
        [
            ["10:00", 90, "unplugged"],
            ["15:00", 40, "unplugged", { odometerKm: 1300 }]
        ]
    ]
])("%s is no charge", (_title, rows) => {
    expect(buildFromRows(...rows)).toEqual([])
})

describe("a drive of 40 km that gains 8 points", () => {
    const buildDriveTo = (position) =>
        buildFromRows(["10:00", 50, "unplugged", { position: HOME_POSITION }], ["11:00", 58, "unplugged", { odometerKm: 1040, position }])

    test("is no charge when it may be a descent", () => {
        expect(buildDriveTo({ ...HOME_POSITION, lat: HOME_POSITION.lat + 0.15 })).toEqual([])
    })

    test("is no charge when its end is unknown", () => {
        expect(buildDriveTo(null)).toEqual([])
    })

    test("holds a charge when it ends where it started", () => {
        expect(buildDriveTo(HOME_POSITION)).toHaveLength(1)
    })
})
