import { createClient, createCommand, matchError, startSignedIn } from "__tests__/support/backend"
import { refreshTokens } from "__tests__/support/serverSessions"
import { TEST_VINS } from "dev/testLogins"
import { decodeProtectedHeader } from "jose"
import { randomUUID } from "node:crypto"
import { subscribe, unsubscribe } from "node:diagnostics_channel"

const VIN = TEST_VINS.parked
const INSUFFICIENT_SCOPE = matchError(403, "insufficientScope")

/** Also returns the routes that the server registered, so that a new route cannot escape the test. */
const startAndListRoutes = async () => {
    const routes = []
    const listRoutes = ({ fastify }) => fastify.addHook("onRoute", ({ method, url }) => routes.push({ fastify, method, url }))

    subscribe("fastify.initialization", listRoutes)

    const backend = await startSignedIn().finally(() => unsubscribe("fastify.initialization", listRoutes))

    return { ...backend, routes: routes.filter(({ fastify }) => fastify.listeningOrigin === backend.serverUrl) }
}

describe("background access token", () => {
    it("is refused by every route under /cars except the car list and the state", async () => {
        const { serverUrl, owner, routes } = await startAndListRoutes()
        const client = createClient(serverUrl, owner.tokens.background)
        const httpRoutes = routes.filter(({ url }) => url.startsWith("/cars") && url !== "/cars/:vin/live")
        const statusByOpenRoute = {}

        for (const { method, url } of httpRoutes) {
            const { status } = await client.callApi(method, url.replace(":vin", VIN).replace(":id", randomUUID()))

            if (status !== 403) {
                statusByOpenRoute[`${method} ${url}`] = status
            }
        }

        expect(statusByOpenRoute).toEqual({ "GET /cars": 200, "HEAD /cars": 200, "GET /cars/:vin/state": 200, "HEAD /cars/:vin/state": 200 })
    })

    it("sends no command to the maker", async () => {
        const { serverUrl, owner, control } = await startSignedIn()

        expect(await createClient(serverUrl, owner.tokens.background).sendCommand(VIN, createCommand("unlock"))).toMatchObject(INSUFFICIENT_SCOPE)
        expect(control.countCalls("command")).toBe(0)
    })

    it("receives no live message", async () => {
        const { serverUrl, owner } = await startSignedIn()
        const live = await createClient(serverUrl, owner.tokens.background).connectLiveSocket(VIN)

        expect(await live.closeEvent).toEqual({ code: 4403, reason: "insufficientScope" })
        expect(live.messages).toEqual([])
    })
})

describe("background refresh token", () => {
    it("returns one pair, which reads the state", async () => {
        const { serverUrl, owner } = await startSignedIn()
        const tokens = await refreshTokens(serverUrl, owner.tokens.background.refreshToken)

        expect(tokens.background).toBeUndefined()
        expect((await createClient(serverUrl, tokens).getState(VIN)).status).toBe(200)
    })

    it("keeps its scope over several refreshes", async () => {
        const { serverUrl, owner } = await startSignedIn()
        const { refreshToken } = await refreshTokens(serverUrl, owner.tokens.background.refreshToken)
        const tokens = await refreshTokens(serverUrl, refreshToken)

        expect(await createClient(serverUrl, tokens).sendCommand(VIN, createCommand("unlock"))).toMatchObject(INSUFFICIENT_SCOPE)
    })

    it("keeps its scope when it follows a full refresh of the same generation", async () => {
        const { serverUrl, owner } = await startSignedIn()

        await owner.refreshTokens()

        const tokens = await refreshTokens(serverUrl, owner.tokens.background.refreshToken)

        expect(await createClient(serverUrl, tokens).sendCommand(VIN, createCommand("unlock"))).toMatchObject(INSUFFICIENT_SCOPE)
    })

    it("keeps its scope when backgroundRefreshToken is a full token", async () => {
        const { serverUrl, owner } = await startSignedIn()
        const tokens = await refreshTokens(serverUrl, owner.tokens.background.refreshToken, owner.tokens.refreshToken)

        expect(await createClient(serverUrl, tokens).sendCommand(VIN, createCommand("unlock"))).toMatchObject(INSUFFICIENT_SCOPE)
    })
})

it.each(["accessToken", "refreshToken"])("the background %s has another JWE type than the full one", async (tokenName) => {
    const { tokens } = (await startSignedIn()).owner

    expect(decodeProtectedHeader(tokens.background[tokenName]).typ).not.toBe(decodeProtectedHeader(tokens[tokenName]).typ)
})
