import { BACKENDS, startSession, VIN } from "__tests__/contract/backends"
import { waitForAssertion } from "__tests__/support/backend"
import { TWO_CAR_ACCOUNT } from "dev/car/fixtures"
import { FAKE_CREDENTIALS } from "dev/fakes/cannedData"
import { randomUUID } from "node:crypto"

const openStream = async (api, accessToken) => {
    const listener = { onState: jest.fn(), onStreamingGroups: jest.fn(), onCommandResult: jest.fn(), onClose: jest.fn() }

    await api.openLiveStream(accessToken, VIN, listener, new AbortController().signal)

    return listener
}

describe.each(BACKENDS)("%s", (_name, startBackend) => {
    const signIn = async () => {
        const { api } = await startBackend(TWO_CAR_ACCOUNT)

        return { api, ...(await api.signIn(FAKE_CREDENTIALS)) }
    }

    describe("session", () => {
        it("rejects a wrong password", async () => {
            const { api } = await startBackend(TWO_CAR_ACCOUNT)

            await expect(api.signIn({ ...FAKE_CREDENTIALS, password: "wrong" })).rejects.toMatchObject({ code: "invalidCredentials" })
        })

        it("rejects an account that needs a one-time code", async () => {
            const { api } = await startBackend({ ...TWO_CAR_ACCOUNT, requiredStep: "login-otp" })

            await expect(api.signIn(FAKE_CREDENTIALS)).rejects.toMatchObject({ code: "accountActionRequired" })
        })

        it("rejects an expired access token", async () => {
            const { getState, expireAccessTokens } = await startSession(startBackend)

            expireAccessTokens()

            await expect(getState()).rejects.toMatchObject({ code: "invalidToken" })
        })

        it("exchanges the refresh token for a valid access token", async () => {
            const { api, refreshToken, expireAccessTokens } = await startSession(startBackend)

            expireAccessTokens()
            const { accessToken } = await api.refreshTokens(refreshToken)

            expect(await api.getCars(accessToken)).toMatchObject([{ vin: VIN }])
        })

        it("rejects the refresh token after sign-out", async () => {
            const { api, refreshToken } = await startSession(startBackend)

            await api.signOut(refreshToken)

            await expect(api.refreshTokens(refreshToken)).rejects.toMatchObject({ code: "invalidToken" })
        })
    })

    describe("a background token", () => {
        it("reads the cars and their state", async () => {
            const { api, background } = await signIn()

            expect(await api.getCars(background.accessToken)).toHaveLength(2)
            expect(await api.getCarState(background.accessToken, VIN)).toMatchObject({ vin: VIN })
        })

        it.each([
            ["sendCommand", () => ({ id: randomUUID(), type: "unlock", createdAt: new Date().toISOString() })],
            ["getCommandResult", () => randomUUID()],
            ["getStations", () => ({ lat: 51.5, lon: -0.1 })]
        ])("is refused by %s", async (method, createArgument) => {
            const { api, background } = await signIn()

            await expect(api[method](background.accessToken, VIN, createArgument())).rejects.toMatchObject({ code: "insufficientScope" })
        })

        it("cannot open the live stream", async () => {
            const { api, background } = await signIn()

            await expect(openStream(api, background.accessToken)).rejects.toThrow("API call failed")
        })

        it("keeps its scope in a refresh, even beside a full token", async () => {
            const { api, background, refreshToken } = await signIn()

            const { accessToken } = await api.refreshTokens(background.refreshToken, refreshToken)

            await expect(api.getCommandResult(accessToken, VIN, randomUUID())).rejects.toMatchObject({ code: "insufficientScope" })
        })

        it("signs the whole session out", async () => {
            const { api, accessToken, background } = await signIn()

            await api.signOut(background.refreshToken)

            await expect(api.getCars(accessToken)).rejects.toMatchObject({ code: "invalidToken" })
        })
    })

    describe("a full refresh token", () => {
        it("can be repeated after a lost response", async () => {
            const { api, refreshToken } = await signIn()
            await api.refreshTokens(refreshToken)

            const { accessToken } = await api.refreshTokens(refreshToken)

            expect(await api.getCars(accessToken)).toHaveLength(2)
        })

        it("stays valid while the background pair rotates", async () => {
            const { api, background, refreshToken } = await signIn()
            const rotated = await api.refreshTokens(background.refreshToken)

            const { accessToken } = await api.refreshTokens(refreshToken, rotated.refreshToken)

            expect(await api.getCars(accessToken)).toHaveLength(2)
        })

        it("is refused once a newer one has been presented", async () => {
            const { api, refreshToken } = await signIn()

            await api.refreshTokens((await api.refreshTokens(refreshToken)).refreshToken)

            await expect(api.refreshTokens(refreshToken)).rejects.toMatchObject({ code: "invalidToken" })
        })
    })

    it("sign-out closes the session's live stream", async () => {
        const { api, accessToken, refreshToken } = await signIn()
        const { onClose } = await openStream(api, accessToken)

        await api.signOut(refreshToken)

        await waitForAssertion(() => expect(onClose).toHaveBeenCalledWith(expect.objectContaining({ code: "invalidToken" })))
    })
})
