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
    const field = first.operator !== null && second.operator !== null ? "operator" : "name"
    return (
        first.id === second.id ||
        (calculateDistanceM(first, second) <= MAX_STALL_GAP_M && normalizeName(first[field]) === normalizeName(second[field]))
    )
}

/** Groups the parts of each site, its southernmost part first. The groups do not depend on the order of `parts`. */
export const groupSiteParts = (parts: SitePart[]): SitePartGroup[] => {
    const sortedParts = parts.toSorted((first, second) => first.site.lat - second.site.lat || first.site.lon - second.site.lon)
    const tree = buildTree(sortedParts.map(({ site }) => site))
    const groupedParts = new Set<SitePart>()

    const findNeighbors = ({ lat, lon }: Site): SitePart[] => {
        const longitudeGap = MAX_STALL_GAP_DEGREES / Math.cos((lat * Math.PI) / 180)
        return tree
            .range(lon - longitudeGap, lat - MAX_STALL_GAP_DEGREES, lon + longitudeGap, lat + MAX_STALL_GAP_DEGREES)
            .map((index) => sortedParts[index])
            .filter((part) => part !== undefined)
    }

    const collectGroup = (firstPart: SitePart): SitePartGroup => {
        const group: SitePartGroup = [firstPart]
        groupedParts.add(firstPart)
        // A breadth-first search: the loop also visits the parts that it appends.
        for (const { site } of group) {
            for (const neighbor of findNeighbors(site)) {
                if (
                    !groupedParts.has(neighbor) &&
                    isSameSite(site, neighbor.site) &&
                    calculateDistanceM(firstPart.site, neighbor.site) <= MAX_SITE_RADIUS_M
                ) {
                    groupedParts.add(neighbor)
                    group.push(neighbor)
                }
            }
        }
        return group
    }

    const groups: SitePartGroup[] = []
    for (const part of sortedParts) {
        if (!groupedParts.has(part)) {
            groups.push(collectGroup(part))
        }
    }
    return groups
}
