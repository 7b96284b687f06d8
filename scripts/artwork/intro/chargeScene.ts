import { faBolt } from "@fortawesome/free-solid-svg-icons/faBolt"
import { applyOpacity, applyTransform, easeInOut, easeOut, interpolate, type Scene } from "scripts/artwork/intro/animation"
import { CENTER_X, drawCaption, drawCar, drawCard, drawCardBadge, drawCardBar, drawGlow, drawIcon } from "scripts/artwork/intro/elements"
import { colors } from "utils/theme"

const CABLE_PATH_DATA = "M76 880C76 1110 208 1110 208 892"

const drawCharger = (): string => `
    <rect x="46" y="770" width="60" height="222" rx="16" fill="${colors.surfaceRaised}"/>
    ${drawIcon(faBolt, 76, 816, 38, colors.charging)}`

const drawCable = (timeS: number): string => `
    <g fill="none" stroke-linecap="round">
        <path d="${CABLE_PATH_DATA}" stroke="${colors.station}" stroke-width="12"/>
        <path d="${CABLE_PATH_DATA}" stroke="${colors.charging}" stroke-width="7" stroke-dasharray="16 24" stroke-dashoffset="${-110 * timeS}"/>
    </g>
    <circle cx="208" cy="892" r="12" fill="${colors.charging}"/>`

export const chargeScene: Scene = {
    durationS: 3.1,
    draw: (timeS) => {
        const cableOpacity = easeOut(timeS, 0.8, 0.4)
        const chargeProgress = easeInOut(timeS, 0.9, 1.5)
        const levelPct = interpolate(41, 64, chargeProgress)
        const rangeKm = interpolate(198, 312, chargeProgress)
        return [
            drawCaption("Your charge,", "at a glance"),
            drawCard(levelPct.toFixed(0), "%", `${rangeKm.toFixed(0)} km`, "Complete at 15:40"),
            drawCardBar(levelPct),
            applyOpacity(cableOpacity, drawCardBadge(faBolt, "Charging") + drawGlow(CENTER_X, 900, colors.charging)),
            drawCharger(),
            applyTransform("translate(130 824) scale(0.8)", drawCar(interpolate(70, 0, easeOut(timeS, 0, 0.9)))),
            applyOpacity(cableOpacity, drawCable(timeS))
        ].join("")
    }
}
