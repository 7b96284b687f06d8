import beyondRange from "assets/pins/beyondRange.png"
import beyondRangeRound from "assets/pins/beyondRangeRound.png"
import carPin from "assets/pins/carPin.png"
import cluster from "assets/pins/cluster.png"
import rapid from "assets/pins/rapid.png"
import rapidCluster from "assets/pins/rapidCluster.png"
import standard from "assets/pins/standard.png"
import standardRound from "assets/pins/standardRound.png"

/** Drawn by `npm run artwork`. Their sizes are fixed, because @rnmapbox/maps does not scale stretch zones with an asset's density. */
export const PIN_IMAGES = { beyondRange, beyondRangeRound, carPin, cluster, rapid, rapidCluster, standard, standardRound }
export type PinImageName = keyof typeof PIN_IMAGES
