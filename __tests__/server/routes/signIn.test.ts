import { matchError, requestSignIn, signIn, startSignedIn, startTestBackend } from "__tests__/support/backend"
import { TEST_LOGINS, TEST_VINS } from "dev/testLogins"
import { tokensSchema } from "models/auth"

const WRONG_CREDENTIALS = { ...TEST_LOGINS.owner, password: "wrong" }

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

    it("passes a mobile number to the maker as the username", async () => {
        const { serverUrl, control } = await startTestBackend()

        control.setAccount({ email: "+447700900123", password: "secret", cars: [] })

        expect((await requestSignIn(serverUrl, { email: "+44 7700 900123", password: "secret" })).status).toBe(200)
    })

    it("lets the login's requests together take longer than one maker call", async () => {
        const { serverUrl, control } = await startTestBackend({ timings: { makerCallTimeoutMs: 100, secondaryCallTimeoutMs: 10_000 } })

        control.addFault({ targets: ["signIn"], delayMs: 30 })

        expect((await requestSignIn(serverUrl, TEST_LOGINS.owner)).status).toBe(200)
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
        const { serverUrl, control } = await startTestBackend({ timings: { makerCallTimeoutMs: 50, secondaryCallTimeoutMs: 50 } })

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
