import { calculateCenter } from "server/stations/calculateCenter"
import { createSite } from "server/stations/createSite"
import { findExclusionReason } from "server/stations/findExclusionReason"
import type { Feature } from "server/stations/geoJson"
import { groupSiteParts } from "server/stations/groupSiteParts"
import { mergeSiteParts } from "server/stations/mergeSiteParts"
import { readSockets } from "server/stations/readSockets"
import type { Site, SitePart } from "server/stations/Site"
import { readTags } from "server/stations/tags"

const readFeature = ({ geometry, properties }: Feature): SitePart | { exclusionReason: string } => {
    const center = geometry && calculateCenter(geometry)
    if (!center) {
        return { exclusionReason: "without geometry" }
    }
    const tags = readTags(properties ?? {})
    const sockets = readSockets(tags, center)
    const exclusionReason = findExclusionReason(tags, sockets)
    return exclusionReason ? { exclusionReason } : { site: createSite(center, tags, sockets), isOutline: geometry.type !== "Point" }
}

const summarizeExclusions = (countsByReason: Map<string, number>): string =>
    Array.from(countsByReason, ([reason, count]) => `${count} ${reason}`).join(", ")

/** Returns the usable sites, with their stalls merged. Throws when there is none, which points to a wrong or failed export. */
export const extractSites = (features: Feature[]): Site[] => {
    if (features.length === 0) {
        throw new Error("the FeatureCollection has no features")
    }
    const parts: SitePart[] = []
    const exclusionCounts = new Map<string, number>()
    for (const result of features.map(readFeature)) {
        if ("site" in result) {
            parts.push(result)
        } else {
            exclusionCounts.set(result.exclusionReason, (exclusionCounts.get(result.exclusionReason) ?? 0) + 1)
        }
    }
    if (parts.length === 0) {
        throw new Error(`no feature is a public charging station for cars (${summarizeExclusions(exclusionCounts)})`)
    }
    return groupSiteParts(parts).map(mergeSiteParts)
}
