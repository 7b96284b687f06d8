import type { IconDefinition } from "@fortawesome/fontawesome-common-types"
import { readFileSync } from "node:fs"
import { applyTransform } from "scripts/artwork/intro/animation"
import { FONT_FAMILY } from "scripts/artwork/programs"
import { colors } from "utils/theme"

export const FRAME_WIDTH = 720
export const FRAME_HEIGHT = 1280
export const CENTER_X = FRAME_WIDTH / 2

const CAR_SVG = readFileSync("scripts/artwork/intro/car.svg", "utf8")
const WHEEL_CIRCUMFERENCE = 2 * Math.PI * 45

interface TextStyle {
    size: number
    weight?: number
    color?: string
    anchor?: "start" | "middle" | "end"
}

export const drawText = (text: string, x: number, y: number, { size, weight = 500, color = colors.text, anchor = "start" }: TextStyle): string =>
    `<text x="${x}" y="${y}" font-family="${FONT_FAMILY}" font-size="${size}" font-weight="${weight}" letter-spacing="${-0.02 * size}"
        fill="${color}" text-anchor="${anchor}">${text}</text>`

export const drawCaption = (firstLine: string, secondLine: string): string =>
    drawText(firstLine, CENTER_X, 160, { size: 58, weight: 700, anchor: "middle" }) +
    drawText(secondLine, CENTER_X, 236, { size: 58, weight: 700, anchor: "middle", color: colors.accent })

/** Draws an icon of height `size`, centred on `x` and `y`. */
export const drawIcon = ({ icon }: IconDefinition, x: number, y: number, size: number, color: string = colors.text): string => {
    const [width, height, , , pathData] = icon
    return `<path transform="translate(${x} ${y}) scale(${size / height}) translate(${-width / 2} ${-height / 2})" fill="${color}" d="${pathData}"/>`
}

export const drawCard = (figure: string, unit: string, leftText: string, rightText: string): string => `
    <rect x="40" y="320" width="640" height="290" rx="36" fill="url(#card)"/>
    ${drawText(`${figure}<tspan font-size="52" dx="8" letter-spacing="0">${unit}</tspan>`, 76, 460, { size: 120, weight: 700 })}
    ${drawText(leftText, 80, 572, { size: 34, weight: 600 })}
    ${drawText(rightText, 640, 572, { size: 34, anchor: "end" })}`

export const drawCardBadge = (icon: IconDefinition, label: string): string => `
    <rect x="436" y="356" width="208" height="60" rx="30" fill="black" opacity="0.3"/>
    ${drawIcon(icon, 472, 386, 26)}
    ${drawText(label, 558, 396, { size: 28, weight: 600, anchor: "middle" })}`

export const drawCardBar = (levelPct: number): string => `
    <rect x="80" y="496" width="560" height="16" rx="8" fill="black" opacity="0.3"/>
    <rect x="80" y="496" width="${(560 * levelPct) / 100}" height="16" rx="8" fill="${colors.text}"/>`

export const drawGlow = (x: number, y: number, color: string): string => `
    <radialGradient id="glow"><stop stop-color="${color}" stop-opacity="0.24"/><stop offset="1" stop-color="${color}" stop-opacity="0"/></radialGradient>
    <ellipse cx="${x}" cy="${y}" rx="330" ry="220" fill="url(#glow)"/>`

/** Draws the 640 × 220 car, with its wheels turned as if it had rolled to `offsetX`. */
export const drawCar = (offsetX: number): string => {
    const wheelAngle = (360 * offsetX) / WHEEL_CIRCUMFERENCE
    const wheels = [136, 506].map((x) => `<use href="#wheel" transform="translate(${x} 160) rotate(${wheelAngle})"/>`)
    return applyTransform(`translate(${offsetX} 0)`, CAR_SVG + wheels.join(""))
}
