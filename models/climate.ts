import { Capabilities, Car } from "models/car"
import { CarReadings, seatLevelSchema } from "models/carState"
import { z } from "zod"

export const MIN_TEMP_C = 15
export const MAX_TEMP_C = 32
export const QUICK_HEAT_TEMP_C = 26
export const QUICK_COOL_TEMP_C = 18

export const SEATS = ["frontLeft", "frontRight", "rearLeft", "rearRight"] as const
export type Seat = (typeof SEATS)[number]

export type SeatLevel = z.infer<typeof seatLevelSchema>

/** The seats to heat; every other seat is switched off. */
export const heatedSeatsSchema = z.array(z.enum(SEATS)).max(SEATS.length)

type SeatRole = Seat | "driver" | "passenger"

/** Without a reported steering side, a front seat is named by its position. */
export const getSeatRole = (seat: Seat, steeringSide: Car["steeringSide"]): SeatRole => {
    if (steeringSide === null || !isFrontSeat(seat)) {
        return seat
    }

    const driverSeat = steeringSide === "left" ? "frontLeft" : "frontRight"

    return seat === driverSeat ? "driver" : "passenger"
}

export const getHeatedSeats = (readings: Partial<CarReadings>): Seat[] => SEATS.filter((seat) => readings[`${seat}SeatHeated`])

export const canHeatSeat = (seat: Seat, capabilities: Capabilities): boolean =>
    (isFrontSeat(seat) ? capabilities.canHeatFrontSeats : capabilities.canHeatRearSeats) !== false

const isFrontSeat = (seat: Seat): boolean => seat === "frontLeft" || seat === "frontRight"
