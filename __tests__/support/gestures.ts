import { fireEvent, screen } from "@testing-library/react-native"
import { advanceApp, applyChange } from "__tests__/support/renderApp"
import { createGestureController } from "react-native-gesture-handler/jest-utils"

/** The hold of 1.5 s, plus the frame in which it completes. */
export const FULL_HOLD_MS = 1550
const TRACK_WIDTH = 200

export const beginHold = async (type: string) => {
    const gesture = createGestureController(`hold-${type}`)
    await applyChange(() => gesture.begin())

    return gesture
}

export const holdAction = async (type: string, durationMs = FULL_HOLD_MS) => {
    const gesture = await beginHold(type)

    await advanceApp(durationMs)
    await applyChange(() => gesture.fail())
}

/** Moves a slider's thumb by `trackFraction` of its track, and keeps the finger down. */
export const moveSlider = async (type: string, title: string, trackFraction: number) => {
    fireEvent(screen.getByRole("button", { name: title }), "layout", { nativeEvent: { layout: { width: TRACK_WIDTH } } })
    const gesture = createGestureController(`slide-${type}`)

    await applyChange(() => {
        gesture.begin()
        gesture.activate()
        gesture.update({ translationX: TRACK_WIDTH * trackFraction })
    })

    return gesture
}

export const swipeOverview = (translationX: number) =>
    applyChange(() => {
        const gesture = createGestureController("horizontal-swipe")

        gesture.begin()
        gesture.activate()
        gesture.end({ translationX })
    })
