import { stopProcess } from "__tests__/support/appProcess"
import { CHARGING } from "__tests__/support/carState"
import { advanceTime, setForeground, startSignedIn, syncReadings } from "__tests__/support/phone"
import { CAR_A } from "dev/fakes/cannedData"
import { MINUTE_MS } from "models/time"

const leaveChargingCar = async () => {
    const app = await startSignedIn()

    await syncReadings(app, CHARGING)
    await setForeground(app.phone, false)
    await advanceTime(20 * MINUTE_MS)

    return app
}

/** Calls `runTask` with a slow storage, and ends the process as soon as it resolves. */
const stopAfterTask = async ({ phone: { storage }, root }, runTask) => {
    for (const method of ["getItem", "setItem", "getAllKeys"]) {
        const callStorage = storage[method].bind(storage)

        storage[method] = async (...args) => {
            await new Promise((resolve) => setTimeout(resolve, 100))

            return root.signal.aborted ? new Promise(() => undefined) : callStorage(...args)
        }
    }

    await Promise.all([runTask().then(stopProcess), advanceTime(MINUTE_MS)])
}

const readStoredData = ({ phone }, key) => JSON.parse(phone.storage.items.get(`accounts/account-1/${key}`) ?? "{}").data

test("a background task ends only after the new state is stored", async () => {
    const app = await leaveChargingCar()
    app.api.reportReadings(CAR_A.vin, { batteryPct: 70, locked: true })

    await stopAfterTask(app, () => app.root.refreshInBackground())

    expect(readStoredData(app, `cars/${CAR_A.vin}/cache/state`).state.batteryPct).toBe(70)
})

test("a background task ends only after a finished charge is archived", async () => {
    const app = await leaveChargingCar()
    app.api.reportReadings(CAR_A.vin, { batteryPct: 80, chargeState: "done", locked: true })

    await stopAfterTask(app, () => app.root.refreshInBackground())

    expect(readStoredData(app, `cars/${CAR_A.vin}/charges/2027-01`)).toHaveLength(1)
})

test("flush resolves only after a pending write is stored", async () => {
    const app = await startSignedIn()

    await stopAfterTask(app, () => {
        app.car.profileStore.setNickname("Bear")

        return app.root.flush()
    })

    expect(readStoredData(app, `cars/${CAR_A.vin}/preferences`).nickname).toBe("Bear")
})
