import { around } from "geokdbush"
import type KDBush from "kdbush"
import { calculateDistanceM, type Position } from "models/position"
import { getStationRankKw, MAX_STATION_COUNT, MAX_STATION_DISTANCE_KM, type StationList } from "models/station"
import { buildTree } from "server/stations/buildTree"
import type { Site } from "server/stations/Site"

const ATTRIBUTION = "© OpenStreetMap contributors"
const TREE_SIZE_RATIO = 4

/**
 * A search visits every nearer site that its filter rejects, so one tree would be slow for a rare power. The sites are
 * sorted by power instead, and each further tree holds the fastest quarter of the previous one. A search takes the
 * smallest tree that holds all of its matches.
 */
export class StationIndex {
    /** Fastest first. */
    private readonly entries: { site: Site; rankKw: number }[]
    /** Smallest first. Each indexes a prefix of `entries`. */
    private readonly trees: KDBush[] = []

    constructor(sites: readonly Site[]) {
        this.entries = sites.map((site) => ({ site, rankKw: getStationRankKw(site) })).sort((first, second) => second.rankKw - first.rankKw)
        for (let size = sites.length; size > 0; size = Math.floor(size / TREE_SIZE_RATIO)) {
            this.trees.unshift(buildTree(this.entries.slice(0, size).map(({ site }) => site)))
        }
    }

    /** Returns the stations of at least `minPowerKw` in range of `position`, nearest first. */
    findNearestStations(position: Position, minPowerKw = 0): StationList {
        const isMatch = (index: number): boolean => (this.entries[index]?.rankKw ?? -Infinity) >= minPowerKw
        const tree = this.trees.find(({ numItems }) => !isMatch(numItems))
        const indexes = tree ? around(tree, position.lon, position.lat, MAX_STATION_COUNT, MAX_STATION_DISTANCE_KM, isMatch) : []
        const stations = indexes
            .flatMap((index) => this.entries[index]?.site ?? [])
            // The id is the position, because osmium writes no ids by default.
            .map((site) => ({ id: `${site.lat},${site.lon}`, ...site, distanceM: Math.round(calculateDistanceM(position, site)) }))
        return { stations, attribution: ATTRIBUTION }
    }
}
