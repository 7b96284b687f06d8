export interface Scene {
    durationS: number
    /** Returns the SVG content at `timeS` seconds after the start of the scene. */
    draw: (timeS: number) => string
}

const FADE_DURATION_S = 0.25

/** Rises linearly from 0 at `startS` to 1 after `durationS`. */
export const calculateProgress = (timeS: number, startS: number, durationS: number): number => Math.min(1, Math.max(0, (timeS - startS) / durationS))

/** Like `calculateProgress`, but decelerating. */
export const easeOut = (timeS: number, startS: number, durationS: number): number => 1 - (1 - calculateProgress(timeS, startS, durationS)) ** 3

/** Like `calculateProgress`, but accelerating and then decelerating. */
export const easeInOut = (timeS: number, startS: number, durationS: number): number =>
    (1 - Math.cos(Math.PI * calculateProgress(timeS, startS, durationS))) / 2

export const interpolate = (from: number, to: number, progress: number): number => from + (to - from) * progress

export const applyOpacity = (opacity: number, content: string): string => `<g opacity="${opacity}">${content}</g>`

export const applyTransform = (transform: string, content: string): string => `<g transform="${transform}">${content}</g>`

export const slideIn = (timeS: number, startS: number, content: string): string => {
    const progress = easeOut(timeS, startS, 0.5)
    return applyOpacity(progress, applyTransform(`translate(0 ${interpolate(32, 0, progress)})`, content))
}

export const fadeOut = (timeS: number, endS: number, content: string): string =>
    applyOpacity(1 - easeInOut(timeS, endS - FADE_DURATION_S, FADE_DURATION_S), content)
