import { advanceTime, createPhone, restartSignedIn, startSignedIn, syncReadings } from "__tests__/support/phone"
import { POLESTAR_2_CAPABILITIES } from "dev/car/capabilities"
import { CAR_A, CAR_B } from "dev/fakes/cannedData"
import { NO_HEATING } from "models/climateChoice"
import { HOUR_MS } from "models/time"

const startPreset = async ({ actionStore, climateStore }, preset) => {
    await actionStore.requestAction(climateStore.createStartAction(preset))
    await advanceTime(6000)
}

test.each([
    ["heat", 26],
    ["cool", 18]
] as const)("the %s preset starts at %d °C", async (preset, tempC) => {
    const { car } = await startSignedIn()

    expect(car.climateStore.createStartAction(preset)).toEqual({ type: preset, params: { tempC, ...NO_HEATING } })
})

test("a choice made while the climate is off sends nothing", async () => {
    const { api, car } = await startSignedIn()

    car.climateStore.setSeatLevel("frontRight", 2)
    await advanceTime(5000)

    expect(api.getCalls("sendCommand")).toEqual([])
})

test("the choice survives a restart", async () => {
    const { phone, car } = await startSignedIn()

    car.climateStore.setTemperature("heat", 21.5)
    car.climateStore.setSeatLevel("frontRight", 2)
    car.climateStore.setSteeringWheelHeated(true)
    await advanceTime()

    expect((await restartSignedIn(phone)).car.climateStore.quickHeatAction.params).toMatchObject({
        tempC: 21.5,
        seatLevels: { frontRight: 2 },
        isSteeringWheelHeated: true
    })
})

test("the choice belongs to one car", async () => {
    const { account, car } = await startSignedIn()
    car.climateStore.setTemperature("heat", 21)

    account.carListStore.selectCar(CAR_B.vin)
    await advanceTime()

    expect(account.carListStore.selectedCar.climateStore.getPresetSettings("heat").tempC).toBe(26)
})

test("Quick Cool heats no seat and keeps the saved level on screen", async () => {
    const { car } = await startSignedIn()
    car.climateStore.setSeatLevel("frontRight", 2)

    await startPreset(car, "cool")

    expect(car.stateStore.state).toMatchObject({ climateOn: true, frontRightSeatLevel: 0 })
    expect(car.climateStore.getSeatControl("frontRight")).toEqual({ value: 2, status: "saved" })
})

test("Quick Heat after Quick Cool heats the saved seats", async () => {
    const { car } = await startSignedIn()
    car.climateStore.setSeatLevel("frontRight", 2)
    await startPreset(car, "cool")

    await startPreset(car, "heat")

    expect(car.climateStore.getSeatControl("frontRight")).toEqual({ value: 2, status: "active" })
})

test("Quick Cool stays the running preset when a cold car heats towards its temperature", async () => {
    const app = await startSignedIn()
    await syncReadings(app, { cabinTempC: 5 })

    await startPreset(app.car, "cool")

    expect(app.car.climateStore.runningPreset).toBe("cool")
})

test("a run that began elsewhere counts as the preset of the car's mode", async () => {
    const app = await startSignedIn()

    await syncReadings(app, { climateOn: true, requestedTempC: 21, climateMode: "cooling" })

    expect(app.car.climateStore.runningPreset).toBe("cool")
})

test("a car that chooses its own settings gets a plain start", async () => {
    const phone = createPhone()
    phone.api.cars = [{ ...CAR_A, capabilities: { ...CAR_A.capabilities, ...POLESTAR_2_CAPABILITIES } }]
    const { car } = await startSignedIn(phone)

    car.climateStore.setSeatLevel("frontRight", 3)

    expect(car.climateStore.quickHeatAction.params).toEqual({ tempC: 22, ...NO_HEATING })
})

test("a hot cabin suggests cooling only while its reading is current", async () => {
    const app = await startSignedIn()

    await syncReadings(app, { cabinTempC: 35 })
    expect(app.car.climateStore.suggestedPreset).toBe("cool")

    await advanceTime(HOUR_MS)
    expect(app.car.climateStore.suggestedPreset).toBe("heat")
})
