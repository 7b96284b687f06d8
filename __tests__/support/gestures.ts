import { fireEvent, screen } from "@testing-library/react-native"
import { advanceApp, applyChange } from "__tests__/support/renderApp"
import { createGestureController, getByGestureTestId } from "react-native-gesture-handler/jest-utils"

/** The hold of 1.5 s, plus the frame in which it completes. */
export const FULL_HOLD_MS = 1550
const TRACK_WIDTH = 200

/** Does the native recogniser's job: it activates the gesture after the gesture's own minimum duration. Returns a function that lifts the finger. */
export const beginHold = async (type: string) => {
    const gesture = getByGestureTestId(`hold-${type}`)
    const controller = createGestureController(gesture)
    const activationTimer = setTimeout(() => controller.activate(), gesture.config.minDurationMs)

    await applyChange(() => controller.begin())

    return () => {
        clearTimeout(activationTimer)
        controller.cancel()
    }
}

export const holdAction = async (type: string, durationMs = FULL_HOLD_MS) => {
    const liftFinger = await beginHold(type)

    await advanceApp(durationMs)
    await applyChange(liftFinger)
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
