import { isFieldSet } from "@bufbuild/protobuf"
import { CarReadings, ChargeState } from "models/carState"
import {
    automatic_kwh_per_100_km,
    Battery,
    BatterySchema,
    ChargingStatus,
    ChargingStatusV2,
    ChargingType,
    ConnectionStatus,
    manual_kwh_per_100_km
} from "server/polestar/generated/battery_pb"
import { sanitizeNumber, EnumMapping, readMeasurement } from "server/polestar/state/decoders/fields"
import { Readings } from "server/polestar/state/GroupReport"

const MAX_RANGE_KM = 2000
const MAX_CURRENT_AMPS = 2000
const MAX_POWER_WATTS = 1_000_000
const MAX_CHARGE_MINUTES = 7 * 24 * 60
const CONSUMPTION_RANGE_KWH_PER_100_KM = [0.1, 200] as const

const CHARGING_TYPES: EnumMapping<CarReadings["chargingType"]> = {
    [ChargingType.AC]: "ac",
    [ChargingType.DC]: "dc",
    [ChargingType.WIRELESS]: "wireless"
}

const UNKNOWN_CHARGE: Readings = {
    chargeState: null,
    isChargeScheduled: null,
    isScheduleTooShort: null,
    chargingType: null,
    chargeAmps: null,
    chargeKw: null,
    minutesToTarget: null
}

type Activity = ChargeState | "idle" | "scheduled"

const ACTIVITY_BY_STATUS_V2: EnumMapping<Activity> = {
    [ChargingStatusV2.CHARGING]: "charging",
    [ChargingStatusV2.CHARGING_EN_ROUTE]: "charging",
    [ChargingStatusV2.CHARGING_TO_MINIMUM]: "charging",
    [ChargingStatusV2.SMART_CHARGING]: "charging",
    [ChargingStatusV2.SMART_CHARGING_WILL_NOT_FINISH]: "charging",
    [ChargingStatusV2.LEVEL_SUFFICIENT]: "done",
    [ChargingStatusV2.DONE]: "done",
    [ChargingStatusV2.IDLE]: "idle",
    [ChargingStatusV2.SCHEDULED]: "scheduled",
    [ChargingStatusV2.SCHEDULE_CANNOT_COMPLETE]: "scheduled",
    [ChargingStatusV2.SCHEDULE_WILL_COMPLETE]: "scheduled",
    [ChargingStatusV2.SMART_CHARGING_PAUSED]: "connected",
    [ChargingStatusV2.DISCHARGING]: "connected",
    [ChargingStatusV2.DISCHARGING_TO_HOME]: "connected",
    [ChargingStatusV2.DISCHARGING_TO_LOAD]: "connected",
    [ChargingStatusV2.ERROR]: "fault"
}

const ACTIVITY_BY_STATUS: EnumMapping<Activity> = {
    [ChargingStatus.CHARGING]: "charging",
    [ChargingStatus.SMART_CHARGING]: "charging",
    [ChargingStatus.DONE]: "done",
    [ChargingStatus.IDLE]: "idle",
    [ChargingStatus.SCHEDULED]: "scheduled",
    [ChargingStatus.SMART_CHARGING_PAUSED]: "connected",
    [ChargingStatus.DISCHARGING]: "connected",
    [ChargingStatus.ERROR]: "fault"
}

/** The connection status takes precedence, because the charging status can lag an unplug. */
const decodeActivity = ({ connectionStatus, chargingStatus, chargingStatusV2, powerWatts }: Battery): Exclude<Activity, "idle"> | null => {
    if (connectionStatus === ConnectionStatus.DISCONNECTED) {
        return "disconnected"
    }

    if (connectionStatus === ConnectionStatus.FAULT) {
        return "fault"
    }

    if (chargingStatusV2 === ChargingStatusV2.LEVEL_SUFFICIENT && powerWatts > 0) {
        return "charging"
    }

    const activity = ACTIVITY_BY_STATUS_V2[chargingStatusV2] ?? ACTIVITY_BY_STATUS[chargingStatus]

    if (activity !== undefined && activity !== "idle") {
        return activity
    }

    if (connectionStatus === ConnectionStatus.CONNECTED) {
        return "connected"
    }

    return activity === "idle" ? "disconnected" : null
}

export const decodeBattery = (battery: Battery): Readings => {
    // The maker omits zeros, so an absent number is 0 in a complete message. A message without any status is partial.
    const isComplete = Boolean(battery.connectionStatus || battery.chargingStatus || battery.chargingStatusV2)
    const readNumber = (field: "levelPercent" | "rangeKm" | "currentAmps" | "powerWatts" | "minutesToFull"): number | undefined =>
        isComplete || isFieldSet(battery, BatterySchema.field[field]) ? battery[field] : undefined

    const powerWatts = sanitizeNumber(readNumber("powerWatts"), 0, MAX_POWER_WATTS)
    const measurements: Readings = {
        batteryPct: sanitizeNumber(readNumber("levelPercent"), 0, 100),
        rangeKm: sanitizeNumber(readNumber("rangeKm"), 0, MAX_RANGE_KM),
        chargeAmps: sanitizeNumber(readNumber("currentAmps"), 0, MAX_CURRENT_AMPS),
        chargeKw: powerWatts && powerWatts / 1000,
        minutesToTarget: sanitizeNumber(readNumber("minutesToFull"), 1, MAX_CHARGE_MINUTES),
        manualTripKwhPer100Km: sanitizeNumber(readMeasurement(battery, manual_kwh_per_100_km), ...CONSUMPTION_RANGE_KWH_PER_100_KM, 1),
        automaticTripKwhPer100Km: sanitizeNumber(readMeasurement(battery, automatic_kwh_per_100_km), ...CONSUMPTION_RANGE_KWH_PER_100_KM, 1)
    }

    if (!isComplete) {
        return measurements
    }

    const activity = decodeActivity(battery)

    if (activity === null) {
        return { ...measurements, ...UNKNOWN_CHARGE }
    }

    const status: Readings = {
        chargeState: activity === "scheduled" ? "connected" : activity,
        isChargeScheduled: activity === "scheduled",
        isScheduleTooShort: activity === "scheduled" && battery.chargingStatusV2 === ChargingStatusV2.SCHEDULE_CANNOT_COMPLETE,
        // The type can stay AC after an unplug.
        chargingType: activity === "disconnected" ? null : (CHARGING_TYPES[battery.chargingType] ?? null)
    }

    // Older car software reports no power or current, and a car that is not charging keeps reporting the figures of its last charge.
    return activity === "charging"
        ? { ...measurements, ...status, chargeAmps: measurements.chargeAmps || null, chargeKw: measurements.chargeKw || null }
        : { ...measurements, ...status, chargeAmps: 0, chargeKw: 0, minutesToTarget: null }
}
