import type { ChargingStation } from "models/station"

/** A station as the index stores it, without the distance that each query adds. */
export type Site = Omit<ChargingStation, "distanceM">
