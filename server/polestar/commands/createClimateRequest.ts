import { MessageInitShape } from "@bufbuild/protobuf"
import { Capabilities } from "models/car"
import { canHeatSeat, ClimateSettings, DEFAULT_TEMP_C, Seat, SeatLevel } from "models/climate"
import { HeatingLevel } from "server/polestar/generated/common_pb"
import { ClimatizationStartRequestSchema } from "server/polestar/generated/invocation_pb"

const HEATING_LEVEL_BY_SEAT_LEVEL: Record<SeatLevel, HeatingLevel> = {
    0: HeatingLevel.OFF,
    1: HeatingLevel.LOW,
    2: HeatingLevel.MEDIUM,
    3: HeatingLevel.HIGH
}

/** Leaves out what the car cannot take. For a car without any choice, that gives the one request known to work: 22 °C and no levels. */
export const createClimateRequest = (
    vin: string,
    { tempC, seatLevels, isSteeringWheelHeated }: ClimateSettings,
    capabilities: Capabilities
): MessageInitShape<typeof ClimatizationStartRequestSchema> => {
    const getLevel = (seat: Seat): HeatingLevel | undefined =>
        canHeatSeat(seat, capabilities) ? HEATING_LEVEL_BY_SEAT_LEVEL[seatLevels[seat]] : undefined
    const steeringWheel = isSteeringWheelHeated ? HeatingLevel.HIGH : HeatingLevel.OFF

    return {
        request: { vin },
        start: true,
        temperatureCelsius: capabilities.canSetTemperature === false ? DEFAULT_TEMP_C : tempC,
        frontLeftSeat: getLevel("frontLeft"),
        frontRightSeat: getLevel("frontRight"),
        rearLeftSeat: getLevel("rearLeft"),
        rearRightSeat: getLevel("rearRight"),
        steeringWheel: capabilities.canHeatSteeringWheel === false ? undefined : steeringWheel
    }
}
