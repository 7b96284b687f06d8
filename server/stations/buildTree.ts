import KDBush from "kdbush"
import type { Position } from "models/position"

/** Returns a k-d tree whose ids are indexes into `positions`. */
export const buildTree = (positions: readonly Position[]): KDBush => {
    const tree = new KDBush(positions.length)
    for (const { lat, lon } of positions) {
        tree.add(lon, lat)
    }
    return tree.finish()
}
