import { Car } from "models/car"

/** Published figures, not measurements. */
const USABLE_KWH_BY_GROSS_KWH: Partial<Record<number, number>> = { 78: 75, 82: 79, 100: 94, 102: 94, 111: 107 }
const TYPICAL_USABLE_FRACTION = 0.96
/** The Polestar 2's figure is that of the middle one of its three batteries. */
const USABLE_KWH_BY_MODEL: Partial<Record<string, number>> = { "Polestar 2": 75, "Polestar 3": 107, "Polestar 4": 94 }

/** Estimates the energy between 0% and 100%. Returns `null` for an unknown model that reports no capacity. */
export const getUsableCapacityKwh = ({ batteryCapacityKwh, modelName }: Pick<Car, "batteryCapacityKwh" | "modelName">): number | null => {
    if (batteryCapacityKwh === null) {
        return USABLE_KWH_BY_MODEL[modelName] ?? null
    }

    return USABLE_KWH_BY_GROSS_KWH[Math.round(batteryCapacityKwh)] ?? Math.round(batteryCapacityKwh * TYPICAL_USABLE_FRACTION)
}
