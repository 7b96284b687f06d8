import { createClient, createCommand, matchError, startSignedIn, startTestBackend } from "__tests__/support/backend"
import { mockServerClock, refreshTokens } from "__tests__/support/serverSessions"
import { DEV_ENCRYPTION_KEY } from "dev/server/startBackend"
import { APP_CLIENT } from "dev/simulator/clients"
import { TEST_LOGINS, TEST_VINS } from "dev/testLogins"
import { EncryptJWT, jwtDecrypt } from "jose"
import { MINUTE_MS } from "models/time"
import { randomUUID } from "node:crypto"

describe("tokens of version 1.0", () => {
    const encryptToken = (typ, claims) =>
        new EncryptJWT({ accountId: "account", ...claims })
            .setProtectedHeader({ alg: "dir", enc: "A256GCM", typ })
            .encrypt(Uint8Array.from(Buffer.from(DEV_ENCRYPTION_KEY, "base64")))

    const startWithVersion1Tokens = async () => {
        const backend = await startTestBackend()
        const grant = { grantId: randomUUID(), email: TEST_LOGINS.owner.email, clientId: APP_CLIENT.clientId }
        const makerAccessToken = backend.control.tokens.issueToken("access", grant)
        const makerRefreshToken = backend.control.tokens.issueToken("refresh", grant)
        const tokens = {
            accessToken: await encryptToken("ursa-access+jwt", { expiresAt: Date.now() + 30 * MINUTE_MS, makerAccessToken }),
            refreshToken: await encryptToken("ursa-refresh+jwt", { sessionId: randomUUID(), tokenId: randomUUID(), makerRefreshToken })
        }

        return { ...backend, owner: createClient(backend.serverUrl, tokens) }
    }

    it("send a command", async () => {
        const { owner } = await startWithVersion1Tokens()

        expect((await owner.sendCommand(TEST_VINS.parked, createCommand("lock"))).status).toBe(202)
    })

    it("obtain a background pair with a refresh", async () => {
        const { serverUrl, owner } = await startWithVersion1Tokens()
        const { background } = (await owner.refreshTokens()).body

        expect((await createClient(serverUrl, background).getCars()).status).toBe(200)
    })

    it("recover a lost refresh response", async () => {
        const advanceClock = mockServerClock()
        const { owner } = await startWithVersion1Tokens()

        await owner.refreshTokens()
        advanceClock(15 * MINUTE_MS)

        expect((await owner.refreshTokens()).status).toBe(200)
    })

    it("are refused after a sign-out that the maker missed", async () => {
        const { owner, control } = await startWithVersion1Tokens()

        control.addFault({ targets: ["revoke"], response: "unavailable" })
        await owner.signOut()

        expect(await owner.getCars()).toMatchObject(matchError(401, "invalidToken"))
    })
})

it("a full refresh token has the claims that a version 1.0 server requires", async () => {
    const { owner } = await startSignedIn()
    const key = Uint8Array.from(Buffer.from(DEV_ENCRYPTION_KEY, "base64"))
    const { payload } = await jwtDecrypt(owner.tokens.refreshToken, key, { typ: "ursa-refresh+jwt" })

    expect(Object.keys(payload)).toEqual(expect.arrayContaining(["accountId", "sessionId", "tokenId", "makerRefreshToken"]))
})

describe("key rotation", () => {
    const NEW_KEY = Buffer.alloc(32, 7).toString("base64")

    const startWithKeys = async (keyList) => (await startTestBackend({ environment: { TOKEN_ENCRYPTION_KEY: keyList } })).serverUrl

    it("accepts an access token of the second key", async () => {
        const { owner } = await startSignedIn()
        const serverUrl = await startWithKeys(`${NEW_KEY}, ${DEV_ENCRYPTION_KEY}`)

        expect((await createClient(serverUrl, owner.tokens).getCars()).status).toBe(200)
    })

    it("moves a session to the first key at its next refresh", async () => {
        const { owner } = await startSignedIn()
        const tokens = await refreshTokens(await startWithKeys(`${NEW_KEY},${DEV_ENCRYPTION_KEY}`), owner.tokens.refreshToken)

        expect((await createClient(await startWithKeys(NEW_KEY), tokens).refreshTokens()).status).toBe(200)
    })
})
