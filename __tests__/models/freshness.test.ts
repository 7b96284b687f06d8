import { CHARGING, createState } from "__tests__/support/carState"
import { getTimeAfter, START_TIME } from "__tests__/support/phone"
import { getActivity, getFreshness, getOutdatedTime } from "models/freshness"

const createKnowledge = (state, changes = {}) => ({ state, completeAt: null, failedGroups: [], ...changes })

describe("a group", () => {
    const state = createState({ locked: true })

    test.each([
        [29, "current"],
        [30, "old"]
    ])("reported %d minutes ago is %s", (ageMinutes, status) => {
        expect(getFreshness(createKnowledge(state), "exterior", getTimeAfter(ageMinutes))).toEqual({ status, reportedAt: START_TIME })
    })

    test("whose latest read failed keeps the time of its stored report", () => {
        const knowledge = createKnowledge(state, { failedGroups: ["exterior"] })

        expect(getFreshness(knowledge, "exterior", START_TIME)).toEqual({ status: "failed", reportedAt: START_TIME })
    })

    test("without a report is never reported", () => {
        expect(getFreshness(createKnowledge(state), "health", START_TIME).status).toBe("neverReported")
    })

    test("whose first read failed is failed, not never reported", () => {
        expect(getFreshness(createKnowledge(state, { failedGroups: ["health"] }), "health", START_TIME).status).toBe("failed")
    })
})

describe("a lock reading", () => {
    const getLockTime = ({ lockAgeMinutes, batteryAgeMinutes, ...changes }) => {
        const state = createState({ locked: true }, getTimeAfter(-lockAgeMinutes), createState({ batteryPct: 64 }, getTimeAfter(-batteryAgeMinutes)))

        return getOutdatedTime(createKnowledge(state, changes), "exterior", START_TIME)
    }

    test("has its own time when it is old and the battery reading is newer", () => {
        expect(getLockTime({ lockAgeMinutes: 180, batteryAgeMinutes: 0 })).toBe(getTimeAfter(-180))
    })

    test("has its own time after a failed read, however recent it is", () => {
        expect(getLockTime({ lockAgeMinutes: 1, batteryAgeMinutes: 1, failedGroups: ["exterior"] })).toBe(getTimeAfter(-1))
    })

    test.each([
        ["it is current", { lockAgeMinutes: 10, batteryAgeMinutes: 0 }],
        ["the battery reading is as old", { lockAgeMinutes: 180, batteryAgeMinutes: 180 }]
    ])("has no time of its own when %s", (_title, ages) => {
        expect(getLockTime(ages)).toBeNull()
    })
})

describe("a charge", () => {
    const getChargeActivity = (completeAt, now, changes = {}) => getActivity(createKnowledge(createState(CHARGING), { completeAt, ...changes }), now)

    test("keeps its completion time once its report is old, but is not current", () => {
        expect(getChargeActivity(getTimeAfter(120), getTimeAfter(30))).toMatchObject({ isCurrent: false, completeAt: getTimeAfter(120) })
    })

    test("is not current once its completion time has passed", () => {
        expect(getChargeActivity(getTimeAfter(5), getTimeAfter(5))).toMatchObject({ isCurrent: false, completeAt: null })
    })

    test("is current when the car reported it after the completion time", () => {
        expect(getChargeActivity(getTimeAfter(-2), START_TIME)).toMatchObject({ isCurrent: true, completeAt: null })
    })

    test("stays current after one failed read", () => {
        expect(getChargeActivity(getTimeAfter(40), getTimeAfter(1), { failedGroups: ["battery"] }).isCurrent).toBe(true)
    })
})
