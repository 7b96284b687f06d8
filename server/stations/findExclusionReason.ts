import type { Sockets } from "server/stations/readSockets"
import { hasTagValue, type Tags } from "server/stations/tags"

const RESTRICTED_ACCESS_VALUES = ["no", "private", "permit", "employees", "staff", "residents", "delivery"]
const LIFECYCLE_KEYS = ["proposed", "construction", "disused", "abandoned"]
// Most specific first: motorcar=yes overrides motor_vehicle=no.
const CAR_KEYS = ["motorcar", "car", "motor_vehicle", "vehicle"]
const HEAVY_VEHICLE_KEYS = ["bus", "hgv", "truck", "boat"]
const OTHER_VEHICLE_KEYS = ["bicycle", "electric_bicycle", "scooter", "moped", "motorcycle", ...HEAVY_VEHICLE_KEYS]

// Most sites name no vehicle and are for cars, so only evidence to the contrary excludes one.
const isForCars = (tags: Tags, sockets: Sockets): boolean => {
    const carKey = CAR_KEYS.find((key) => tags.has(key))
    if (carKey) {
        return !hasTagValue(tags, carKey, RESTRICTED_ACCESS_VALUES)
    }
    // Checked before the sockets, which heavy vehicles share with cars.
    if (HEAVY_VEHICLE_KEYS.some((key) => hasTagValue(tags, key, ["designated", "only"]))) {
        return false
    }
    if (sockets.connectors.length > 0 || sockets.hasIncompatibleSocket) {
        return true
    }
    const isForOtherVehicles = OTHER_VEHICLE_KEYS.some((key) => hasTagValue(tags, key, ["yes", "designated", "only"]))
    return !isForOtherVehicles && !sockets.hasLowPowerSocket
}

/** Returns why a feature is left out, or `null` for a public charging station that a Polestar may be able to use. */
export const findExclusionReason = (tags: Tags, sockets: Sockets): string | null => {
    const amenities = tags.get("amenity")?.split(/\s*;\s*/)
    if (!amenities?.includes("charging_station")) {
        return "not tagged amenity=charging_station"
    }
    if (hasTagValue(tags, "access", RESTRICTED_ACCESS_VALUES)) {
        return "private"
    }
    if (LIFECYCLE_KEYS.some((key) => hasTagValue(tags, key, ["yes"]))) {
        return "not in service"
    }
    if (!isForCars(tags, sockets)) {
        return "not for cars"
    }
    return sockets.hasIncompatibleSocket && sockets.connectors.length === 0 ? "without a connector for a Polestar" : null
}
