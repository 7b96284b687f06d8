import { CarReadings, CarStateUpdate, READING_SCHEMAS_BY_GROUP, STATE_GROUPS, StateGroup } from "models/carState"
import { QUICK_COOL_TEMP_C, QUICK_HEAT_TEMP_C, Seat, SEATS } from "models/climate"
import { CommandRequest } from "models/command"
import { selectUpdatedAt } from "models/mergeCarState"
import { EpochMs, toIsoTime } from "models/time"

const getClimateReadings = (requestedTempC: number | null, heatedSeats: Seat[]): Partial<CarReadings> => ({
    climateOn: requestedTempC !== null,
    requestedTempC,
    ...Object.fromEntries(SEATS.map((seat) => [`${seat}SeatHeated`, heatedSeats.includes(seat)]))
})

/** Returns the readings that a car reports after it has run `request`. */
export const getCommandEffect = (request: CommandRequest): Partial<CarReadings> => {
    switch (request.type) {
        case "lock":
            return { locked: true, bootLocked: true }
        case "unlock":
            return { locked: false }
        case "boot":
            return { bootLocked: false }
        case "flash":
            return {}
        case "heat":
            return getClimateReadings(QUICK_HEAT_TEMP_C, request.params.heatedSeats)
        case "cool":
            return getClimateReadings(QUICK_COOL_TEMP_C, [])
        case "seatToggle":
            return getClimateReadings(request.params.tempC, request.params.heatedSeats)
        case "stopClimate":
            return getClimateReadings(null, [])
        case "setChargeLimit":
            return request.params
    }
}

/** One car's readings, and the time at which it reported each group. */
export class FakeCar {
    private readonly readings: Partial<CarReadings> = {}
    private readonly reportedAtByGroup: CarStateUpdate["reportedAtByGroup"] = {}

    constructor(private readonly vin: string) {}

    /** Returns the groups that `readings` belong to. */
    reportReadings(readings: Partial<CarReadings>, reportedAt: EpochMs): StateGroup[] {
        const groups = STATE_GROUPS.filter((group) => Object.keys(readings).some((field) => field in READING_SCHEMAS_BY_GROUP[group]))

        Object.assign(this.readings, readings)
        groups.forEach((group) => (this.reportedAtByGroup[group] = toIsoTime(reportedAt)))

        return groups
    }

    createUpdate(groups: StateGroup[], source: CarStateUpdate["source"]): CarStateUpdate {
        const reportedGroups = groups.filter((group) => group in this.reportedAtByGroup)
        const reportedAtByGroup = Object.fromEntries(reportedGroups.map((group) => [group, this.reportedAtByGroup[group]]))
        const readings = Object.entries(this.readings).filter(([field]) => groups.some((group) => field in READING_SCHEMAS_BY_GROUP[group]))
        const updatedAt = selectUpdatedAt(reportedAtByGroup) ?? toIsoTime(Date.now())

        return { ...Object.fromEntries(readings), vin: this.vin, updatedAt, source, reportedAtByGroup }
    }
}
