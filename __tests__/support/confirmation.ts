import { advanceApp, pressButton } from "__tests__/support/renderApp"
import { DOUBLE_TAP_INTERVAL_MS } from "components/ConfirmSheet"

/** Presses a button of the confirmation that has just opened, once it accepts touches. */
export const answerConfirmation = async (name: string | RegExp) => {
    await advanceApp(DOUBLE_TAP_INTERVAL_MS)
    await pressButton(name)
}
