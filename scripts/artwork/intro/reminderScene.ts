import { faBell } from "@fortawesome/free-solid-svg-icons/faBell"
import { applyTransform, calculateProgress, easeOut, interpolate, type Scene, slideIn } from "scripts/artwork/intro/animation"
import { CENTER_X, drawCaption, drawGlow, drawIcon, drawText } from "scripts/artwork/intro/elements"
import { drawAppIcon } from "scripts/artwork/mark"
import { colors } from "utils/theme"

const REMINDER_TIME_S = 0.8

const drawBell = (timeS: number): string => {
    const progress = calculateProgress(timeS, REMINDER_TIME_S, 1.4)
    const angle = 22 * Math.sin(8 * Math.PI * progress) * (1 - progress)
    return applyTransform(`rotate(${angle} ${CENTER_X} 420)`, drawIcon(faBell, CENTER_X, 500, 170, colors.accent))
}

const drawNotification = (): string => `
    <rect x="40" y="900" width="640" height="170" rx="40" fill="${colors.surfaceRaised}"/>
    ${applyTransform("translate(72 935)", drawAppIcon(100, 24))}
    ${drawText("Nearly charged", 198, 974, { size: 38, weight: 700 })}
    ${drawText("Charging completes at 15:40.", 198, 1022, { size: 32 })}`

export const reminderScene: Scene = {
    durationS: 3,
    draw: (timeS) => {
        const minute = Math.floor(interpolate(24, 30, easeOut(timeS, 0, REMINDER_TIME_S)))
        return [
            drawCaption("A reminder 10 minutes", "before charging ends"),
            drawGlow(CENTER_X, 510, colors.accent),
            drawBell(timeS),
            drawText(`15:${minute}`, 128, 800, { size: 180, weight: 600 }),
            slideIn(timeS, REMINDER_TIME_S, drawNotification())
        ].join("")
    }
}
