/** Plays the bundled intro video once, fitted inside its parent. */
export interface VideoViewProps {
    isPaused: boolean
    onEnd(): void
    onError(): void
}
