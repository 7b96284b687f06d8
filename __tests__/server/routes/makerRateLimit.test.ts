import { createClient, createCommand, matchError, signIn, startSignedIn, waitForAssertion } from "__tests__/support/backend"
import { TEST_LOGINS, TEST_VINS } from "dev/testLogins"

const VIN = TEST_VINS.charging

describe("maker rate limit", () => {
    const startWithMakerRateLimit = async (retryAfterS) => {
        const backend = await startSignedIn()

        backend.control.addFault({ targets: ["battery"], response: "rateLimit", retryAfterS, count: 1 })

        return { ...backend, response: await backend.owner.getState(VIN, "?groups=battery") }
    }

    it("passes on Retry-After", async () => {
        const { response } = await startWithMakerRateLimit(120)

        expect(response).toMatchObject(matchError(429, "makerRateLimited"))
        expect(response.headers.get("retry-after")).toBe("120")
    })

    it("makes no read for the account while it lasts", async () => {
        const { owner, control } = await startWithMakerRateLimit(120)
        const callCount = control.countCalls()
        const syncs = Array.from({ length: 10 }, () => owner.getState(VIN))
        const responses = await Promise.all([...syncs, owner.getCars()])

        for (const response of responses) {
            expect(response).toMatchObject(matchError(429, "makerRateLimited"))
        }

        expect(control.countCalls()).toBe(callCount)
    })

    it("on a background read leaves the owner able to refresh the token and lock the car", async () => {
        const { serverUrl, owner, control } = await startSignedIn()

        control.addFault({ targets: ["odometer"], response: "rateLimit", retryAfterS: 3600, count: 1 })
        await createClient(serverUrl, owner.tokens.background).getState(TEST_VINS.parked, "?groups=odometer")

        const refreshedOwner = createClient(serverUrl, (await owner.refreshTokens()).body)

        expect((await refreshedOwner.sendCommand(TEST_VINS.parked, createCommand("lock"))).status).toBe(202)
    })

    it("on a command suspends the account's commands", async () => {
        const { owner, control } = await startSignedIn()

        control.addFault({ targets: ["command"], response: "rateLimit", count: 1 })
        await owner.sendCommand(VIN, createCommand("lock"))

        expect(await owner.sendCommand(VIN, createCommand("lock"))).toMatchObject(matchError(429, "makerRateLimited"))
        expect(control.countCalls("command")).toBe(1)
    })

    it("also suspends the discovery of the gRPC host", async () => {
        const { owner, control } = await startSignedIn()

        control.addFault({ targets: ["discovery"], response: "rateLimit", count: 1 })
        await owner.getState(VIN)

        expect(await owner.getState(VIN)).toMatchObject(matchError(429, "makerRateLimited"))
    })

    it("does not affect another account", async () => {
        const { serverUrl } = await startWithMakerRateLimit(120)
        const secondOwner = await signIn(serverUrl, TEST_LOGINS.secondOwner)

        expect((await secondOwner.getState(TEST_VINS.secondOwner)).status).toBe(200)
    })

    it("ends after Retry-After", async () => {
        const { owner } = await startWithMakerRateLimit(1)

        await waitForAssertion(async () => expect((await owner.getState(VIN)).status).toBe(200))
    })
})
