import { createClient, createCommand, matchError, signIn, startSignedIn } from "__tests__/support/backend"
import { refreshTokens, requestRefresh } from "__tests__/support/serverSessions"
import { TEST_LOGINS, TEST_VINS } from "dev/testLogins"

const VIN = TEST_VINS.parked
const TOO_MANY_REQUESTS = matchError(429, "tooManyRequests")

const createInventedVin = (index) => `YSMFAKE${String(index).padStart(10, "0")}`
const sendReadFlood = (client) => Promise.all(Array.from({ length: 190 }, () => client.getState(VIN, "?groups=odometer")))

it("800 commands to invented VINs make 40 maker calls", async () => {
    const { owner, control } = await startSignedIn()
    const responses = []

    for (let index = 0; index < 800; index++) {
        responses.push(await owner.sendCommand(createInventedVin(index), createCommand("lock")))
    }

    expect(responses.at(-1)).toMatchObject(matchError(429, "tooManyCommands"))
    expect(control.countCalls("cars")).toBe(40)
})

describe("a flood of reads", () => {
    it("of one car reaches the maker 180 times", async () => {
        const { owner, control } = await startSignedIn()

        await sendReadFlood(owner)

        expect(await owner.getState(VIN)).toMatchObject(TOO_MANY_REQUESTS)
        expect(control.countCalls("odometer")).toBe(180)
    })

    it("of invented VINs is refused after 600", async () => {
        const { owner, control } = await startSignedIn()

        // The maker's own limit keeps these reads short.
        control.addFault({ targets: ["odometer"], response: "rateLimit" })

        for (let index = 0; index < 600; index++) {
            await owner.getState(createInventedVin(index), "?groups=odometer")
        }

        expect(await owner.getCars()).toMatchObject(TOO_MANY_REQUESTS)
    })

    it("does not block another car", async () => {
        const { owner } = await startSignedIn()

        await sendReadFlood(owner)

        expect((await owner.getState(TEST_VINS.charging)).status).toBe(200)
    })

    it("does not block the account's second phone", async () => {
        const { serverUrl, owner } = await startSignedIn()

        await sendReadFlood(owner)

        expect((await (await signIn(serverUrl)).getState(VIN)).status).toBe(200)
    })

    it("also refuses a new live stream", async () => {
        const { owner } = await startSignedIn()

        await sendReadFlood(owner)

        expect(await (await owner.connectLiveSocket(VIN)).closeEvent).toEqual({ code: 4429, reason: "tooManyRequests" })
    })

    it("does not block a command", async () => {
        const { owner } = await startSignedIn()

        await sendReadFlood(owner)

        expect((await owner.sendCommand(VIN, createCommand("lock"))).status).toBe(202)
    })

    it("does not block another account", async () => {
        const { serverUrl, owner } = await startSignedIn()

        await sendReadFlood(owner)

        expect((await (await signIn(serverUrl, TEST_LOGINS.secondOwner)).getCars()).status).toBe(200)
    })

    it("with a background token does not block the full token", async () => {
        const { serverUrl, owner } = await startSignedIn()

        await sendReadFlood(createClient(serverUrl, owner.tokens.background))

        expect((await owner.getCars()).status).toBe(200)
    })
})

it("the 61st refresh of a session in a minute is refused", async () => {
    const { serverUrl, owner } = await startSignedIn()
    let { tokens } = owner

    for (let refreshCount = 0; refreshCount < 60; refreshCount++) {
        tokens = await refreshTokens(serverUrl, tokens.refreshToken)
    }

    expect(await requestRefresh(serverUrl, tokens.refreshToken)).toMatchObject(TOO_MANY_REQUESTS)
})
