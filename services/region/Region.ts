import { Units } from "models/units"

export interface Region {
    /** Returns the units that the phone's region and settings imply. */
    getDefaultUnits(): Units
    /** Returns the ISO 4217 code of the region's currency. */
    getDefaultCurrency(): string
}
