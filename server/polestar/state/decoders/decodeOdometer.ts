import { automatic_trip_km, manual_trip_km, Odometer, odometer_meters } from "server/polestar/generated/odometer_pb"
import { sanitizeNumber, readMeasurement } from "server/polestar/state/decoders/fields"
import { Readings } from "server/polestar/state/GroupReport"

const ODOMETER_RANGE_M = [1, 2_000_000_000] as const
const TRIP_RANGE_KM = [0, 2_000_000] as const

export const decodeOdometer = (odometer: Odometer): Readings => {
    const distanceM = sanitizeNumber(readMeasurement(odometer, odometer_meters), ...ODOMETER_RANGE_M)

    return {
        odometerKm: distanceM && distanceM / 1000,
        manualTripKm: sanitizeNumber(readMeasurement(odometer, manual_trip_km), ...TRIP_RANGE_KM, 1),
        automaticTripKm: sanitizeNumber(readMeasurement(odometer, automatic_trip_km), ...TRIP_RANGE_KM, 1)
    }
}
