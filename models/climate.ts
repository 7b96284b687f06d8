import { Capabilities, Car } from "models/car"
import { CarReadings, seatLevelSchema } from "models/carState"
import { z } from "zod"

export const MIN_TEMP_C = 15
export const MAX_TEMP_C = 32
export const QUICK_HEAT_TEMP_C = 26
export const QUICK_COOL_TEMP_C = 18

/** What a car runs at when it chooses the temperature itself. */
export const DEFAULT_TEMP_C = 22
export const TEMP_STEP_C = 0.5

export const SEATS = ["frontLeft", "frontRight", "rearLeft", "rearRight"] as const
export type Seat = (typeof SEATS)[number]

export type SeatLevel = z.infer<typeof seatLevelSchema>

/** The seats to heat; every other seat is switched off. */
export const heatedSeatsSchema = z.array(z.enum(SEATS)).max(SEATS.length)

export type SeatLevels = Record<Seat, SeatLevel>

const HIGHEST_SEAT_LEVEL = 3

/** A seat of `heatedSeats` is on high, unless `seatLevels` names it. Whatever is not named is switched off. */
export const climateParamsSchema = z
    .strictObject({
        tempC: z.number().min(MIN_TEMP_C).max(MAX_TEMP_C),
        heatedSeats: heatedSeatsSchema,
        seatLevels: z.partialRecord(z.enum(SEATS), seatLevelSchema),
        isSteeringWheelHeated: z.boolean()
    })
    .partial()
export type ClimateParams = z.infer<typeof climateParamsSchema>

const DEFAULT_TEMP_C_BY_TYPE = { heat: QUICK_HEAT_TEMP_C, cool: QUICK_COOL_TEMP_C, seatToggle: DEFAULT_TEMP_C }

export interface ClimateAction {
    type: keyof typeof DEFAULT_TEMP_C_BY_TYPE
    params?: ClimateParams
}

/** Every value of a climate start. A start during a run replaces all of them, and restarts the run. */
export interface ClimateSettings {
    tempC: number
    seatLevels: SeatLevels
    isSteeringWheelHeated: boolean
}

export const createSeatLevels = (getLevel: (seat: Seat) => SeatLevel): SeatLevels => ({
    frontLeft: getLevel("frontLeft"),
    frontRight: getLevel("frontRight"),
    rearLeft: getLevel("rearLeft"),
    rearRight: getLevel("rearRight")
})

export const getClimateSettings = ({ type, params = {} }: ClimateAction): ClimateSettings => ({
    tempC: Math.round((params.tempC ?? DEFAULT_TEMP_C_BY_TYPE[type]) / TEMP_STEP_C) * TEMP_STEP_C,
    seatLevels: createSeatLevels((seat) => params.seatLevels?.[seat] ?? (params.heatedSeats?.includes(seat) ? HIGHEST_SEAT_LEVEL : 0)),
    isSteeringWheelHeated: params.isSteeringWheelHeated ?? false
})

/** A heated seat without a level counts as high, and a seat without any reading as off. */
export const getSeatLevels = (readings: Partial<CarReadings>): SeatLevels =>
    createSeatLevels((seat) => readings[`${seat}SeatLevel`] || (readings[`${seat}SeatHeated`] ? HIGHEST_SEAT_LEVEL : 0))

type SeatRole = Seat | "driver" | "passenger"

/** Without a reported steering side, a front seat is named by its position. */
export const getSeatRole = (seat: Seat, steeringSide: Car["steeringSide"]): SeatRole => {
    if (steeringSide === null || !isFrontSeat(seat)) {
        return seat
    }

    const driverSeat = steeringSide === "left" ? "frontLeft" : "frontRight"

    return seat === driverSeat ? "driver" : "passenger"
}

export const canHeatSeat = (seat: Seat, capabilities: Capabilities): boolean =>
    (isFrontSeat(seat) ? capabilities.canHeatFrontSeats : capabilities.canHeatRearSeats) !== false

const isFrontSeat = (seat: Seat): boolean => seat === "frontLeft" || seat === "frontRight"
