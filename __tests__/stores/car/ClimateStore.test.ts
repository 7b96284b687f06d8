import { advanceTime, restartSignedIn, startSignedIn, syncReadings } from "__tests__/support/phone"
import { CAR_B } from "dev/fakes/cannedData"

const RUNNING = { climateOn: true, requestedTempC: 21, rearLeftSeatHeated: true }

test("while the climate is off, a toggle sends nothing and is saved for the next Quick Heat", async () => {
    const { phone, api, car } = await startSignedIn()

    await car.climateStore.setSeatHeated("frontRight", true)
    await advanceTime()

    expect((await restartSignedIn(phone)).car.climateStore.quickHeatAction).toEqual({ type: "heat", params: { heatedSeats: ["frontRight"] } })
    expect(api.getCalls("sendCommand")).toEqual([])
})

test("saved seats belong to one car", async () => {
    const { account, car } = await startSignedIn()
    await car.climateStore.setSeatHeated("frontRight", true)

    account.carListStore.selectCar(CAR_B.vin)
    await advanceTime()

    expect(account.carListStore.selectedCar.climateStore.heatedSeats).toEqual([])
})

test.each([
    ["frontRight", true, ["frontRight", "rearLeft"]],
    ["rearLeft", false, []]
] as const)("during a run, setting %s to %s sends %j at the running temperature", async (seat, isHeated, heatedSeats) => {
    const app = await startSignedIn()
    await syncReadings(app, RUNNING)

    await app.car.climateStore.setSeatHeated(seat, isHeated)

    expect(app.api.getCalls("sendCommand")).toMatchObject([{ request: { type: "seatToggle", params: { heatedSeats, tempC: 21 } } }])
})

test("during a run, a seat changes with the car's state and not before", async () => {
    const app = await startSignedIn()
    await syncReadings(app, RUNNING)

    await app.car.climateStore.setSeatHeated("rearLeft", false)
    expect(app.car.climateStore.heatedSeats).toEqual(["rearLeft"])

    await advanceTime(5000)
    expect(app.car.climateStore.heatedSeats).toEqual([])
})
