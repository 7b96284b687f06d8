import { getCapabilities } from "dev/car/capabilities"
import { CarDefinition } from "dev/car/definitions"
import { calculateChargeProgress } from "dev/car/physics"
import { CarReadings } from "models/carState"
import { canHeatSeat, QUICK_COOL_TEMP_C, QUICK_HEAT_TEMP_C, Seat, SEATS } from "models/climate"
import { CommandAction } from "models/command"

type Readings = Partial<CarReadings>

/** The car accepts any charge limit, not only those that Ursa offers. */
export type CarCommand = CommandAction | { type: "setChargeLimit"; params: { targetPct: number } }

/**
 * What the maker reports after delivering a command:
 * - `success`: the car acted. Only this confirms a command.
 * - `synced`: a setter's value reached the car, which may ignore it.
 * - `none`: nothing.
 */
export type Acknowledgement = "success" | "synced" | "none"

interface CommandEffect {
    changes: Readings
    acknowledgement: Acknowledgement
}

/** The central lock includes the boot. A car whose locks are already as requested sends neither a new reading nor a success. */
const getCentralLockEffect = (locked: boolean, readings: Readings): CommandEffect =>
    readings.locked === locked && readings.bootLocked === locked
        ? { changes: {}, acknowledgement: "none" }
        : { changes: { locked, bootLocked: locked }, acknowledgement: "success" }

/** A `requestedTempC` of null stops the climate. */
const getClimateEffect = (requestedTempC: number | null, heatedSeats: Seat[], definition: CarDefinition): CommandEffect => ({
    changes: {
        climateOn: requestedTempC !== null,
        requestedTempC,
        ...Object.fromEntries(
            SEATS.map((seat) => [`${seat}SeatHeated`, canHeatSeat(seat, getCapabilities(definition)) && heatedSeats.includes(seat)])
        )
    },
    acknowledgement: "success"
})

const getChargeLimitEffect = (targetPct: number, { chargeState, batteryPct, chargeKw }: Readings): CommandEffect => {
    const hasPower = (chargeState === "charging" || chargeState === "done") && batteryPct != null && chargeKw

    return { changes: { targetPct, ...(hasPower ? calculateChargeProgress(batteryPct, targetPct, chargeKw) : {}) }, acknowledgement: "synced" }
}

export const getCommandEffect = (command: CarCommand, readings: Readings, definition: CarDefinition): CommandEffect => {
    switch (command.type) {
        case "lock":
            return getCentralLockEffect(true, readings)
        case "unlock":
            return getCentralLockEffect(false, readings)
        case "boot":
            return { changes: { bootLocked: false }, acknowledgement: "success" }
        case "flash":
            return { changes: {}, acknowledgement: "success" }
        case "heat":
            return getClimateEffect(QUICK_HEAT_TEMP_C, command.params.heatedSeats, definition)
        case "cool":
            return getClimateEffect(QUICK_COOL_TEMP_C, [], definition)
        case "seatToggle":
            return getClimateEffect(command.params.tempC, command.params.heatedSeats, definition)
        case "stopClimate":
            return getClimateEffect(null, [], definition)
        case "setChargeLimit":
            return getChargeLimitEffect(command.params.targetPct, readings)
    }
}
