import { screen } from "@testing-library/react-native"
import { CHARGING } from "__tests__/support/carState"
import { createPhone } from "__tests__/support/phone"
import { applyChange, launchSignedIn, openTab, pressButton, toggleSwitch } from "__tests__/support/renderApp"
import { CAR_A } from "dev/fakes/cannedData"

const openCharging = async (readings = CHARGING, permission = {}) => {
    const phone = createPhone()
    phone.api.reportReadings(CAR_A.vin, readings)
    Object.assign(phone.reminderScheduler, permission)
    const app = await launchSignedIn(phone)
    await openTab("Charging")

    return app
}

test.each([
    ["At 10:30, 10 minutes before it ends", CHARGING],
    ["Sent at 10:00", { ...CHARGING, minutesToTarget: 7 }],
    ["Set once the car says when it will finish", { ...CHARGING, minutesToTarget: null }],
    ["Not set: the schedule ends first, at 10:15", { ...CHARGING, chargeSchedule: { isOn: true, start: "09:00", stop: "10:15" } }],
    ["Set once Ursa sees the charge start", {}]
])("the switch says %j", async (expectedHint, readings) => {
    await openCharging(readings)

    expect(screen.getByRole("switch", { name: expectedHint })).toBeChecked()
})

test("without Background refresh the switch says to open Ursa", async () => {
    const { account } = await openCharging({})

    await applyChange(() => account.backgroundRefreshStore.setEnabled(false))

    expect(screen.getByText(/Open Ursa after plugging in/)).toBeOnTheScreen()
})

test("turning the switch off cancels the notification", async () => {
    const { phone } = await openCharging()

    await toggleSwitch("Charging reminder")

    expect(phone.reminderScheduler.pendingReminders).toEqual([])
})

test("after Not now, turning the switch on asks for notifications and sets the reminder", async () => {
    const { phone } = await openCharging(CHARGING, { isGranted: false, isGrantedOnRequest: true })
    await pressButton("Not now")

    await toggleSwitch("Turn on to allow notifications")

    expect(phone.reminderScheduler.pendingReminders).toHaveLength(1)
})

test("with a denied permission the switch is off, and opens the system settings", async () => {
    const { phone } = await openCharging(CHARGING, { isGranted: false })
    await pressButton("Continue")

    await toggleSwitch("Charging reminder")

    expect(screen.getByRole("switch", { name: "Notifications off in system settings." })).not.toBeChecked()
    expect(phone.reminderScheduler.openedSettings).toEqual(["notifications"])
})

test("without exact alarms a notice says that the reminder may be late", async () => {
    await openCharging(CHARGING, { isExactAlarmAllowed: false })

    await pressButton("Not now")

    expect(screen.getByRole("alert")).toHaveTextContent(/up to an hour late/)
})
