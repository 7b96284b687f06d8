import { readFile } from "node:fs/promises"
import { extractSites } from "server/stations/extractSites"
import { parseFeatures } from "server/stations/geoJson"
import { StationIndex } from "server/stations/StationIndex"

/** Loads an OpenStreetMap GeoJSON export. Rejects any other file, with a message that names `filePath` and the cause. */
export const loadStationIndex = async (filePath: string): Promise<StationIndex> => {
    try {
        const text = new TextDecoder("utf-8", { fatal: true }).decode(await readFile(filePath))
        return new StationIndex(extractSites(parseFeatures(text)))
    } catch (error) {
        throw new Error(`Cannot load stations from ${filePath}: ${error instanceof Error ? error.message : String(error)}`, { cause: error })
    }
}
