import { z } from "zod"

/** The condition of a fluid or of the 12 V battery. */
export const healthWarningSchema = z.enum(["none", "low", "veryLow", "high", "serviceRequired"])
export type HealthWarning = z.infer<typeof healthWarningSchema>

/** `position` is `null` when the car does not say which light of the type has failed. */
export const lightSchema = z.object({
    type: z.enum([
        "brake",
        "fog",
        "position",
        "highBeam",
        "lowBeam",
        "daytime",
        "indicator",
        "sideIndicator",
        "registrationPlate",
        "sideMarker",
        "reversing",
        "headlamp",
        "cornering"
    ]),
    position: z.enum(["left", "right", "center", "front", "rear", "frontLeft", "frontRight", "rearLeft", "rearRight"]).nullable()
})
export type Light = z.infer<typeof lightSchema>

export type ServiceWarning = "dueSoon" | "due" | "overdue"

type ServiceReadings = Record<"isServiceDueSoon" | "isServiceDue" | "isServiceOverdue", boolean | null>

/** Returns the most urgent warning, or `null` when the car gives none. */
export const getServiceWarning = ({ isServiceDueSoon, isServiceDue, isServiceOverdue }: Partial<ServiceReadings>): ServiceWarning | null => {
    if (isServiceOverdue) {
        return "overdue"
    }

    if (isServiceDue) {
        return "due"
    }

    return isServiceDueSoon ? "dueSoon" : null
}
