import { applyTransform, type Scene, slideIn } from "scripts/artwork/intro/animation"
import { CENTER_X, drawText } from "scripts/artwork/intro/elements"
import { drawAppIcon } from "scripts/artwork/mark"
import { colors } from "utils/theme"

const ICON_SIZE = 320

export const titleScene: Scene = {
    durationS: 1.8,
    draw: (timeS) =>
        [
            applyTransform(`translate(${CENTER_X - ICON_SIZE / 2} 330)`, drawAppIcon(ICON_SIZE, 72)),
            slideIn(timeS, 0.15, drawText("Ursa", CENTER_X, 810, { size: 128, weight: 700, anchor: "middle" })),
            slideIn(timeS, 0.3, drawText("Your car, at a glance.", CENTER_X, 890, { size: 44, anchor: "middle", color: colors.textSecondary }))
        ].join("")
}
