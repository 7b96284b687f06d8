import type { ChargingStation } from "models/station"

/** A station as the index stores it, without the id and distance that each query adds. */
export type Site = Omit<ChargingStation, "distanceM" | "id">

/** One feature of the file: a stall, or a line or area that outlines several. */
export interface SitePart {
    site: Site
    isOutline: boolean
}
