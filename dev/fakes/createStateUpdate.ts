import { SimulatedCar } from "dev/car/SimulatedCar"
import { CarReadings, CarStateUpdate, isOnRequestGroup, StateGroup } from "models/carState"
import { buildReportTimes, GroupTimestamp } from "models/reportTimes"

/** Returns the server's message for those of `groups` that `car` has reported. */
export const createStateUpdate = (car: SimulatedCar, groups: StateGroup[], source: CarStateUpdate["source"]): CarStateUpdate => {
    const readings: Partial<CarReadings> = {}
    const timestamps: GroupTimestamp[] = []

    for (const group of groups) {
        const report = car.getReport(group)

        if (report) {
            Object.assign(readings, report.readings)
            // The maker's cloud holds the groups on request, so they have no timestamp of the car.
            timestamps.push({ group, carTime: isOnRequestGroup(group) ? null : report.reportedAt })
        }
    }

    // The server rounds the level, and a stored state with a fractional one fails its schema.
    if (readings.batteryPct) {
        readings.batteryPct = Math.round(readings.batteryPct)
    }

    return { ...readings, ...buildReportTimes(timestamps, car.getTime()), vin: car.definition.vin, source }
}
