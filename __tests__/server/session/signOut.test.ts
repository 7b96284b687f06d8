import { createClient, createCommand, matchError, signIn, startSignedIn, waitForAssertion, waitUntil } from "__tests__/support/backend"
import { refreshTokens, requestRefresh, requestSignOut } from "__tests__/support/serverSessions"
import { TEST_VINS } from "dev/testLogins"
import { MemoryState } from "server/sharedState/MemoryState"

const VIN = TEST_VINS.parked
const INVALID_TOKEN = matchError(401, "invalidToken")

describe("sign-out while the maker's revocation fails", () => {
    const startWithFailingRevocation = async () => {
        const backend = await startSignedIn()

        backend.control.addFault({ targets: ["revoke"], response: "unavailable" })

        return backend
    }

    it("succeeds", async () => {
        const { owner } = await startWithFailingRevocation()

        expect((await owner.signOut()).status).toBe(204)
    })

    it.each([
        ["a read", (client) => client.getState(VIN)],
        ["a command", (client) => client.sendCommand(VIN, createCommand("unlock"))],
        ["a refresh", (client) => client.refreshTokens()]
    ])("refuses %s with a copy of either pair", async (_description, callApi) => {
        const { serverUrl, owner } = await startWithFailingRevocation()

        await owner.signOut()

        expect(await callApi(owner)).toMatchObject(INVALID_TOKEN)
        expect(await callApi(createClient(serverUrl, owner.tokens.background))).toMatchObject(INVALID_TOKEN)
    })

    it("ends the full pair when only the background token is presented", async () => {
        const { serverUrl, owner } = await startWithFailingRevocation()

        await requestSignOut(serverUrl, owner.tokens.background.refreshToken)

        expect(await owner.getCars()).toMatchObject(INVALID_TOKEN)
    })

    it("closes the session's live stream", async () => {
        const { owner } = await startWithFailingRevocation()
        const live = await owner.openLiveStream(VIN)

        await owner.signOut()

        expect(await live.closeEvent).toEqual({ code: 4401, reason: "invalidToken" })
    })

    it("leaves another phone's live stream open", async () => {
        const { serverUrl, owner, control } = await startWithFailingRevocation()
        const live = await (await signIn(serverUrl)).openLiveStream(VIN)

        await owner.signOut()
        control.updateCar(VIN, { rangeKm: 123 })

        await waitForAssertion(() => expect(live.getStates().at(-1).rangeKm).toBe(123))
    })
})

// After a restart the server has forgotten the sign-out, so only the maker can refuse a token.
describe("revocation at the maker", () => {
    it("is retried", async () => {
        const { owner, control, restartServer } = await startSignedIn({ timings: { signOutRetryDelayMs: 1 } })

        control.addFault({ targets: ["revoke"], response: "unavailable", count: 2 })
        await owner.signOut()
        await waitUntil(() => control.countCalls("revoke") === 3)
        await restartServer()

        expect(await owner.refreshTokens()).toMatchObject(INVALID_TOKEN)
    })

    it("uses backgroundRefreshToken when that holds the newest maker token", async () => {
        const { serverUrl, owner, restartServer } = await startSignedIn()
        const background = await refreshTokens(serverUrl, owner.tokens.background.refreshToken)

        await restartServer()
        await requestSignOut(serverUrl, owner.tokens.refreshToken, background.refreshToken)
        await restartServer()

        expect(await requestRefresh(serverUrl, background.refreshToken)).toMatchObject(INVALID_TOKEN)
    })

    it("covers the tokens of a refresh that was in progress", async () => {
        const { serverUrl, owner, control, restartServer } = await startSignedIn()

        control.addFault({ targets: ["refresh"], delayMs: 100, count: 1 })

        const refresh = refreshTokens(serverUrl, owner.tokens.refreshToken)

        await waitUntil(() => control.countCalls("refresh") === 1)
        await owner.signOut()
        await restartServer()

        expect(await requestRefresh(serverUrl, (await refresh).refreshToken)).toMatchObject(INVALID_TOKEN)
    })
})

it("a sign-out deletes the session's stored maker tokens", async () => {
    const { owner } = await startSignedIn()
    const setValue = jest.spyOn(MemoryState.prototype, "setValue")

    await owner.refreshTokens()

    const [state] = setValue.mock.contexts
    const [linkKey] = setValue.mock.lastCall

    await owner.signOut()

    expect(await state.getValue(linkKey)).toBeUndefined()
})
