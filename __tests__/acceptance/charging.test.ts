import { screen } from "@testing-library/react-native"
import { getTimeAfter } from "__tests__/support/phone"
import { launchWithReadings, openTab, pullToRefresh } from "__tests__/support/renderApp"
import { CAR_A } from "dev/fakes/cannedData"

const openCharging = async () => {
    const app = await launchWithReadings({ chargeState: "charging", minutesToTarget: 40 })
    await openTab("Charging")

    return app
}

test("check 5: 40 minutes to the target schedules a notification for 30 minutes from now", async () => {
    const { phone } = await openCharging()

    expect(phone.reminderScheduler.pendingReminders).toMatchObject([{ vin: CAR_A.vin, fireAt: getTimeAfter(30) }])
})

test("check 5: Charging shows the time of the reminder", async () => {
    await openCharging()

    expect(screen.getByText("At 10:30, 10 minutes before it ends")).toBeOnTheScreen()
})

test("check 6: an estimate that moves by 2 minutes leaves Complete at unchanged", async () => {
    const { api, phone } = await openCharging()

    api.reportReadings(CAR_A.vin, { minutesToTarget: 42 })
    await pullToRefresh()

    expect(screen.getByText("10:40")).toBeOnTheScreen()
    expect(phone.reminderScheduler.pendingReminders).toMatchObject([{ fireAt: getTimeAfter(30) }])
})

test("check 6: an estimate that moves by 5 minutes moves Complete at and the reminder", async () => {
    const { api, phone } = await openCharging()

    api.reportReadings(CAR_A.vin, { minutesToTarget: 45 })
    await pullToRefresh()

    expect(screen.getByText("10:45")).toBeOnTheScreen()
    expect(phone.reminderScheduler.pendingReminders).toMatchObject([{ fireAt: getTimeAfter(35) }])
})
