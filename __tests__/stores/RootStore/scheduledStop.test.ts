import { CHARGING } from "__tests__/support/carState"
import { refreshAt, signInAndClose } from "__tests__/support/closedApp"
import { getTimeAfter } from "__tests__/support/phone"
import { getSnapshotCar } from "__tests__/support/snapshot"
import { selectSnapshotEntry } from "models/displaySnapshot"

/** Reports at 10:00 an AC charge that the car expects to complete at 14:00, and reads the schedule. */
const startCharge = async (window, readings = {}) => {
    const phone = await signInAndClose({ chargeSchedule: { isOn: true, ...window }, targetPct: 80 })

    await refreshAt(phone, 0, { ...CHARGING, chargingType: "ac", batteryPct: 40, minutesToTarget: 240, ...readings })

    return phone
}

const getEntryAt = (phone, minute) => selectSnapshotEntry(getSnapshotCar(phone).timeline, getTimeAfter(minute))

describe("a charge whose schedule ends before its estimate", () => {
    const WINDOW = { start: "09:00", stop: "12:00" }

    test.each([
        [0, "Charging · stops at 12:00"],
        [30, "Expected to stop 12:00"],
        [120, "Was charging · 10:00"],
        [240, "Was charging · 10:00"]
    ])("is described after %d minutes as %j", async (minute, statusText) => {
        expect(getEntryAt(await startCharge(WINDOW), minute)).toMatchObject({ statusText, completionText: null })
    })

    test("is not estimated to reach its limit", async () => {
        expect(getEntryAt(await startCharge(WINDOW), 240).batteryPct).toBe(40)
    })

    test("has no countdown", async () => {
        const phone = await startCharge(WINDOW)

        expect(phone.countdownDisplay.countdowns).toEqual([])
    })

    test("is not under way after the schedule's end, however recent its report is", async () => {
        expect(getEntryAt(await startCharge({ ...WINDOW, stop: "10:05" }), 5).isCharging).toBe(false)
    })

    test("regains its completion time when it is seen to continue", async () => {
        const phone = await startCharge(WINDOW)

        await refreshAt(phone, 130, { minutesToTarget: 110 })

        expect(getEntryAt(phone, 130).statusText).toBe("Charging · complete at 14:00")
    })

    test("keeps its completion time on DC", async () => {
        expect(getEntryAt(await startCharge(WINDOW, { chargingType: "dc" }), 0).statusText).toBe("Charging · complete at 14:00")
    })
})

describe("a charge that was seen before its schedule's start, as after Charge now,", () => {
    const WINDOW = { start: "12:00", stop: "13:00" }

    test("keeps its completion time inside the window", async () => {
        const phone = await startCharge(WINDOW)

        await refreshAt(phone, 130, { minutesToTarget: 110 })

        expect(getEntryAt(phone, 130).statusText).toBe("Charging · complete at 14:00")
    })

    test("follows the schedule again when its estimate shows an unseen pause", async () => {
        const phone = await startCharge(WINDOW)

        await refreshAt(phone, 130, { minutesToTarget: 230 })

        expect(getEntryAt(phone, 130).statusText).toBe("Charging · stops at 13:00")
    })
})
