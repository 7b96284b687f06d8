import { create, setExtension } from "@bufbuild/protobuf"
import { timestampFromMs } from "@bufbuild/protobuf/wkt"
import { CarReport } from "dev/car/SimulatedCar"
import { Availability, AvailabilitySchema, UsageMode } from "server/polestar/generated/availability_pb"
import { Battery, BatterySchema, ChargingStatusV2, ConnectionStatus } from "server/polestar/generated/battery_pb"
import { cabin_celsius, Climate, ClimateSchema, RunningStatus } from "server/polestar/generated/climate_pb"
import { HeatingLevel } from "server/polestar/generated/common_pb"
import { Exterior, ExteriorSchema, LockStatus, OpeningStatus } from "server/polestar/generated/exterior_pb"
import * as health from "server/polestar/generated/health_pb"
import { Position, PositionSchema } from "server/polestar/generated/location_pb"
import { Odometer, odometer_meters, OdometerSchema } from "server/polestar/generated/odometer_pb"
import { TargetSoc, TargetSocSchema } from "server/polestar/generated/target_soc_pb"

const STATUSES_BY_CHARGE_STATE = {
    disconnected: { connectionStatus: ConnectionStatus.DISCONNECTED, chargingStatusV2: ChargingStatusV2.IDLE },
    connected: { connectionStatus: ConnectionStatus.CONNECTED, chargingStatusV2: ChargingStatusV2.IDLE },
    charging: { connectionStatus: ConnectionStatus.CONNECTED, chargingStatusV2: ChargingStatusV2.CHARGING },
    done: { connectionStatus: ConnectionStatus.CONNECTED, chargingStatusV2: ChargingStatusV2.DONE },
    fault: { connectionStatus: ConnectionStatus.CONNECTED, chargingStatusV2: ChargingStatusV2.ERROR }
}

const TYRE_WARNINGS = {
    none: health.TyreWarning.NONE,
    low: health.TyreWarning.LOW,
    veryLow: health.TyreWarning.VERY_LOW,
    high: health.TyreWarning.HIGH,
    unknown: undefined
}

const TYRE_FIELDS = [
    ["fl", "frontLeftWarning", health.front_left_kpa],
    ["fr", "frontRightWarning", health.front_right_kpa],
    ["rl", "rearLeftWarning", health.rear_left_kpa],
    ["rr", "rearRightWarning", health.rear_right_kpa]
] as const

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
const encodeSeat = createBooleanEncoder(HeatingLevel.HIGH, HeatingLevel.OFF)
const encodeRunningStatus = createBooleanEncoder(RunningStatus.ON, RunningStatus.OFF)
const encodeServiceWarning = createBooleanEncoder(health.ServiceWarning.REQUIRED, health.ServiceWarning.NONE)
const encodeUsageMode = createBooleanEncoder(UsageMode.DRIVING, UsageMode.INACTIVE)

/** Like the maker's, the battery message omits zeros and keeps the figures of the last charge. */
export const encodeBattery = ({ readings, reportedAt }: CarReport): Battery =>
    create(BatterySchema, {
        timestamp: timestampFromMs(reportedAt),
        levelPercent: readings.batteryPct || undefined,
        rangeKm: Math.round(readings.rangeKm ?? 0) || undefined,
        minutesToFull: readings.minutesToTarget || undefined,
        powerWatts: Math.round((readings.chargeKw ?? 0) * 1000) || undefined,
        currentAmps: Math.round(readings.chargeAmps ?? 0) || undefined,
        ...(readings.chargeState && STATUSES_BY_CHARGE_STATE[readings.chargeState]),
        ...(readings.chargeState === "connected" && readings.isChargeScheduled && { chargingStatusV2: ChargingStatusV2.SCHEDULED })
    })

export const encodeChargeLimit = ({ readings }: CarReport): TargetSoc => create(TargetSocSchema, { level: readings.targetPct ?? undefined })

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
    const message = create(ClimateSchema, {
        timestamp: timestampFromMs(reportedAt),
        runningStatus: encodeRunningStatus(readings.climateOn),
        requestedCelsius: readings.requestedTempC ?? undefined,
        frontLeftSeat: encodeSeat(readings.frontLeftSeatHeated),
        frontRightSeat: encodeSeat(readings.frontRightSeatHeated),
        rearLeftSeat: encodeSeat(readings.rearLeftSeatHeated),
        rearRightSeat: encodeSeat(readings.rearRightSeatHeated)
    })

    if (readings.cabinTempC != null) {
        setExtension(message, cabin_celsius, readings.cabinTempC)
    }

    return message
}

export const encodeHealth = ({ readings, reportedAt }: CarReport): health.Health => {
    const message = create(health.HealthSchema, {
        timestamp: timestampFromMs(reportedAt),
        serviceWarning: encodeServiceWarning(readings.isServiceDue)
    })

    for (const [wheel, warningField, pressureField] of TYRE_FIELDS) {
        const tyre = readings.tyres?.[wheel]
        const warning = tyre && TYRE_WARNINGS[tyre.warning]

        if (warning) {
            message[warningField] = warning
        }

        if (tyre?.kpa) {
            setExtension(message, pressureField, tyre.kpa)
        }
    }

    return message
}

export const encodeOdometer = ({ readings, reportedAt }: CarReport): Odometer => {
    const message = create(OdometerSchema, { timestamp: timestampFromMs(reportedAt) })

    if (readings.odometerKm) {
        setExtension(message, odometer_meters, Math.round(readings.odometerKm * 1000))
    }

    return message
}

export const encodePosition = ({ readings, reportedAt }: CarReport): Position =>
    create(PositionSchema, { timestamp: timestampFromMs(reportedAt), latitude: readings.lat ?? 0, longitude: readings.lon ?? 0 })

export const encodeAvailability = ({ readings, reportedAt }: CarReport): Availability =>
    create(AvailabilitySchema, { timestamp: timestampFromMs(reportedAt), usageMode: encodeUsageMode(readings.isDriving) })
