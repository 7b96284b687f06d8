import { summarizeCar } from "components/car/summarizeCar"
import { CAR_A, CAR_A_READINGS } from "dev/fakes/cannedData"
import { DAY_MS, MINUTE_MS } from "models/time"

const NOW = new Date(2027, 0, 8, 10).getTime()
const TODAY = new Date(NOW - 5 * MINUTE_MS).toISOString()
const TUESDAY = new Date(NOW - 3 * DAY_MS).toISOString()

const createState = (readings, reportedAtByGroup = {}) => ({
    ...CAR_A_READINGS,
    chargeState: "disconnected",
    ...readings,
    vin: CAR_A.vin,
    updatedAt: TODAY,
    reportedAtByGroup: { battery: TODAY, exterior: TODAY, availability: TODAY, ...reportedAtByGroup }
})

const getSummary = ({ state = null, completeAt = null, scheduledStopAt = null, failedGroups = [], ...input }) =>
    summarizeCar(
        { knowledge: state && { state, completeAt, scheduledStopAt, failedGroups }, isReading: false, hasReadFailed: false, ...input },
        NOW,
        { clock: "24h" }
    )

test.each([
    [{ locked: false }, { text: "Unlocked · not plugged in", color: "warning" }],
    [
        { locked: true, chargeState: "connected" },
        { text: "Locked · plugged in", color: "textSecondary" }
    ],
    [
        { locked: null, chargeState: null },
        { text: "Lock unknown", color: "textSecondary" }
    ],
    [
        { locked: false, isDriving: true },
        { text: "Driving", color: "textSecondary" }
    ],
    [{ chargeState: "charging" }, { text: "Charging", color: "charging" }],
    [{ chargeState: "fault" }, { text: "Charging fault", color: "warning" }]
])("recent readings of %j give %j", (readings, expectedSummary) => {
    expect(getSummary({ state: createState(readings) })).toEqual(expectedSummary)
})

test.each([
    [{}, "No data from this car yet"],
    [{ isReading: true }, "Asking your car…"],
    [{ hasReadFailed: true }, "Could not reach this car"]
])("no state with %j gives %j", (input, expectedText) => {
    expect(getSummary(input).text).toBe(expectedText)
})

test.each(["battery", "exterior"])("an old %s report dates the status", (group) => {
    const state = createState({ locked: true }, { [group]: TUESDAY })

    expect(getSummary({ state }).text).toBe("Locked · as of Tuesday 10:00")
})

test("a charge that its schedule stops lasts until then", () => {
    const state = createState({ chargeState: "charging" })

    expect(getSummary({ state, scheduledStopAt: NOW + 15 * MINUTE_MS }).text).toBe("Charging until 10:15")
})

test("an old lock report does not date a current charge", () => {
    const state = createState({ chargeState: "charging" }, { exterior: TUESDAY })

    expect(getSummary({ state, completeAt: NOW + 40 * MINUTE_MS }).text).toBe("Charging until 10:40")
})

test.each([
    ["whose estimate has passed", { completeAt: NOW - MINUTE_MS }, "Was charging · 09:55"],
    ["after a failed read", { completeAt: NOW + MINUTE_MS, hasReadFailed: true }, "Charging · as of 09:55"],
    ["whose own group failed", { completeAt: NOW + MINUTE_MS, failedGroups: ["battery"] }, "Charging · as of 09:55"]
])("a charge %s is not shown as current", (_condition, input, text) => {
    const state = createState({ chargeState: "charging" })

    expect(getSummary({ state, ...input })).toEqual({ text, color: "textSecondary" })
})
