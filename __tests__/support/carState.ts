import { START_TIME } from "__tests__/support/phone"
import { SimulatedCar } from "dev/car/SimulatedCar"
import { CAR_A, NORMAL_TYRES } from "dev/fakes/cannedData"
import { createStateUpdate } from "dev/fakes/createStateUpdate"
import { CarReadings, CarState } from "models/carState"
import { mergeCarState } from "models/mergeCarState"
import { Tyre, Wheel } from "models/tyres"

export const CHARGING: Partial<CarReadings> = { chargeState: "charging", chargeAmps: 16, chargeKw: 11, minutesToTarget: 40 }

/** Returns a sync of car A that carries only `readings`. */
export const createUpdate = (readings: Partial<CarReadings>, reportedAt = START_TIME) => {
    const car = new SimulatedCar({ vin: CAR_A.vin, modelName: CAR_A.modelName }, () => reportedAt)

    return createStateUpdate(car, car.reportReadings(readings, reportedAt), "sync")
}

export const createState = (readings: Partial<CarReadings>, reportedAt = START_TIME, storedState?: CarState) =>
    mergeCarState(storedState, createUpdate(readings, reportedAt))

export const createTyres = (wheel: Wheel, warning: Tyre["warning"]) => ({ ...NORMAL_TYRES, [wheel]: { kpa: 190, warning } })
