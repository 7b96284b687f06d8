import { fireEvent, render, screen } from "@testing-library/react-native"
import { answerConfirmation } from "__tests__/support/confirmation"
import { beginHold, FULL_HOLD_MS, holdAction, moveSlider } from "__tests__/support/gestures"
import { createPhone, silenceErrorLog } from "__tests__/support/phone"
import { advanceApp, applyChange, launchSignedIn, NATIVE_VIEWS, resizeWindow, switchCar, UNFOLDED_WINDOW } from "__tests__/support/renderApp"
import { CAR_A, CAR_B } from "dev/fakes/cannedData"
import { createElement } from "react"
import { createGestureController } from "react-native-gesture-handler/jest-utils"
import { ReducedMotionConfig, ReduceMotion } from "react-native-reanimated"

const getSentTypes = (api) => api.getCalls("sendCommand").map(({ request }) => request.type)

describe("hold button", () => {
    test.each(["lock", "unlock", "boot", "flash"])("a full hold sends %s once, however long the finger stays", async (type) => {
        const { api } = await launchSignedIn()

        await holdAction(type, 8000)

        expect(getSentTypes(api)).toEqual([type])
    })

    test("two short holds do not add up", async () => {
        const { api } = await launchSignedIn()

        await holdAction("unlock", 1000)
        await holdAction("unlock", 1000)

        expect(getSentTypes(api)).toEqual([])
    })

    test("a press whose release event is lost sends nothing", async () => {
        const { api } = await launchSignedIn()

        await applyChange(() => createGestureController("hold-unlock").begin())
        await advanceApp(5000)

        expect(getSentTypes(api)).toEqual([])
    })

    test("the start and the completion each play a haptic", async () => {
        const { phone } = await launchSignedIn()

        await holdAction("lock")

        expect(phone.recorded.hapticEffects).toEqual(["holdStarted", "holdCompleted"])
    })

    test("the hint names the held action", async () => {
        await launchSignedIn()

        await beginHold("boot")

        expect(screen.getByText("Keep holding to unlatch the boot")).toBeOnTheScreen()
    })

    test.each([
        ["a car switch", ({ account }) => applyChange(() => account.carListStore.selectCar(CAR_B.vin))],
        ["a lost connection", ({ phone }) => applyChange(() => phone.network.setOnline(false))],
        ["unfolding", () => resizeWindow(UNFOLDED_WINDOW)]
    ])("%s cancels the hold", async (_event, interruptHold) => {
        const app = await launchSignedIn()
        await beginHold("unlock")
        await advanceApp(500)

        await interruptHold(app)
        await advanceApp(FULL_HOLD_MS)

        expect(app.phone.recorded.hapticEffects).toEqual(["holdStarted"])
    })

    test("a hold that began before a car switch sends nothing to the next car", async () => {
        const { account, api } = await launchSignedIn(createPhone(), { ...NATIVE_VIEWS, MapView: null })
        // Without a map, the dashboard's Flash button stays mounted across a car switch.
        await resizeWindow(UNFOLDED_WINDOW)
        const gesture = createGestureController("hold-flash")
        await applyChange(() => gesture.begin())

        await applyChange(() => account.carListStore.selectCar(CAR_B.vin))
        await advanceApp(FULL_HOLD_MS)
        await applyChange(() => gesture.activate())

        expect(getSentTypes(api)).toEqual([])
    })

    test("a hold that begins after a car switch goes to the selected car", async () => {
        const { api } = await launchSignedIn()
        await switchCar("Polestar 2", "Polestar 3")

        await holdAction("unlock")

        expect(api.getCalls("sendCommand")).toMatchObject([{ vin: CAR_B.vin }])
    })

    test("an unfinished command disables the other actions", async () => {
        await launchSignedIn()

        await holdAction("lock")

        expect(screen.getByRole("button", { name: "Unlock" })).toBeDisabled()
    })

    test("another car's unfinished command leaves the actions enabled", async () => {
        await launchSignedIn()
        await holdAction("lock")

        await switchCar("Polestar 2", "Polestar 3")

        expect(screen.getByRole("button", { name: "Unlock" })).toBeEnabled()
    })

    test("a rejection shows a toast with the reason", async () => {
        const { api } = await launchSignedIn()
        api.commandOutcome = "carOffline"

        await holdAction("lock")
        await advanceApp(5000)

        expect(screen.getByText("The car is offline. It may have no signal.")).toBeOnTheScreen()
    })

    test("an action that the car rules out is disabled, with the reason", async () => {
        const phone = createPhone()
        phone.api.cars = [{ ...CAR_A, capabilities: { ...CAR_A.capabilities, canFlash: false } }]

        await launchSignedIn(phone)

        expect(screen.getByRole("button", { name: "Flash" })).toBeDisabled()
        expect(screen.getByText("Not available on this car: Flash")).toBeOnTheScreen()
    })
})

describe("screen reader", () => {
    test.each([
        ["Confirm", ["unlock"]],
        ["Cancel", []]
    ])("activation followed by %s sends %j", async (answer, expectedTypes) => {
        const { api } = await launchSignedIn()

        fireEvent(screen.getByRole("button", { name: "Unlock" }), "accessibilityAction", { nativeEvent: { actionName: "activate" } })
        await answerConfirmation(answer)

        expect(getSentTypes(api)).toEqual(expectedTypes)
    })
})

describe("slider", () => {
    const launchUnfolded = async () => {
        const app = await launchSignedIn()
        await resizeWindow(UNFOLDED_WINDOW)

        return app
    }

    test.each([
        [1, FULL_HOLD_MS, ["lock"]],
        [1, 800, []],
        [0.5, FULL_HOLD_MS, []]
    ])("a slide to %d of the track, held for %i ms, sends %j", async (trackFraction, durationMs, expectedTypes) => {
        const { api } = await launchUnfolded()

        const gesture = await moveSlider("lock", "Lock", trackFraction)
        await advanceApp(durationMs)
        await applyChange(() => gesture.end())
        await advanceApp(FULL_HOLD_MS)

        expect(getSentTypes(api)).toEqual(expectedTypes)
    })

    test("reduced motion does not shorten the hold", async () => {
        // Reanimated warns that this mode overrides the system setting.
        silenceErrorLog()
        render(createElement(ReducedMotionConfig, { mode: ReduceMotion.Always }))
        const { api } = await launchUnfolded()

        await moveSlider("lock", "Lock", 1)
        await advanceApp(300)

        expect(getSentTypes(api)).toEqual([])
    })

    test("sliding back cancels the hold", async () => {
        const { api } = await launchUnfolded()
        const gesture = await moveSlider("lock", "Lock", 1)

        await applyChange(() => gesture.update({ translationX: 20 }))
        await advanceApp(FULL_HOLD_MS)

        expect(getSentTypes(api)).toEqual([])
    })
})
