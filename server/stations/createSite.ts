import type { Position } from "models/position"
import type { Sockets } from "server/stations/readSockets"
import type { Site } from "server/stations/Site"
import { sumConnectors } from "server/stations/sumConnectors"
import { hasTagValue, type Tags } from "server/stations/tags"

// An amount above zero at the start of the text, as in "£0.42/kWh" or "0.57 GBP".
const PRICE_PATTERN = /^\p{Sc}?\s*[0.,]*[1-9]/u

const readFee = (tags: Tags): Site["fee"] => {
    if (hasTagValue(tags, "fee", ["no", "free"])) {
        return tags.has("fee:conditional") ? null : "free"
    }
    return hasTagValue(tags, "fee", ["yes"]) || PRICE_PATTERN.test(tags.get("fee") ?? tags.get("charge") ?? "") ? "paid" : null
}

const readAccess = (tags: Tags): Site["access"] => {
    if (hasTagValue(tags, "access", ["customers", "customer"])) {
        return "customers"
    }
    return hasTagValue(tags, "access", ["yes", "public", "permissive"]) ? "public" : null
}

export const createSite = ({ lat, lon }: Position, tags: Tags, { connectors, maxPowerKw }: Sockets): Site => ({
    name: tags.get("name") ?? tags.get("brand") ?? tags.get("network") ?? tags.get("operator") ?? null,
    lat,
    lon,
    maxPowerKw,
    connectors: sumConnectors(connectors),
    operator: tags.get("operator") ?? tags.get("network") ?? tags.get("brand") ?? null,
    fee: readFee(tags),
    openingHours: tags.get("opening_hours") ?? null,
    access: readAccess(tags)
})
