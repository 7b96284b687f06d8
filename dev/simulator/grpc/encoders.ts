import { create, setExtension } from "@bufbuild/protobuf"
import { timestampFromMs } from "@bufbuild/protobuf/wkt"
import { CarReport } from "dev/car/SimulatedCar"
import { findEnumValue, setMeasurement } from "dev/simulator/grpc/encodeFields"
import { Seat } from "models/climate"
import { MINUTE_MS } from "models/time"
import { Availability, AvailabilitySchema, UsageMode } from "server/polestar/generated/availability_pb"
import {
    automatic_kwh_per_100_km,
    Battery,
    BatterySchema,
    ChargingStatusV2,
    ChargingType,
    ConnectionStatus,
    manual_kwh_per_100_km
} from "server/polestar/generated/battery_pb"
import { cabin_celsius, Climate, ClimateSchema, ending_at, RunningStatus, Ventilation } from "server/polestar/generated/climate_pb"
import { HeatingLevel } from "server/polestar/generated/common_pb"
import { Exterior, ExteriorSchema, LockStatus, OpeningStatus } from "server/polestar/generated/exterior_pb"
import { Position, PositionSchema } from "server/polestar/generated/location_pb"
import { automatic_trip_km, manual_trip_km, Odometer, odometer_meters, OdometerSchema } from "server/polestar/generated/odometer_pb"
import { SEAT_LEVEL_BY_HEATING_LEVEL } from "server/polestar/state/decoders/decodeClimate"

const STATUSES_BY_CHARGE_STATE = {
    disconnected: { connectionStatus: ConnectionStatus.DISCONNECTED, chargingStatusV2: ChargingStatusV2.IDLE },
    connected: { connectionStatus: ConnectionStatus.CONNECTED, chargingStatusV2: ChargingStatusV2.IDLE },
    charging: { connectionStatus: ConnectionStatus.CONNECTED, chargingStatusV2: ChargingStatusV2.CHARGING },
    done: { connectionStatus: ConnectionStatus.CONNECTED, chargingStatusV2: ChargingStatusV2.DONE },
    fault: { connectionStatus: ConnectionStatus.CONNECTED, chargingStatusV2: ChargingStatusV2.ERROR }
}

const CHARGING_TYPES = { ac: ChargingType.AC, dc: ChargingType.DC, wireless: ChargingType.WIRELESS }
const VENTILATION_BY_MODE = { heating: Ventilation.HEATING, cooling: Ventilation.COOLING, ventilating: Ventilation.NEUTRAL }

const createBooleanEncoder =
    <Value extends number>(trueValue: Value, falseValue: Value) =>
    (reading: boolean | null | undefined): Value | undefined => {
        if (reading == null) {
            return undefined
        }

        return reading ? trueValue : falseValue
    }

const encodeLock = createBooleanEncoder(LockStatus.LOCKED, LockStatus.UNLOCKED)
const encodeOpening = createBooleanEncoder(OpeningStatus.OPEN, OpeningStatus.CLOSED)
const encodeHeating = createBooleanEncoder(HeatingLevel.HIGH, HeatingLevel.OFF)
const encodeRunningStatus = createBooleanEncoder(RunningStatus.ON, RunningStatus.OFF)
const encodeUsageMode = createBooleanEncoder(UsageMode.DRIVING, UsageMode.INACTIVE)

/** Like the maker's, the battery message omits zeros and keeps the figures of the last charge. */
export const encodeBattery = ({ readings, reportedAt }: CarReport): Battery => {
    const scheduledStatus = readings.isScheduleTooShort ? ChargingStatusV2.SCHEDULE_CANNOT_COMPLETE : ChargingStatusV2.SCHEDULED
    const message = create(BatterySchema, {
        timestamp: timestampFromMs(reportedAt),
        levelPercent: readings.batteryPct || undefined,
        rangeKm: Math.round(readings.rangeKm ?? 0) || undefined,
        minutesToFull: readings.minutesToTarget || undefined,
        powerWatts: Math.round((readings.chargeKw ?? 0) * 1000) || undefined,
        currentAmps: Math.round(readings.chargeAmps ?? 0) || undefined,
        chargingType: readings.chargingType ? CHARGING_TYPES[readings.chargingType] : undefined,
        ...(readings.chargeState && STATUSES_BY_CHARGE_STATE[readings.chargeState]),
        ...(readings.chargeState === "connected" && readings.isChargeScheduled && { chargingStatusV2: scheduledStatus })
    })

    setMeasurement(message, manual_kwh_per_100_km, readings.manualTripKwhPer100Km)
    setMeasurement(message, automatic_kwh_per_100_km, readings.automaticTripKwhPer100Km)

    return message
}

export const encodeExterior = ({ readings, reportedAt }: CarReport): Exterior =>
    create(ExteriorSchema, {
        timestamp: timestampFromMs(reportedAt),
        centralLock: encodeLock(readings.locked),
        tailgateLock: encodeLock(readings.bootLocked),
        tailgate: encodeOpening(readings.bootOpen),
        hood: encodeOpening(readings.bonnetOpen),
        frontLeftDoor: encodeOpening(readings.frontLeftDoorOpen),
        frontRightDoor: encodeOpening(readings.frontRightDoorOpen),
        rearLeftDoor: encodeOpening(readings.rearLeftDoorOpen),
        rearRightDoor: encodeOpening(readings.rearRightDoorOpen),
        frontLeftWindow: encodeOpening(readings.frontLeftWindowOpen),
        frontRightWindow: encodeOpening(readings.frontRightWindowOpen),
        rearLeftWindow: encodeOpening(readings.rearLeftWindowOpen),
        rearRightWindow: encodeOpening(readings.rearRightWindowOpen)
    })

export const encodeClimate = ({ readings, reportedAt }: CarReport): Climate => {
    // A heated seat without a level is on high.
    const encodeSeat = (seat: Seat): HeatingLevel | undefined =>
        findEnumValue(SEAT_LEVEL_BY_HEATING_LEVEL, readings[`${seat}SeatLevel`] || null) ?? encodeHeating(readings[`${seat}SeatHeated`])
    const message = create(ClimateSchema, {
        timestamp: timestampFromMs(reportedAt),
        runningStatus: encodeRunningStatus(readings.climateOn),
        ventilation: readings.climateMode ? VENTILATION_BY_MODE[readings.climateMode] : undefined,
        requestedCelsius: readings.requestedTempC ?? undefined,
        frontLeftSeat: encodeSeat("frontLeft"),
        frontRightSeat: encodeSeat("frontRight"),
        rearLeftSeat: encodeSeat("rearLeft"),
        rearRightSeat: encodeSeat("rearRight"),
        steeringWheel: encodeHeating(readings.steeringWheelHeated)
    })

    setMeasurement(message, cabin_celsius, readings.cabinTempC)

    if (readings.climateMinutesLeft != null) {
        setExtension(message, ending_at, timestampFromMs(Math.round(reportedAt + readings.climateMinutesLeft * MINUTE_MS)))
    }

    return message
}

export const encodeOdometer = ({ readings, reportedAt }: CarReport): Odometer => {
    const message = create(OdometerSchema, { timestamp: timestampFromMs(reportedAt) })

    setMeasurement(message, odometer_meters, readings.odometerKm ? Math.round(readings.odometerKm * 1000) : null)
    setMeasurement(message, manual_trip_km, readings.manualTripKm)
    setMeasurement(message, automatic_trip_km, readings.automaticTripKm)

    return message
}

export const encodePosition = ({ readings, reportedAt }: CarReport): Position =>
    create(PositionSchema, { timestamp: timestampFromMs(reportedAt), latitude: readings.lat ?? 0, longitude: readings.lon ?? 0 })

export const encodeAvailability = ({ readings, reportedAt }: CarReport): Availability =>
    create(AvailabilitySchema, { timestamp: timestampFromMs(reportedAt), usageMode: encodeUsageMode(readings.isDriving) })
