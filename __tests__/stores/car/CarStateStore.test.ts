import { createUpdate } from "__tests__/support/carState"
import { getTimeAfter, startSignedIn } from "__tests__/support/phone"
import { reaction } from "mobx"

test("a battery event notifies only the observers of battery data", async () => {
    const { root, car } = await startSignedIn()
    const changedFields = []

    for (const field of ["batteryPct", "locked", "climateOn", "tyres", "lat"]) {
        reaction(
            () => car.stateStore.stateView[field],
            () => changedFields.push(field),
            { equals: () => false, signal: root.signal }
        )
    }
    car.stateStore.applyUpdate(createUpdate({ batteryPct: 65 }, getTimeAfter(1)))

    expect(changedFields).toEqual(["batteryPct"])
})

test("a later update does not change the states that a listener has received", async () => {
    const { car } = await startSignedIn()
    const changes = []
    car.stateStore.subscribe((change) => changes.push(change))

    car.stateStore.applyUpdate(createUpdate({ batteryPct: 65 }, getTimeAfter(1)))
    car.stateStore.applyUpdate(createUpdate({ batteryPct: 66 }, getTimeAfter(2)))

    expect(changes[0]).toMatchObject({ previousState: { batteryPct: 64 }, state: { batteryPct: 65 } })
})

test("a view that was taken before an update shows the update", async () => {
    const { car } = await startSignedIn()
    const { stateView } = car.stateStore

    car.stateStore.applyUpdate(createUpdate({ batteryPct: 65 }, getTimeAfter(1)))

    expect({ ...stateView }).toEqual({ ...car.stateStore.state, batteryPct: 65 })
})
