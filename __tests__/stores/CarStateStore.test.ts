import { createUpdate } from "__tests__/support/carState"
import { getTimeAfter, startSignedIn } from "__tests__/support/phone"
import { reaction } from "mobx"

test("a battery event notifies only the observers of battery data", async () => {
    const { account } = await startSignedIn()
    const { carStateStore, signal } = account
    const changedFields = []

    for (const field of ["batteryPct", "locked", "climateOn", "tyres", "lat"]) {
        reaction(
            () => carStateStore.state[field],
            () => changedFields.push(field),
            { equals: () => false, signal }
        )
    }
    carStateStore.applyUpdate(createUpdate({ batteryPct: 65 }, getTimeAfter(1)))

    expect(changedFields).toEqual(["batteryPct"])
})
