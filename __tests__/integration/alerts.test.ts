import { createTyres } from "__tests__/support/carState"
import { openCar, startConnectedApp } from "__tests__/support/connectedApp"
import { TEST_VINS } from "dev/testLogins"
import { MINUTE_MS } from "models/time"

/** Opens a car, which then reports `changes` that are 11 minutes old. */
const openChangedCar = async (changes) => {
    const app = await startConnectedApp()
    const { control } = app
    const vin = TEST_VINS.charging

    control.updateCar(vin, control.getCar(vin).readings, Date.now() - 20 * MINUTE_MS)
    const openedApp = await openCar(vin, { app })
    control.updateCar(vin, changes, Date.now() - 11 * MINUTE_MS)

    return openedApp
}

test.each([
    ["Polestar 4 stopped charging", { chargeState: "fault" }],
    ["Polestar 4 is unlocked", { locked: false }],
    ["Polestar 4 was left open", { rearLeftWindowOpen: true }],
    ["Polestar 4 has a low tyre", { tyres: createTyres("fr", "low"), chargeState: "disconnected" }],
    ["Polestar 4 will not reach its limit", { chargeState: "connected", isChargeScheduled: true, isScheduleTooShort: true }]
])("two background refreshes raise %j once", async (title, changes) => {
    const { phone, root } = await openChangedCar(changes)

    await root.refreshInBackground()
    await root.refreshInBackground()

    expect(phone.recorded.alerts).toMatchObject([{ title }])
})
