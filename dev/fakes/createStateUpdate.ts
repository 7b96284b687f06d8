import { SimulatedCar } from "dev/car/SimulatedCar"
import { CarReadings, CarStateUpdate, StateGroup } from "models/carState"
import { buildReportTimes, GroupTimestamp } from "models/reportTimes"

/** Returns the server's message for those of `groups` that `car` has reported. */
export const createStateUpdate = (car: SimulatedCar, groups: StateGroup[], source: CarStateUpdate["source"]): CarStateUpdate => {
    const readings: Partial<CarReadings> = {}
    const timestamps: GroupTimestamp[] = []

    for (const group of groups) {
        const report = car.getReport(group)

        if (report) {
            Object.assign(readings, report.readings)
            timestamps.push({ group, carTime: report.reportedAt })
        }
    }

    return { ...readings, ...buildReportTimes(timestamps, car.getTime()), vin: car.definition.vin, source }
}
