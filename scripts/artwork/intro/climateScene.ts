import { faFire } from "@fortawesome/free-solid-svg-icons/faFire"
import { applyOpacity, applyTransform, easeInOut, interpolate, type Scene } from "scripts/artwork/intro/animation"
import { CENTER_X, drawCaption, drawCar, drawCard, drawCardBadge, drawCardBar, drawGlow } from "scripts/artwork/intro/elements"
import { colors } from "utils/theme"

const drawHeatWaves = (timeS: number): string =>
    [260, 320, 380]
        .map((x, waveIndex) => {
            const y = 830 + 8 * Math.sin(5 * timeS - waveIndex)
            return `<path d="M${x} ${y}q22 -26 0 -52t0 -52" fill="none" stroke="${colors.warning}" stroke-width="10" stroke-linecap="round"/>`
        })
        .join("")

export const climateScene: Scene = {
    durationS: 2.6,
    draw: (timeS) => {
        const heatProgress = easeInOut(timeS, 0.3, 1.6)
        return [
            drawCaption("Warm or cool the cabin", "before you set off"),
            drawCard(interpolate(4, 21, heatProgress).toFixed(0), "°C", "Cabin", "Quick Heat"),
            drawCardBadge(faFire, "Running"),
            drawCardBar(interpolate(15, 80, heatProgress)),
            applyOpacity(easeInOut(timeS, 0.2, 0.8), drawGlow(CENTER_X, 920, colors.warning) + drawHeatWaves(timeS)),
            applyTransform("translate(40 860)", drawCar(0))
        ].join("")
    }
}
