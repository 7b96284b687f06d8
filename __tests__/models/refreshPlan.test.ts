import { START_TIME } from "__tests__/support/phone"
import { DEFAULT_READINGS } from "dev/car/fixtures"
import { STATE_GROUPS } from "models/carState"
import { hasActivity, planRefresh } from "models/refreshPlan"
import { HOUR_MS, MINUTE_MS } from "models/time"

const CORE_GROUPS = ["battery", "exterior", "availability"]

const createReadTimes = (readAt) => Object.fromEntries(STATE_GROUPS.map((group) => [group, readAt]))

/** Plans for a selected, unplugged car whose groups have all just been read, unless `changes` say otherwise. */
const createPlan = (changes) =>
    planRefresh({
        trigger: "visible",
        now: START_TIME,
        isSelected: true,
        isPluggedIn: false,
        mayHaveMoved: false,
        supportedGroups: STATE_GROUPS,
        displayedGroups: [],
        streamingGroups: [],
        readAtByGroup: createReadTimes(START_TIME),
        failedGroups: [],
        incompleteCount: 0,
        failure: null,
        ...changes
    })

describe("when the app opens", () => {
    test("the selected car gets a full sync at once", () => {
        expect(createPlan({ trigger: "open" })).toEqual({ groups: STATE_GROUPS, refreshAt: START_TIME })
    })

    test("another car gets battery, exterior and availability at once", () => {
        expect(createPlan({ trigger: "open", isSelected: false })).toEqual({ groups: CORE_GROUPS, refreshAt: START_TIME })
    })
})

describe("while the app is visible", () => {
    test.each([
        { isPluggedIn: true, intervalMs: 20_000 },
        { isPluggedIn: false, intervalMs: 30_000 }
    ])("the battery is due after $intervalMs ms when isPluggedIn is $isPluggedIn", ({ isPluggedIn, intervalMs }) => {
        expect(createPlan({ isPluggedIn })).toEqual({ groups: ["battery"], refreshAt: START_TIME + intervalMs })
    })

    test("a displayed group that no stream delivers is due after 60 s", () => {
        expect(createPlan({ displayedGroups: ["climate"], streamingGroups: ["battery"] })).toEqual({
            groups: ["climate"],
            refreshAt: START_TIME + MINUTE_MS
        })
    })

    test("another car is due after 5 minutes, even while it is plugged in", () => {
        expect(createPlan({ isSelected: false, isPluggedIn: true, displayedGroups: ["climate"] })).toEqual({
            groups: CORE_GROUPS,
            refreshAt: START_TIME + 5 * MINUTE_MS
        })
    })

    test("nothing is due while a stream delivers every group", () => {
        expect(createPlan({ displayedGroups: ["climate"], streamingGroups: STATE_GROUPS })).toBeNull()
    })

    test.each([
        ["has never been read", undefined],
        ["was read an hour ago", START_TIME - HOUR_MS],
        ["was read before the clock was set back", START_TIME + HOUR_MS]
    ])("a displayed group that %s is due at once", (_title, readAt) => {
        const readAtByGroup = { ...createReadTimes(START_TIME), location: readAt }

        expect(createPlan({ displayedGroups: ["location"], readAtByGroup })).toEqual({ groups: ["location"], refreshAt: START_TIME })
    })

    test.each([
        { gapMs: 5000, expectedGroups: ["battery", "climate"] },
        { gapMs: 5001, expectedGroups: ["battery"] }
    ])("with climate due $gapMs ms after the battery, the request has $expectedGroups", ({ gapMs, expectedGroups }) => {
        const readAtByGroup = { ...createReadTimes(START_TIME), climate: START_TIME - 30_000 + gapMs }

        expect(createPlan({ displayedGroups: ["climate"], readAtByGroup }).groups).toEqual(expectedGroups)
    })
})

describe("after a failure", () => {
    const FAILURE = { failureCount: 1, failedAt: START_TIME }

    test.each([
        { failureCount: 1, isSelected: true, delayMs: 10_000 },
        { failureCount: 3, isSelected: true, delayMs: 40_000 },
        { failureCount: 2000, isSelected: true, delayMs: MINUTE_MS },
        { failureCount: 2000, isSelected: false, delayMs: 5 * MINUTE_MS }
    ])("failure $failureCount is retried after $delayMs ms when isSelected is $isSelected", ({ failureCount, isSelected, delayMs }) => {
        expect(createPlan({ isSelected, readAtByGroup: {}, failure: { ...FAILURE, failureCount } }).refreshAt).toBe(START_TIME + delayMs)
    })

    test("the retry reads the failed groups and those that are due by then", () => {
        expect(createPlan({ failedGroups: ["climate"], failure: { ...FAILURE, failureCount: 3 } }).groups).toEqual(["battery", "climate"])
    })

    test("a clock that is set back does not delay the retry", () => {
        const now = START_TIME - HOUR_MS

        expect(createPlan({ now, failure: FAILURE }).refreshAt).toBe(now + 10_000)
    })
})

describe("a background refresh", () => {
    test.each([
        { ageMs: 6 * HOUR_MS - 1, expectedGroups: CORE_GROUPS },
        { ageMs: 6 * HOUR_MS, expectedGroups: STATE_GROUPS }
    ])("$ageMs ms after a full sync reads $expectedGroups", ({ ageMs, expectedGroups }) => {
        expect(createPlan({ trigger: "background", now: START_TIME + ageMs }).groups).toEqual(expectedGroups)
    })

    test("adds odometer, location and health when the car may have moved", () => {
        const { groups } = createPlan({ trigger: "background", mayHaveMoved: true })

        expect(new Set(groups)).toEqual(new Set([...CORE_GROUPS, "health", "odometer", "location"]))
    })
})

test.each([
    [{ batteryPct: 89 }, true],
    [{ chargeState: "connected" }, true],
    [{ locked: false }, true],
    [{ bootOpen: true }, true],
    [{ isDriving: true }, true],
    [{ cabinTempC: 20 }, false]
] as const)("the change %j counts as activity: %s", (changes, expected) => {
    expect(hasActivity(DEFAULT_READINGS, { ...DEFAULT_READINGS, ...changes })).toBe(expected)
})
