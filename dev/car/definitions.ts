import { Credentials } from "models/auth"
import { Capabilities } from "models/car"
import { CarReadings } from "models/carState"
import { EpochMs } from "models/time"

export const PAINTS = ["white", "blue", "gold"] as const

/** A car's equipment and its initial readings. */
export interface CarDefinition {
    vin: string
    modelName: string
    registration?: string
    /** Without it, the car has no image. */
    paint?: (typeof PAINTS)[number]
    isLeftHandDrive?: boolean
    batteryCapacityKwh?: number
    softwareVersion?: string
    /** The differences from a car that can do everything. */
    capabilities?: Partial<Capabilities>
    /** Without them, the car is on order and has reported nothing. */
    readings?: Partial<CarReadings>
    /** A position that the maker serves only as the last parked one. */
    parkedPosition?: { lat: number; lon: number; reportedAt: EpochMs }
}

export interface AccountDefinition extends Credentials {
    cars: CarDefinition[]
    /** The page that follows a correct password, or `issuerTerms` for the issuer's own terms redirect. */
    requiredStep?: "login-otp" | "terms" | "issuerTerms"
}
