import { around, distance } from "geokdbush"
import KDBush from "kdbush"
import type { Position } from "models/position"
import type { StationList } from "models/station"
import type { Site } from "server/stations/Site"

const MAX_STATION_COUNT = 50
const MAX_DISTANCE_KM = 50
const ATTRIBUTION = "© OpenStreetMap contributors"

const calculateDistanceM = (from: Position, to: Position): number => Math.round(distance(from.lon, from.lat, to.lon, to.lat) * 1000)

export class StationIndex {
    private readonly tree: KDBush

    constructor(private readonly sites: readonly Site[]) {
        this.tree = new KDBush(sites.length)
        for (const site of sites) {
            this.tree.add(site.lon, site.lat)
        }
        this.tree.finish()
    }

    /** Returns the stations in range of `position`, nearest first. */
    findNearestStations(position: Position): StationList {
        const stations = around(this.tree, position.lon, position.lat, MAX_STATION_COUNT, MAX_DISTANCE_KM)
            .flatMap((siteIndex) => this.sites[siteIndex] ?? [])
            .map((site) => ({ ...site, distanceM: calculateDistanceM(position, site) }))
        return { stations, attribution: ATTRIBUTION }
    }
}
