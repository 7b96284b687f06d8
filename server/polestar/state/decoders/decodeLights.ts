import { Light } from "models/carHealth"
import { Health, light_warnings, LightStatus, LightWarningsSchema } from "server/polestar/generated/health_pb"
import { readMeasurement, readNestedMessage } from "server/polestar/state/decoders/fields"

/** A car uses either of two layouts: a field within `light_warnings`, or a field of the health message itself. */
type LightFields = [type: Light["type"], position: Light["position"], nestedFieldNumber: number, healthFieldNumber?: number]

export const LIGHT_FIELDS: LightFields[] = [
    ["indicator", "frontLeft", 1, 30],
    ["indicator", "frontRight", 2, 31],
    ["indicator", "rearLeft", 3, 32],
    ["indicator", "rearRight", 4, 33],
    ["indicator", "left", 5],
    ["indicator", "right", 6],
    ["sideIndicator", "left", 7],
    ["sideIndicator", "right", 8],
    ["lowBeam", "left", 9, 25],
    ["lowBeam", "right", 10, 26],
    ["lowBeam", null, 11],
    ["highBeam", "left", 12, 23],
    ["highBeam", "right", 13, 24],
    ["highBeam", null, 14],
    ["fog", "rearLeft", 15],
    ["fog", "rearRight", 16],
    ["fog", "front", 17, 17],
    ["fog", "rear", 18, 18],
    ["brake", "left", 19, 14],
    ["brake", "right", 20, 16],
    ["brake", "center", 21, 15],
    ["brake", null, 22],
    ["position", "frontLeft", 23, 19],
    ["position", "frontRight", 24, 20],
    ["position", "rearLeft", 25, 21],
    ["position", "rearRight", 26, 22],
    ["position", "front", 27],
    ["position", "rear", 28],
    ["daytime", "left", 29, 27],
    ["daytime", "right", 30, 28],
    ["daytime", null, 31],
    ["registrationPlate", null, 32, 34],
    ["sideMarker", "left", 33],
    ["sideMarker", "right", 34],
    ["sideMarker", null, 35, 35],
    ["reversing", "left", 36],
    ["reversing", "right", 37],
    ["reversing", null, 38],
    ["headlamp", "left", 39],
    ["headlamp", "right", 40],
    ["cornering", "left", 41],
    ["cornering", "right", 42]
]

/** Returns undefined when the car reports the status of no light, so that an empty list means that its lights work. */
export const decodeFailedLights = (health: Health): Light[] | undefined => {
    const lightWarnings = readNestedMessage(health, light_warnings, LightWarningsSchema)
    const reports = LIGHT_FIELDS.map(([type, position, nestedFieldNumber, healthFieldNumber]) => ({
        light: { type, position },
        statuses: [
            lightWarnings && readMeasurement(lightWarnings, { number: nestedFieldNumber }),
            healthFieldNumber && readMeasurement(health, { number: healthFieldNumber })
        ]
    }))
    const selectLights = (status: LightStatus): Light[] => reports.filter(({ statuses }) => statuses.includes(status)).map(({ light }) => light)
    const failedLights = selectLights(LightStatus.FAILED)

    if (failedLights.length === 0 && selectLights(LightStatus.WORKING).length === 0) {
        return undefined
    }

    // A failure without a position summarizes those of its type that have one.
    return failedLights.filter((light) => light.position !== null || !failedLights.some((other) => other !== light && other.type === light.type))
}
