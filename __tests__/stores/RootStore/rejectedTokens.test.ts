import { advanceTime, startSignedIn } from "__tests__/support/phone"
import { MINUTE_MS } from "models/time"

describe("a live stream that rejects every token for a minute, while refreshes succeed,", () => {
    const rejectStreams = async () => {
        const app = await startSignedIn()
        app.root.settingsStore.setLiveUpdates(true)

        for (let second = 0; second < 60; second++) {
            await advanceTime(1000)
            app.api.dropStreams("invalidToken")
        }

        return app
    }

    test("causes at most three refreshes", async () => {
        const { api } = await rejectStreams()

        expect(api.getCalls("refreshTokens").length).toBeLessThanOrEqual(3)
    })

    test("leaves the owner signed in and able to send a command", async () => {
        const { api, car } = await rejectStreams()

        await car.actionStore.requestAction({ type: "lock" })

        expect(api.getCalls("sendCommand")).toMatchObject([{ isAccepted: true }])
    })
})

test("reads recover by themselves after ten minutes in which they rejected every token", async () => {
    const { api, car } = await startSignedIn()
    api.refuseCalls("getCarState", "invalidToken")
    await advanceTime(10 * MINUTE_MS)
    expect(car.syncStore.errorCode).toBe("makerUnavailable")

    api.acceptCalls("getCarState")
    await advanceTime(MINUTE_MS)

    expect(car.syncStore.errorCode).toBeNull()
})
