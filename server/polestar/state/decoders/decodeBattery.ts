import { isFieldSet } from "@bufbuild/protobuf"
import { ChargeState } from "models/carState"
import { Battery, BatterySchema, ChargingStatus, ChargingStatusV2, ConnectionStatus } from "server/polestar/generated/battery_pb"
import { sanitizeNumber, EnumMapping } from "server/polestar/state/decoders/fields"
import { Readings } from "server/polestar/state/GroupReport"

const MAX_RANGE_KM = 2000
const MAX_CURRENT_AMPS = 2000
const MAX_POWER_WATTS = 1_000_000
const MAX_CHARGE_MINUTES = 7 * 24 * 60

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
        minutesToTarget: sanitizeNumber(readNumber("minutesToFull"), 1, MAX_CHARGE_MINUTES)
    }

    if (!isComplete) {
        return measurements
    }

    const activity = decodeActivity(battery)

    if (activity === "charging") {
        // Older car software reports no power or current.
        const { chargeAmps, chargeKw } = measurements

        return { ...measurements, chargeState: activity, isChargeScheduled: false, chargeAmps: chargeAmps || null, chargeKw: chargeKw || null }
    }

    if (activity === null) {
        return { ...measurements, chargeState: null, isChargeScheduled: null, chargeAmps: null, chargeKw: null, minutesToTarget: null }
    }

    // The car keeps reporting the figures of its last charge.
    return {
        ...measurements,
        chargeState: activity === "scheduled" ? "connected" : activity,
        isChargeScheduled: activity === "scheduled",
        chargeAmps: 0,
        chargeKw: 0,
        minutesToTarget: null
    }
}
