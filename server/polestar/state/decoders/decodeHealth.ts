import { DescExtension } from "@bufbuild/protobuf"
import { Tyre, Tyres } from "models/tyres"
import {
    front_left_kpa,
    front_right_kpa,
    Health,
    rear_left_kpa,
    rear_right_kpa,
    ServiceWarning,
    TyreWarning
} from "server/polestar/generated/health_pb"
import { sanitizeNumber, EnumMapping, readMeasurement } from "server/polestar/state/decoders/fields"
import { Readings } from "server/polestar/state/GroupReport"

const PRESSURE_RANGE_KPA = [1, 700] as const

const TYRE_WARNINGS: EnumMapping<Tyre["warning"]> = {
    [TyreWarning.NONE]: "none",
    [TyreWarning.VERY_LOW]: "veryLow",
    [TyreWarning.LOW]: "low",
    [TyreWarning.HIGH]: "high"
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
        isServiceDue: health.serviceWarning === ServiceWarning.UNSPECIFIED ? undefined : health.serviceWarning !== ServiceWarning.NONE
    }
}
