import {
    createClient,
    matchError,
    sendRequest,
    signIn,
    startSignedIn,
    startTestBackend,
    startWithShortTimeouts,
    waitForAssertion
} from "__tests__/support/backend"

const INVALID_TOKEN = matchError(401, "invalidToken")

const alterToken = (token) => token.slice(0, 150) + (token[150] === "A" ? "B" : "A") + token.slice(151)

describe("access token", () => {
    it("is required", async () => {
        const { serverUrl } = await startTestBackend()

        expect(await sendRequest("GET", `${serverUrl}/cars`)).toMatchObject(INVALID_TOKEN)
    })

    it.each([
        ["altered", ({ accessToken }) => alterToken(accessToken)],
        ["a refresh token", ({ refreshToken }) => refreshToken],
        ["malformed", () => "token"]
    ])("is refused when it is %s", async (_description, getToken) => {
        const { serverUrl, owner } = await startSignedIn()

        expect(await createClient(serverUrl, { accessToken: getToken(owner.tokens) }).getCars()).toMatchObject(INVALID_TOKEN)
    })

    it("is refused without a maker call when it has expired", async () => {
        const { serverUrl, control } = await startTestBackend()

        control.tokens.accessTokenLifetimeS = 0

        expect(await (await signIn(serverUrl)).getCars()).toMatchObject(INVALID_TOKEN)
        expect(control.countCalls("cars")).toBe(0)
    })

    it("is refused when the maker rejects the token inside it", async () => {
        const { owner, control } = await startSignedIn()

        control.expireTokens("access")

        expect(await owner.getCars()).toMatchObject(INVALID_TOKEN)
    })

    it("is refused by a server with another key", async () => {
        const { owner } = await startSignedIn()
        const { serverUrl } = await startTestBackend({ environment: { TOKEN_ENCRYPTION_KEY: Buffer.alloc(32, 7).toString("base64") } })

        expect(await createClient(serverUrl, owner.tokens).getCars()).toMatchObject(INVALID_TOKEN)
    })
})

describe("refresh", () => {
    it("returns tokens that read the cars and their images", async () => {
        const { serverUrl, owner, control } = await startSignedIn()

        control.expireTokens("access")

        const { body } = await createClient(serverUrl, (await owner.refreshTokens()).body).getCars()

        expect(body.cars[0].imageUrl).toMatch(/white\.png$/)
    })

    it("uses the rotated maker token for the next refresh", async () => {
        const { serverUrl, owner } = await startSignedIn()
        const response = await createClient(serverUrl, (await owner.refreshTokens()).body).refreshTokens()

        expect(response).toMatchObject({ status: 200, body: { accountId: owner.tokens.accountId } })
    })

    it("makes one maker call for three concurrent requests", async () => {
        const { owner, control } = await startSignedIn()

        await Promise.all([owner.refreshTokens(), owner.refreshTokens(), owner.refreshTokens()])

        expect(control.countCalls("refresh")).toBe(1)
    })

    it("succeeds for each of three concurrent requests", async () => {
        const { owner } = await startSignedIn()
        const responses = await Promise.all([owner.refreshTokens(), owner.refreshTokens(), owner.refreshTokens()])

        for (const response of responses) {
            expect(response.status).toBe(200)
        }
    })

    it("repeats its result without a maker call for an app that lost the response", async () => {
        const { owner, control } = await startSignedIn()
        const { expiresAt } = (await owner.refreshTokens()).body

        expect(await owner.refreshTokens()).toMatchObject({ status: 200, body: { expiresAt } })
        expect(control.countCalls("refresh")).toBe(1)
    })

    it.each([0, 1])("accepts the tokens of response %i of two concurrent requests", async (responseIndex) => {
        const { serverUrl, owner } = await startSignedIn()
        const responses = await Promise.all([owner.refreshTokens(), owner.refreshTokens()])
        const client = createClient(serverUrl, responses[responseIndex].body)

        expect((await client.getCars()).status).toBe(200)
        expect((await client.refreshTokens()).status).toBe(200)
    })

    it("succeeds after a maker outage", async () => {
        const { owner, control } = await startSignedIn()

        control.addFault({ targets: ["refresh"], response: "unavailable", count: 1 })

        expect(await owner.refreshTokens()).toMatchObject(matchError(502, "makerUnavailable"))
        expect((await owner.refreshTokens()).status).toBe(200)
    })

    it("keeps a maker response that arrives after the timeout", async () => {
        const { owner, control } = await startWithShortTimeouts({ makerCallTimeoutMs: 50, secondaryCallTimeoutMs: 50 })

        control.addFault({ targets: ["refresh"], delayMs: 300 })

        expect(await owner.refreshTokens()).toMatchObject(matchError(504, "makerTimeout"))
        await waitForAssertion(async () => expect((await owner.refreshTokens()).status).toBe(200))
        expect(control.countCalls("refresh")).toBe(1)
    })

    it("is refused when the maker rejects its token", async () => {
        const { owner, control } = await startSignedIn()

        control.expireTokens("refresh")

        expect(await owner.refreshTokens()).toMatchObject(INVALID_TOKEN)
    })

    it.each([
        ["an altered token", ({ refreshToken }) => alterToken(refreshToken)],
        ["an access token", ({ accessToken }) => accessToken]
    ])("is refused for %s", async (_description, getToken) => {
        const { serverUrl, owner } = await startSignedIn()

        expect(await createClient(serverUrl, { refreshToken: getToken(owner.tokens) }).refreshTokens()).toMatchObject(INVALID_TOKEN)
    })
})

describe("sign-out", () => {
    it("revokes the session at the maker", async () => {
        const { owner } = await startSignedIn()

        expect((await owner.signOut()).status).toBe(204)
        expect(await owner.refreshTokens()).toMatchObject(INVALID_TOKEN)
    })

    it("revokes the tokens of a refresh whose response the app lost", async () => {
        const { serverUrl, owner } = await startSignedIn()
        const lostTokens = (await owner.refreshTokens()).body

        await owner.signOut()

        expect(await createClient(serverUrl, lostTokens).refreshTokens()).toMatchObject(INVALID_TOKEN)
    })

    it("discards the retained result of an earlier refresh", async () => {
        const { serverUrl, owner } = await startSignedIn()

        await createClient(serverUrl, (await owner.refreshTokens()).body).signOut()

        expect(await owner.refreshTokens()).toMatchObject(INVALID_TOKEN)
    })

    it("leaves the account signed in on another phone", async () => {
        const { serverUrl, owner } = await startSignedIn()
        const otherPhone = await signIn(serverUrl)

        await owner.signOut()

        expect((await otherPhone.refreshTokens()).status).toBe(200)
    })
})
