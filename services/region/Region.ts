import { Units } from "models/units"
import { Separators } from "utils/formatChargesCsv"

export interface Region {
    /** Returns the units that the phone's region and settings imply. */
    getDefaultUnits(): Units
    /** Returns the ISO 4217 code of the region's currency. */
    getDefaultCurrency(): string
    /** Returns the separators that a spreadsheet of the phone's region expects. */
    getSeparators(): Separators
}
