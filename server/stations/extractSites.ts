import type { Position } from "models/position"
import { calculateCenter } from "server/stations/calculateCenter"
import { findExclusionReason } from "server/stations/findExclusionReason"
import { findMaxPowerKw } from "server/stations/findMaxPowerKw"
import type { Feature } from "server/stations/geoJson"
import type { Site } from "server/stations/Site"
import { readTags, type Tags } from "server/stations/tags"

// The id is the position. osmium writes no ids by default, and exports a closed way twice: as a line and as an area.
const createSite = ({ lat, lon }: Position, tags: Tags): Site => ({
    id: `${lat},${lon}`,
    name: tags.get("name") ?? tags.get("brand") ?? tags.get("network") ?? tags.get("operator") ?? null,
    lat,
    lon,
    maxPowerKw: findMaxPowerKw(tags)
})

const mergeSites = (first: Site, second: Site): Site => ({
    ...first,
    name: first.name ?? second.name,
    maxPowerKw: Math.max(first.maxPowerKw ?? 0, second.maxPowerKw ?? 0) || null
})

const summarizeExclusions = (countsByReason: Map<string, number>): string =>
    Array.from(countsByReason, ([reason, count]) => `${count} ${reason}`).join(", ")

/** Returns one site per position. Throws when there is none, which points to a wrong or failed export. */
export const extractSites = (features: Feature[]): Site[] => {
    if (features.length === 0) {
        throw new Error("the FeatureCollection has no features")
    }
    const sitesById = new Map<string, Site>()
    const exclusionCounts = new Map<string, number>()
    for (const { geometry, properties } of features) {
        const tags = readTags(properties ?? {})
        const center = geometry && calculateCenter(geometry)
        const exclusionReason = findExclusionReason(tags)
        if (center && !exclusionReason) {
            const site = createSite(center, tags)
            const existingSite = sitesById.get(site.id)
            sitesById.set(site.id, existingSite ? mergeSites(existingSite, site) : site)
        } else {
            const reason = exclusionReason ?? "without geometry"
            exclusionCounts.set(reason, (exclusionCounts.get(reason) ?? 0) + 1)
        }
    }
    if (sitesById.size === 0) {
        throw new Error(`no feature is a public charging station for cars (${summarizeExclusions(exclusionCounts)})`)
    }
    return [...sitesById.values()]
}
