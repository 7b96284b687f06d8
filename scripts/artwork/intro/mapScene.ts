import type { IconDefinition } from "@fortawesome/fontawesome-common-types"
import { faBolt } from "@fortawesome/free-solid-svg-icons/faBolt"
import { faCar } from "@fortawesome/free-solid-svg-icons/faCar"
import { faDiamondTurnRight } from "@fortawesome/free-solid-svg-icons/faDiamondTurnRight"
import { applyTransform, easeOut, interpolate, type Scene, slideIn } from "scripts/artwork/intro/animation"
import { drawCaption, drawIcon, drawText } from "scripts/artwork/intro/elements"
import { colors } from "utils/theme"

const SELECTION_TIME_S = 1

const drawMap = (): string => `
    <clipPath id="map"><rect x="40" y="320" width="640" height="860" rx="36"/></clipPath>
    <g clip-path="url(#map)" fill="none">
        <rect width="100%" height="100%" fill="${colors.surface}"/>
        <path d="M0 930C200 820 380 1010 720 890" stroke="${colors.primary}" stroke-width="80" opacity="0.25"/>
        <path d="M140 300L230 1200M600 300L550 1200M0 660L720 540" stroke="${colors.surfaceRaised}" stroke-width="18"/>
        <path d="M370 300L400 860M0 460L720 380M0 830L720 750" stroke="${colors.surfaceRaised}" stroke-width="8"/>
    </g>`

const drawPin = (icon: IconDefinition, fill: string, x: number, y: number, scale = 1): string =>
    applyTransform(
        `translate(${x} ${y}) scale(${scale})`,
        `<circle r="38" fill="${fill}" stroke="${colors.text}" stroke-width="4"/>${drawIcon(icon, 0, 0, 36)}`
    )

const drawStationPanel = (): string => `
    <rect x="60" y="1010" width="600" height="150" rx="28" fill="${colors.background}"/>
    ${drawText("Castle Street car park", 92, 1076, { size: 38, weight: 700 })}
    ${drawText("450 m · up to 50 kW", 92, 1122, { size: 32, color: colors.textSecondary })}
    <circle cx="586" cy="1085" r="46" fill="${colors.primary}"/>
    ${drawIcon(faDiamondTurnRight, 586, 1085, 44)}`

export const mapScene: Scene = {
    durationS: 2.6,
    draw: (timeS) =>
        [
            drawCaption("Find your car", "and chargers nearby"),
            drawMap(),
            drawPin(faCar, "url(#card)", 320, 680, 1.5),
            slideIn(timeS, 0.3, drawPin(faBolt, colors.station, 160, 470)),
            slideIn(timeS, 0.4, drawPin(faBolt, colors.station, 560, 420)),
            slideIn(timeS, 0.5, drawPin(faBolt, colors.station, 520, 790, interpolate(1, 1.35, easeOut(timeS, SELECTION_TIME_S, 0.4)))),
            slideIn(timeS, SELECTION_TIME_S, drawStationPanel())
        ].join("")
}
