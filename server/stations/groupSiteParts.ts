import { calculateDistanceM } from "models/position"
import { buildTree } from "server/stations/buildTree"
import type { Site, SitePart } from "server/stations/Site"

const MAX_STALL_GAP_M = 40
/** Keeps a street of evenly spaced kerbside sockets from becoming one site. */
const MAX_SITE_RADIUS_M = 150
const MAX_STALL_GAP_DEGREES = MAX_STALL_GAP_M / 111_000

export type SitePartGroup = [SitePart, ...SitePart[]]

// "Pod Point" and "PodPoint" are one name.
const normalizeName = (name: string | null): string | undefined =>
    name
        ?.normalize()
        .toLowerCase()
        .replace(/[\s\p{P}]/gu, "")

const isSameSite = (first: Site, second: Site): boolean => {
    const gapM = calculateDistanceM(first, second)
    const field = first.operator !== null && second.operator !== null ? "operator" : "name"
    return gapM === 0 || (gapM <= MAX_STALL_GAP_M && normalizeName(first[field]) === normalizeName(second[field]))
}

/** Maps each part to the adjacent parts of the same site. A part that has none gets no entry. */
const findNeighbors = (parts: SitePart[]): Map<SitePart, SitePart[]> => {
    const tree = buildTree(parts.map(({ site }) => site))
    const neighborsByPart = new Map<SitePart, SitePart[]>()
    for (const part of parts) {
        const { lat, lon } = part.site
        const longitudeGap = MAX_STALL_GAP_DEGREES / Math.cos((lat * Math.PI) / 180)
        const neighbors = tree
            .range(lon - longitudeGap, lat - MAX_STALL_GAP_DEGREES, lon + longitudeGap, lat + MAX_STALL_GAP_DEGREES)
            .map((index) => parts[index] ?? part)
            .filter((other) => other !== part && isSameSite(part.site, other.site))
        if (neighbors.length > 0) {
            neighborsByPart.set(part, neighbors)
        }
    }
    return neighborsByPart
}

const compareSouthToNorth = ({ site: first }: SitePart, { site: second }: SitePart): number => first.lat - second.lat || first.lon - second.lon

/** Groups the parts of each site, its southernmost part first. The groups do not depend on the order of `parts`. */
export const groupSiteParts = (parts: SitePart[]): SitePartGroup[] => {
    const neighborsByPart = findNeighbors(parts)
    const groups = parts.filter((part) => !neighborsByPart.has(part)).map((part): SitePartGroup => [part])
    const remainingParts = new Set([...neighborsByPart.keys()].sort(compareSouthToNorth))
    for (const firstPart of remainingParts) {
        const group: SitePartGroup = [firstPart]
        remainingParts.delete(firstPart)
        // A breadth-first search: the loop also visits the parts that it appends.
        for (const part of group) {
            for (const neighbor of neighborsByPart.get(part) ?? []) {
                if (remainingParts.has(neighbor) && calculateDistanceM(firstPart.site, neighbor.site) <= MAX_SITE_RADIUS_M) {
                    remainingParts.delete(neighbor)
                    group.push(neighbor)
                }
            }
        }
        groups.push(group.sort(compareSouthToNorth))
    }
    return groups
}
