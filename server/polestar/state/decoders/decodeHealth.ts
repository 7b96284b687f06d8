import { DescExtension } from "@bufbuild/protobuf"
import { HealthWarning } from "models/carHealth"
import { Tyre, Tyres } from "models/tyres"
import {
    days_to_service,
    front_left_kpa,
    front_right_kpa,
    Health,
    km_to_service,
    LevelWarning,
    OilWarning,
    rear_left_kpa,
    rear_right_kpa,
    ServiceWarning,
    TyreWarning
} from "server/polestar/generated/health_pb"
import { decodeFailedLights } from "server/polestar/state/decoders/decodeLights"
import { sanitizeNumber, EnumMapping, mapEnum, readMeasurement } from "server/polestar/state/decoders/fields"
import { Readings } from "server/polestar/state/GroupReport"

const PRESSURE_RANGE_KPA = [1, 700] as const
const SERVICE_RANGE_DAYS = [-3650, 3650] as const
const SERVICE_RANGE_KM = [-500_000, 500_000] as const

export const LEVEL_WARNINGS: EnumMapping<HealthWarning> = {
    [LevelWarning.NONE]: "none",
    [LevelWarning.LOW]: "low",
    [LevelWarning.CRITICALLY_LOW]: "veryLow"
}

export const OIL_WARNINGS: EnumMapping<HealthWarning> = {
    [OilWarning.NONE]: "none",
    [OilWarning.SERVICE_REQUIRED]: "serviceRequired",
    [OilWarning.LOW]: "low",
    [OilWarning.HIGH]: "high"
}

const TYRE_WARNINGS: EnumMapping<Tyre["warning"]> = {
    [TyreWarning.NONE]: "none",
    [TyreWarning.VERY_LOW]: "veryLow",
    [TyreWarning.LOW]: "low",
    [TyreWarning.HIGH]: "high"
}

const DUE_SOON_WARNINGS = [ServiceWarning.DUE_SOON_BY_DATE, ServiceWarning.DUE_SOON_BY_ENGINE_HOURS, ServiceWarning.DUE_SOON_BY_DISTANCE]
const OVERDUE_WARNINGS = [ServiceWarning.OVERDUE_BY_DATE, ServiceWarning.OVERDUE_BY_ENGINE_HOURS, ServiceWarning.OVERDUE_BY_DISTANCE]

/** An unknown warning counts as due. */
const decodeServiceWarning = (warning: ServiceWarning): Readings => {
    if (warning === ServiceWarning.UNSPECIFIED) {
        return {}
    }

    const isServiceDueSoon = DUE_SOON_WARNINGS.includes(warning)

    return {
        isServiceDueSoon,
        isServiceDue: warning !== ServiceWarning.NONE && !isServiceDueSoon,
        isServiceOverdue: OVERDUE_WARNINGS.includes(warning)
    }
}

export const decodeHealth = (health: Health): Readings => {
    const decodeTyre = (warning: TyreWarning, pressureField: DescExtension): Tyre => ({
        kpa: sanitizeNumber(readMeasurement(health, pressureField), ...PRESSURE_RANGE_KPA, 1) ?? null,
        warning: TYRE_WARNINGS[warning] ?? "unknown"
    })
    const tyres: Tyres = {
        fl: decodeTyre(health.frontLeftWarning, front_left_kpa),
        fr: decodeTyre(health.frontRightWarning, front_right_kpa),
        rl: decodeTyre(health.rearLeftWarning, rear_left_kpa),
        rr: decodeTyre(health.rearRightWarning, rear_right_kpa)
    }
    const hasTyreData = Object.values(tyres).some(({ kpa, warning }) => kpa !== null || warning !== "unknown")

    return {
        tyres: hasTyreData ? tyres : undefined,
        ...decodeServiceWarning(health.serviceWarning),
        daysToService: sanitizeNumber(readMeasurement(health, days_to_service), ...SERVICE_RANGE_DAYS),
        kmToService: sanitizeNumber(readMeasurement(health, km_to_service), ...SERVICE_RANGE_KM),
        brakeFluidWarning: mapEnum(health.brakeFluidWarning, LEVEL_WARNINGS),
        coolantWarning: mapEnum(health.coolantWarning, LEVEL_WARNINGS),
        washerFluidWarning: mapEnum(health.washerFluidWarning, LEVEL_WARNINGS),
        oilWarning: mapEnum(health.oilWarning, OIL_WARNINGS),
        lowVoltageBatteryWarning: mapEnum(health.lowVoltageBatteryWarning, LEVEL_WARNINGS),
        failedLights: decodeFailedLights(health)
    }
}
