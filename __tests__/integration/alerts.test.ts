import { createTyres } from "__tests__/support/carState"
import { openCar, startConnectedApp } from "__tests__/support/connectedApp"
import { TEST_VINS } from "dev/testLogins"
import { MINUTE_MS } from "models/time"

test.each([
    ["Polestar 4 stopped charging", { chargeState: "fault" }],
    ["Polestar 4 has a low tyre", { tyres: createTyres("fr", "low") }],
    ["Polestar 4 is unlocked", { locked: false }],
    ["Polestar 4 was left open", { rearLeftWindowOpen: true }]
] as const)("%j is raised once", async (title, changes) => {
    const app = await startConnectedApp()
    const { control, phone, root } = app
    const vin = TEST_VINS.charging
    control.updateCar(vin, control.getCar(vin).readings, Date.now() - 20 * MINUTE_MS)
    await openCar(vin, { app })

    control.updateCar(vin, changes, Date.now() - 11 * MINUTE_MS)
    await root.refreshInBackground()
    await root.refreshInBackground()

    expect(phone.recorded.alerts).toMatchObject([{ title }])
})
