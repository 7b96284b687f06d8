import type { Connector } from "models/station"
import type { SitePartGroup } from "server/stations/groupSiteParts"
import { findMaxPowerKw } from "server/stations/parsePowerKw"
import type { Site, SitePart } from "server/stations/Site"
import { sumConnectors } from "server/stations/sumConnectors"

// osmium exports a closed way twice, as a line and as an area, and overlapping extracts repeat features.
const removeDuplicates = (parts: SitePart[]): SitePart[] => [...new Map(parts.map((part) => [JSON.stringify(part), part])).values()]

/** An outline repeats the connectors of the stalls inside it, so it adds only the types that no stall names. */
const mergeConnectors = (parts: SitePart[]): Connector[] => {
    const stallConnectors = parts.filter(({ isOutline }) => !isOutline).flatMap(({ site }) => site.connectors)
    const outlineConnectors = parts.filter(({ isOutline }) => isOutline).flatMap(({ site }) => site.connectors)
    const stallTypes = new Set(stallConnectors.map(({ type }) => type))
    return sumConnectors([...stallConnectors, ...outlineConnectors.filter(({ type }) => !stallTypes.has(type))])
}

/** Returns `null` when the stated values conflict. */
const findAgreedValue = <Value>(values: (Value | null)[]): Value | null => {
    const [value = null, ...otherValues] = new Set(values.filter((candidate) => candidate !== null))
    return otherValues.length === 0 ? value : null
}

/** The site takes the position of its first part, so that directions lead to an actual stall. */
export const mergeSiteParts = (parts: SitePartGroup): Site => {
    if (parts.length === 1) {
        return parts[0].site
    }
    const sites = parts.map(({ site }) => site)
    return {
        ...parts[0].site,
        name: sites.find(({ name }) => name !== null)?.name ?? null,
        operator: sites.find(({ operator }) => operator !== null)?.operator ?? null,
        maxPowerKw: findMaxPowerKw(sites.map(({ maxPowerKw }) => maxPowerKw)),
        connectors: mergeConnectors(removeDuplicates(parts)),
        fee: findAgreedValue(sites.map(({ fee }) => fee)),
        openingHours: findAgreedValue(sites.map(({ openingHours }) => openingHours)),
        access: findAgreedValue(sites.map(({ access }) => access))
    }
}
