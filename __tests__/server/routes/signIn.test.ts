import { matchError, requestSignIn, signIn, startSignedIn, startTestBackend } from "__tests__/support/backend"
import { TEST_LOGINS, TEST_VINS } from "dev/testLogins"
import { tokensSchema } from "models/auth"

const WRONG_CREDENTIALS = { ...TEST_LOGINS.owner, password: "wrong" }

const sendWrongPasswords = async (serverUrl, attemptCount, getEmail = () => TEST_LOGINS.owner.email, headers = {}) => {
    for (let index = 0; index < attemptCount; index++) {
        expect((await requestSignIn(serverUrl, { email: getEmail(index), password: "wrong" }, headers)).status).toBe(401)
    }
}

describe("sign-in", () => {
    it("returns tokens for a correct password", async () => {
        const { owner } = await startSignedIn()

        expect(tokensSchema.safeParse(owner.tokens).error).toBeUndefined()
    })

    it("ignores case and surrounding space in the email", async () => {
        const { serverUrl, owner } = await startSignedIn()
        const { tokens } = await signIn(serverUrl, { ...TEST_LOGINS.owner, email: " Owner@Example.COM " })

        expect(tokens.accountId).toBe(owner.tokens.accountId)
    })

    it("passes the password to the maker exactly as typed", async () => {
        const { serverUrl, control } = await startTestBackend()
        const credentials = { email: "åsa+car@example.com", password: ' p&ss=w+rd%20 "é🔑" ' }

        control.setAccount({ ...credentials, cars: [] })

        expect((await requestSignIn(serverUrl, credentials)).status).toBe(200)
    })

    it("gives an account the same accountId under another encryption key", async () => {
        const first = await startSignedIn()
        const second = await startSignedIn({ environment: { TOKEN_ENCRYPTION_KEY: Buffer.alloc(32, 7).toString("base64") } })

        expect(second.owner.tokens.accountId).toBe(first.owner.tokens.accountId)
    })

    it("keeps concurrent sign-ins of two accounts apart", async () => {
        const { serverUrl } = await startTestBackend()
        const [owner, secondOwner] = await Promise.all([signIn(serverUrl), signIn(serverUrl, TEST_LOGINS.secondOwner)])

        expect(secondOwner.tokens.accountId).not.toBe(owner.tokens.accountId)
        expect((await secondOwner.getCars()).body.cars).toMatchObject([{ vin: TEST_VINS.secondOwner }])
    })

    it("rejects a wrong password, also after the same account has signed in", async () => {
        const { serverUrl } = await startSignedIn()

        expect(await requestSignIn(serverUrl, WRONG_CREDENTIALS)).toMatchObject(matchError(401, "invalidCredentials"))
    })

    it("sends a rejected password to the maker once", async () => {
        const { serverUrl, control } = await startTestBackend()

        await requestSignIn(serverUrl, WRONG_CREDENTIALS)

        expect(control.calls.filter(({ method }) => method.startsWith("POST"))).toHaveLength(1)
    })

    it.each(["login-otp", "terms", "issuerTerms"])("reports the step %s as an action for the owner", async (requiredStep) => {
        const { serverUrl, control } = await startTestBackend()

        control.setAccount({ ...TEST_LOGINS.owner, cars: [], requiredStep })

        expect(await requestSignIn(serverUrl, TEST_LOGINS.owner)).toMatchObject(matchError(403, "accountActionRequired"))
    })

    it.each([
        ["unavailable", 502, "makerUnavailable"],
        ["refuse", 502, "makerUnavailable"],
        ["reset", 502, "makerUnavailable"],
        ["rateLimit", 429, "makerRateLimited"]
    ])("reports the maker fault %s as %i %s", async (response, status, code) => {
        const { serverUrl, control } = await startTestBackend()

        control.addFault({ targets: ["signIn"], response })

        expect(await requestSignIn(serverUrl, TEST_LOGINS.owner)).toMatchObject(matchError(status, code))
    })

    it("times out when the maker does not answer", async () => {
        const { serverUrl, control } = await startTestBackend({ timings: { makerCallTimeoutMs: 100 } })

        control.addFault({ response: "ignore" })

        expect(await requestSignIn(serverUrl, TEST_LOGINS.owner)).toMatchObject(matchError(504, "makerTimeout"))
    })

    it("does not cache a failed discovery", async () => {
        const { serverUrl, control } = await startTestBackend()

        control.addFault({ targets: ["discovery"], response: "unavailable", count: 1 })

        expect((await requestSignIn(serverUrl, TEST_LOGINS.owner)).status).toBe(502)
        expect((await requestSignIn(serverUrl, TEST_LOGINS.owner)).status).toBe(200)
    })
})

describe("sign-in limits", () => {
    const getUnknownEmail = (index) => `unknown${index}@example.com`

    it("refuses an account after 5 failures, whatever the case of its email", async () => {
        const { serverUrl } = await startTestBackend()

        await sendWrongPasswords(serverUrl, 5)

        const response = await requestSignIn(serverUrl, { ...TEST_LOGINS.owner, email: "OWNER@example.com" })

        expect(response).toMatchObject(matchError(429, "tooManySignInAttempts"))
    })

    it("sends Retry-After to an account over the limit", async () => {
        const { serverUrl } = await startTestBackend()

        await sendWrongPasswords(serverUrl, 5)

        const { headers } = await requestSignIn(serverUrl, TEST_LOGINS.owner)

        expect(Number(headers.get("retry-after"))).toBeGreaterThan(0)
    })

    it("makes no maker call for an account over the limit", async () => {
        const { serverUrl, control } = await startTestBackend()

        await sendWrongPasswords(serverUrl, 5)

        const callCount = control.countCalls()

        await requestSignIn(serverUrl, TEST_LOGINS.owner)

        expect(control.countCalls()).toBe(callCount)
    })

    it("applies the account limit to concurrent attempts", async () => {
        const { serverUrl } = await startTestBackend()
        const responses = await Promise.all(Array.from({ length: 8 }, () => requestSignIn(serverUrl, WRONG_CREDENTIALS)))

        expect(responses.filter(({ status }) => status === 401)).toHaveLength(5)
    })

    it("does not count successful sign-ins", async () => {
        const { serverUrl } = await startSignedIn()

        await sendWrongPasswords(serverUrl, 4)

        expect((await requestSignIn(serverUrl, TEST_LOGINS.owner)).status).toBe(200)
    })

    it("refuses an address after 20 failures, whatever X-Forwarded-For says", async () => {
        const { serverUrl } = await startTestBackend()

        await sendWrongPasswords(serverUrl, 20, getUnknownEmail)

        expect(await requestSignIn(serverUrl, TEST_LOGINS.owner, { "x-forwarded-for": "192.0.2.2" })).toMatchObject(
            matchError(429, "tooManySignInAttempts")
        )
    })

    it("counts each client address separately behind a trusted proxy", async () => {
        const { serverUrl } = await startTestBackend({ environment: { TRUST_PROXY: "127.0.0.1" } })

        await sendWrongPasswords(serverUrl, 20, getUnknownEmail, { "x-forwarded-for": "192.0.2.1" })

        expect((await requestSignIn(serverUrl, TEST_LOGINS.owner, { "x-forwarded-for": "192.0.2.2" })).status).toBe(200)
    })
})
