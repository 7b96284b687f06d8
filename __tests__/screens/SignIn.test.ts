import { fireEvent, screen } from "@testing-library/react-native"
import { createPhone } from "__tests__/support/phone"
import { launchApp, launchSignedIn, pressButton, pullToRefresh } from "__tests__/support/renderApp"
import { CAR_A, FAKE_CREDENTIALS } from "dev/fakes/cannedData"
import { MINUTE_MS } from "models/time"

const openSignIn = async () => {
    const app = await launchApp(createPhone())
    await pressButton("Skip")

    return app
}

const submitCredentials = async ({ email = FAKE_CREDENTIALS.email, password = FAKE_CREDENTIALS.password } = {}) => {
    fireEvent.changeText(screen.getByLabelText("Email or mobile number"), email)
    fireEvent.changeText(screen.getByLabelText("Password"), password)
    await pressButton("Sign in")
}

test("an email with spaces and capitals signs in", async () => {
    await openSignIn()

    await submitCredentials({ email: " Owner@Example.COM " })

    expect(screen.getByText("AB24 CDE")).toBeOnTheScreen()
})

test("a mobile number is sent as the username", async () => {
    const { api } = await openSignIn()
    const signIn = jest.spyOn(api, "signIn")

    await submitCredentials({ email: "+44 7700 900123" })

    expect(signIn).toHaveBeenCalledWith({ email: "+447700900123", password: FAKE_CREDENTIALS.password })
})

test.each([
    ["tooManySignInAttempts", 15, "Too many sign-in attempts. Try again in 15 min."],
    ["makerRateLimited", 60, "Your car's maker has asked Ursa to pause. Try again in 1 h."]
])("the text of %s for %d minutes gives that time", async (code, minutes, expectedText) => {
    const { api } = await openSignIn()
    api.refuseCalls("signIn", code, minutes * MINUTE_MS)

    await submitCredentials()

    expect(screen.getByText(expectedText)).toBeOnTheScreen()
})

test("the password is sent exactly as typed", async () => {
    const { api } = await openSignIn()
    const signIn = jest.spyOn(api, "signIn")

    await submitCredentials({ password: " Pässword " })

    expect(signIn).toHaveBeenCalledWith({ email: FAKE_CREDENTIALS.email, password: " Pässword " })
})

test.each([
    ["invalidCredentials", "Sign-in failed. Check your details."],
    ["noConnection", "No connection."],
    ["accountActionRequired", /Sign in once at polestar.com/],
    ["tooManySignInAttempts", /Too many sign-in attempts/],
    ["makerUnavailable", /maker is not answering/]
])("the error %s has its own text", async (code, expectedText) => {
    const { api } = await openSignIn()
    api.refuseCalls("signIn", code)

    await submitCredentials()

    expect(screen.getByText(expectedText)).toBeOnTheScreen()
})

test("a failure keeps what the owner typed", async () => {
    await openSignIn()

    await submitCredentials({ password: "wrong" })

    expect(screen.getByLabelText("Password")).toHaveDisplayValue("wrong")
})

test.each([
    [{ email: "owner" }, /Enter an email address/],
    [{ password: "" }, "Enter your password."],
    [{ password: "x".repeat(1025) }, "This password is too long."]
])("invalid input %# is named without a request", async (credentials, expectedText) => {
    const { api } = await openSignIn()

    await submitCredentials(credentials)

    expect(screen.getByText(expectedText)).toBeOnTheScreen()
    expect(api.calls).toEqual([])
})

test("Show password reveals the password", async () => {
    await openSignIn()

    await pressButton("Show password")

    expect(screen.getByLabelText("Password")).toHaveProp("secureTextEntry", false)
})

test("an expired session returns to Sign-in with the reason and the email", async () => {
    const { api } = await launchSignedIn()

    api.revokeTokens()
    await pullToRefresh()

    expect(screen.getByText("Your session has ended. Sign in again.")).toBeOnTheScreen()
    expect(screen.getByLabelText("Email or mobile number")).toHaveDisplayValue(FAKE_CREDENTIALS.email)
})

describe("an account without cars", () => {
    const signInWithoutCars = async () => {
        const app = await openSignIn()
        app.api.cars = []
        await submitCredentials()

        return app
    }

    test("gets an explanation and Sign out", async () => {
        await signInWithoutCars()

        expect(screen.getByText("No cars on this account")).toBeOnTheScreen()
        expect(screen.getByRole("button", { name: "Sign out" })).toBeOnTheScreen()
    })

    test("finds a newly linked car with Try again", async () => {
        const { api } = await signInWithoutCars()
        api.cars = [CAR_A]

        await pressButton("Try again")

        expect(screen.getByText("AB24 CDE")).toBeOnTheScreen()
    })
})
