export type HapticEffect = "holdStarted" | "holdCompleted" | "success" | "error"

export interface Haptics {
    play(effect: HapticEffect): void
}
