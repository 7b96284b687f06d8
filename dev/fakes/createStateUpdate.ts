import { SimulatedCar } from "dev/car/SimulatedCar"
import { CarReadings, CarStateUpdate, StateGroup } from "models/carState"
import { selectUpdatedAt } from "models/mergeCarState"
import { toIsoTime } from "models/time"

/** Returns the server's message for those of `groups` that `car` has reported. */
export const createStateUpdate = (car: SimulatedCar, groups: StateGroup[], source: CarStateUpdate["source"]): CarStateUpdate => {
    const readings: Partial<CarReadings> = {}
    const reportedAtByGroup: CarStateUpdate["reportedAtByGroup"] = {}

    for (const group of groups) {
        const report = car.getReport(group)

        if (report) {
            Object.assign(readings, report.readings)
            reportedAtByGroup[group] = toIsoTime(report.reportedAt)
        }
    }

    const updatedAt = selectUpdatedAt(reportedAtByGroup) ?? toIsoTime(Date.now())

    return { ...readings, vin: car.definition.vin, updatedAt, source, reportedAtByGroup }
}
