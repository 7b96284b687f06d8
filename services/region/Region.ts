import { Units } from "models/units"

export interface Region {
    /** Returns the units that the phone's region and settings imply. */
    getDefaultUnits(): Units
}
