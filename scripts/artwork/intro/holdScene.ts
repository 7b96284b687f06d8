import type { IconDefinition } from "@fortawesome/fontawesome-common-types"
import { faHandPointer } from "@fortawesome/free-solid-svg-icons/faHandPointer"
import { faLock } from "@fortawesome/free-solid-svg-icons/faLock"
import { faLockOpen } from "@fortawesome/free-solid-svg-icons/faLockOpen"
import { HOLD_DURATION_MS } from "models/command"
import { applyTransform, calculateProgress, easeInOut, easeOut, fadeOut, interpolate, type Scene, slideIn } from "scripts/artwork/intro/animation"
import { CENTER_X, drawCaption, drawCar, drawIcon, drawText } from "scripts/artwork/intro/elements"
import { colors } from "utils/theme"

interface Press {
    label: string
    icon: IconDefinition
    x: number
    startS: number
    endS: number
}

const HOLD_DURATION_S = HOLD_DURATION_MS / 1000
const BUTTON_Y = 890
const RING_RADIUS = 104
const RING_LENGTH = 2 * Math.PI * RING_RADIUS

const COMPLETED_PRESS: Press = { label: "Lock", icon: faLock, x: 225, startS: 0.8, endS: 2.6 }
const CANCELLED_PRESS: Press = { label: "Unlock", icon: faLockOpen, x: 495, startS: 4.1, endS: 4.8 }
const LOCKED_TIME_S = COMPLETED_PRESS.startS + HOLD_DURATION_S
const SECOND_CAPTION_TIME_S = 3.6

/** 0 while the finger is lifted, 1 while it is down. */
const calculatePressure = (timeS: number, { startS, endS }: Press): number => easeOut(timeS, startS - 0.1, 0.2) - easeInOut(timeS, endS, 0.35)

const drawButton = (timeS: number, press: Press): string => {
    const heldProgress = calculateProgress(Math.min(timeS, press.endS), press.startS, HOLD_DURATION_S)
    const ringProgress = heldProgress < 1 ? heldProgress * (1 - easeOut(timeS, press.endS, 0.35)) : 1
    return applyTransform(
        `translate(${press.x} ${BUTTON_Y})`,
        `<circle r="90" fill="${colors.surface}"/>
        <g opacity="${calculatePressure(timeS, press)}" fill="none" stroke-width="13" stroke-linecap="round" transform="rotate(-90)">
            <circle r="90" fill="${colors.primary}"/>
            <circle r="${RING_RADIUS}" stroke="${colors.surfaceRaised}"/>
            <circle r="${RING_RADIUS}" stroke="${colors.text}" stroke-dasharray="${RING_LENGTH * ringProgress} ${RING_LENGTH}"/>
        </g>
        ${drawIcon(press.icon, 0, 0, 66)}
        ${drawText(press.label, 0, -132, { size: 36, weight: 600, anchor: "middle" })}`
    )
}

const drawHand = (timeS: number): string => {
    const pressure = calculatePressure(timeS, COMPLETED_PRESS) + calculatePressure(timeS, CANCELLED_PRESS)
    const x = interpolate(COMPLETED_PRESS.x, CANCELLED_PRESS.x, easeInOut(timeS, CANCELLED_PRESS.startS - 0.8, 0.7))
    const y = BUTTON_Y + interpolate(60, 0, easeOut(timeS, 0, COMPLETED_PRESS.startS)) + interpolate(70, 0, pressure)
    return applyTransform(
        `translate(${x + 98} ${y + 90}) rotate(-28) scale(${interpolate(1.08, 1, pressure)})`,
        `<g stroke="${colors.background}" stroke-width="28" paint-order="stroke">${drawIcon(faHandPointer, 0, 0, 170)}</g>`
    )
}

const drawLockState = (icon: IconDefinition, label: string, color: string): string => `
    <rect x="210" y="320" width="300" height="84" rx="42" fill="${color}" opacity="0.16"/>
    ${drawIcon(icon, 264, 362, 36, color)}
    ${drawText(label, 388, 376, { size: 40, weight: 600, anchor: "middle", color })}`

export const holdScene: Scene = {
    durationS: 6.3,
    draw: (timeS) =>
        [
            fadeOut(timeS, SECOND_CAPTION_TIME_S, drawCaption("Press and hold", "until the ring fills")),
            slideIn(timeS, SECOND_CAPTION_TIME_S, drawCaption("Changed your mind?", "Let go early to cancel")),
            fadeOut(timeS, LOCKED_TIME_S + 0.1, drawLockState(faLockOpen, "Unlocked", colors.warning)),
            slideIn(timeS, LOCKED_TIME_S, drawLockState(faLock, "Locked", colors.charging)),
            applyTransform("translate(40 460)", drawCar(0)),
            drawButton(timeS, COMPLETED_PRESS),
            drawButton(timeS, CANCELLED_PRESS),
            slideIn(timeS, CANCELLED_PRESS.endS, drawText("Cancelled. Still locked.", CENTER_X, 1205, { size: 40, weight: 600, anchor: "middle" })),
            drawHand(timeS)
        ].join("")
}
