import { create, setExtension } from "@bufbuild/protobuf"
import { WireType } from "@bufbuild/protobuf/wire"
import { timestampFromMs } from "@bufbuild/protobuf/wkt"
import { CarReport } from "dev/car/SimulatedCar"
import { findEnumValue, setMeasurement } from "dev/simulator/grpc/encodeFields"
import { getServiceWarning, Light } from "models/carHealth"
import * as health from "server/polestar/generated/health_pb"
import { LEVEL_WARNINGS, OIL_WARNINGS } from "server/polestar/state/decoders/decodeHealth"
import { LIGHT_FIELDS } from "server/polestar/state/decoders/decodeLights"

const SERVICE_WARNINGS = {
    none: health.ServiceWarning.NONE,
    dueSoon: health.ServiceWarning.DUE_SOON_BY_DATE,
    due: health.ServiceWarning.DUE_BY_DATE,
    overdue: health.ServiceWarning.OVERDUE_BY_DATE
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

const encodeLights = (failedLights: Light[]): health.LightWarnings => {
    const message = create(health.LightWarningsSchema)

    message.$unknown = LIGHT_FIELDS.map(([type, position, fieldNumber]) => {
        const hasFailed = failedLights.some((light) => light.type === type && light.position === position)

        return { no: fieldNumber, wireType: WireType.Varint, data: Uint8Array.of(hasFailed ? health.LightStatus.FAILED : health.LightStatus.WORKING) }
    })

    return message
}

export const encodeHealth = ({ readings, reportedAt }: CarReport): health.Health => {
    const message = create(health.HealthSchema, {
        timestamp: timestampFromMs(reportedAt),
        serviceWarning: readings.isServiceDue == null ? undefined : SERVICE_WARNINGS[getServiceWarning(readings) ?? "none"],
        brakeFluidWarning: findEnumValue(LEVEL_WARNINGS, readings.brakeFluidWarning),
        coolantWarning: findEnumValue(LEVEL_WARNINGS, readings.coolantWarning),
        washerFluidWarning: findEnumValue(LEVEL_WARNINGS, readings.washerFluidWarning),
        oilWarning: findEnumValue(OIL_WARNINGS, readings.oilWarning),
        lowVoltageBatteryWarning: findEnumValue(LEVEL_WARNINGS, readings.lowVoltageBatteryWarning)
    })

    setMeasurement(message, health.days_to_service, readings.daysToService)
    setMeasurement(message, health.km_to_service, readings.kmToService)

    if (readings.failedLights) {
        setExtension(message, health.light_warnings, encodeLights(readings.failedLights))
    }

    for (const [wheel, warningField, pressureField] of TYRE_FIELDS) {
        const tyre = readings.tyres?.[wheel]
        const warning = tyre && TYRE_WARNINGS[tyre.warning]

        if (warning) {
            message[warningField] = warning
        }

        setMeasurement(message, pressureField, tyre?.kpa)
    }

    return message
}
