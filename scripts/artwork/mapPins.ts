import { faBolt } from "@fortawesome/free-solid-svg-icons/faBolt"
import { faCar } from "@fortawesome/free-solid-svg-icons/faCar"
import { faTriangleExclamation } from "@fortawesome/free-solid-svg-icons/faTriangleExclamation"
import { drawIcon } from "scripts/artwork/intro/elements"
import { createSvg } from "scripts/artwork/mark"
import { convertSvgToPng } from "scripts/artwork/programs"
import { colors } from "utils/theme"

const SCALES = [1, 2, 3]
const PIN_HEIGHT = 32
const LABELLED_PIN_WIDTH = 64
const CLUSTER_WIDTH = 72
const CAR_SIZE = 54

interface Pin {
    width: number
    height: number
    content: string
}

const drawPin = (width: number, height: number, fill: string, icon = ""): Pin => ({
    width,
    height,
    content: `<rect x="1" y="1" width="${width - 2}" height="${height - 2}" rx="${height / 2 - 1}" fill="${fill}" stroke="${colors.text}" stroke-width="2"/>${icon}`
})

const BOLT = drawIcon(faBolt, PIN_HEIGHT / 2, PIN_HEIGHT / 2, 13)
const WARNING = drawIcon(faTriangleExclamation, PIN_HEIGHT / 2, PIN_HEIGHT / 2, 13, colors.warning)

const PINS: Record<string, Pin> = {
    // Mapbox styles have an image named "car".
    carPin: drawPin(CAR_SIZE, CAR_SIZE, "url(#card)", drawIcon(faCar, CAR_SIZE / 2, CAR_SIZE / 2, 22)),
    rapid: drawPin(LABELLED_PIN_WIDTH, PIN_HEIGHT, colors.station, BOLT),
    standard: drawPin(LABELLED_PIN_WIDTH, PIN_HEIGHT, colors.surfaceRaised, BOLT),
    standardRound: drawPin(PIN_HEIGHT, PIN_HEIGHT, colors.surfaceRaised, BOLT),
    beyondRange: drawPin(LABELLED_PIN_WIDTH, PIN_HEIGHT, colors.warningSurface, WARNING),
    beyondRangeRound: drawPin(PIN_HEIGHT, PIN_HEIGHT, colors.warningSurface, WARNING),
    cluster: drawPin(CLUSTER_WIDTH, PIN_HEIGHT, colors.surfaceRaised),
    rapidCluster: drawPin(CLUSTER_WIDTH, PIN_HEIGHT, colors.station)
}

/** Returns each PNG by its path. The map draws the labels. */
export const renderMapPins = (): Record<string, Buffer> =>
    Object.fromEntries(
        Object.entries(PINS).flatMap(([name, { width, height, content }]) =>
            SCALES.map((scale) => [
                `assets/pins/${name}${scale === 1 ? "" : `@${scale}x`}.png`,
                convertSvgToPng(createSvg(width * scale, height * scale, `<g transform="scale(${scale})">${content}</g>`))
            ])
        )
    )
