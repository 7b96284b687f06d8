import { startStubServer } from "__tests__/support/backendStubServer"
import { OAuthClient } from "server/polestar/identity/OAuthClient"

const CLIENT_CONFIG = { clientId: "client", redirectUri: "app://callback" }
const TOKEN_BODY = { access_token: "access", token_type: "Bearer", expires_in: 300 }

const createOAuthClient = async (tokenResponse) => {
    const { origin } = await startStubServer(({ origin: issuer, pathname }) =>
        pathname === "/token" ? tokenResponse : { body: { issuer, authorization_endpoint: `${issuer}/authorize`, token_endpoint: `${issuer}/token` } }
    )

    return new OAuthClient(origin, CLIENT_CONFIG)
}

describe("OAuthClient.requestTokens", () => {
    const tokenResponse = { body: { ...TOKEN_BODY, refresh_token: "refresh" } }

    it("accepts a token response without an ID token", async () => {
        const client = await createOAuthClient(tokenResponse)
        const tokens = await client.requestTokens(async ({ searchParams }) => new URL(`app://callback?code=1&state=${searchParams.get("state")}`))

        expect(tokens).toMatchObject({ accessToken: "access", subject: undefined })
    })

    it("names the variable when the issuer has no OpenID configuration", async () => {
        const { origin } = await startStubServer(() => ({ status: 404 }))

        await expect(new OAuthClient(origin, CLIENT_CONFIG).requestTokens()).rejects.toThrow("POLESTAR_ISSUER_URL")
    })

    it("refuses a callback with another state", async () => {
        const client = await createOAuthClient(tokenResponse)

        await expect(client.requestTokens(async () => new URL("app://callback?code=1&state=other"))).rejects.toMatchObject({
            code: "makerUnavailable"
        })
    })
})

describe("OAuthClient.refreshTokens", () => {
    it("keeps the refresh token when the response has none", async () => {
        const client = await createOAuthClient({ body: TOKEN_BODY })

        expect((await client.refreshTokens("previous")).refreshToken).toBe("previous")
    })

    it.each([
        ["invalidToken", { status: 401, body: { error: "expired_token" } }],
        ["invalidToken", { status: 401, headers: { "www-authenticate": 'Basic realm="maker"' }, body: { error: "invalid_grant" } }],
        ["makerUnavailable", { status: 401, body: { error: "invalid_client" } }],
        ["makerUnavailable", { status: 403, body: "<html>Blocked</html>" }],
        ["makerUnavailable", { status: 200, body: {} }],
        ["makerRateLimited", { status: 429 }]
    ])("rejects with %s for %j", async (code, tokenResponse) => {
        const client = await createOAuthClient(tokenResponse)

        await expect(client.refreshTokens("previous")).rejects.toMatchObject({ code })
    })
})
