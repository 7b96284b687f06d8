import { readFileSync } from "node:fs"
import { colors } from "utils/theme"

const MARK_FILE = "assets/mark.svg"
const MARK_VIEW_BOX_SIZE = 100

/** The mark's share of an icon's visible width. It also fits a circular mask. */
export const MARK_TO_ICON_RATIO = 0.75

const readMarkPathData = (): string => {
    const pathData = /\sd="([^"]+)"/.exec(readFileSync(MARK_FILE, "utf8"))?.[1]
    if (!pathData) {
        throw new Error(`${MARK_FILE} has no path with a "d" attribute`)
    }
    return pathData
}

export const MARK_PATH_DATA = readMarkPathData()

/** Returns the scale and the offset, on both axes, that centre a mark of `markSize` on a square of `canvasSize`. */
export const calculateMarkTransform = (canvasSize: number, markSize: number): { offset: number; scale: number } => ({
    offset: (canvasSize - markSize) / 2,
    scale: markSize / MARK_VIEW_BOX_SIZE
})

/** `content` can fill shapes with `url(#card)`, the card gradient. */
export const createSvg = (width: number, height: number, content: string): string => `
    <svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
        <linearGradient id="card" x1="0" y1="1" x2="1" y2="0">
            <stop offset="0" stop-color="${colors.gradientStart}"/>
            <stop offset="1" stop-color="${colors.gradientEnd}"/>
        </linearGradient>
        ${content}
    </svg>`

export const drawAppIcon = (size: number, cornerRadius: number): string => {
    const { offset, scale } = calculateMarkTransform(size, size * MARK_TO_ICON_RATIO)
    return `
        <rect width="${size}" height="${size}" rx="${cornerRadius}" fill="url(#card)"/>
        <path transform="translate(${offset} ${offset}) scale(${scale})" fill="${colors.textOnPrimary}" fill-rule="evenodd" d="${MARK_PATH_DATA}"/>`
}
