import { matchError, requestSignIn, startSignedIn, startTestBackend } from "__tests__/support/backend"
import { TEST_LOGINS } from "dev/testLogins"

const WRONG_CREDENTIALS = { ...TEST_LOGINS.owner, password: "wrong" }
const TOO_MANY_ATTEMPTS = matchError(429, "tooManySignInAttempts")
const OTHER_ADDRESS = { "x-forwarded-for": "192.0.2.2" }

/** Sends the attempts at once and returns their statuses. */
const attemptSignIns = (serverUrl, attemptCount, getCredentials) =>
    Promise.all(Array.from({ length: attemptCount }, async (_, index) => (await requestSignIn(serverUrl, getCredentials(index))).status))

const startAfterFiveWrongPasswords = async (options) => {
    const backend = await startTestBackend(options)

    expect(await attemptSignIns(backend.serverUrl, 5, () => WRONG_CREDENTIALS)).toEqual(Array(5).fill(401))

    return backend
}

describe("after five wrong passwords for an account", () => {
    it("refuses that address, whatever the case of the email", async () => {
        const { serverUrl } = await startAfterFiveWrongPasswords()

        expect(await requestSignIn(serverUrl, { ...TEST_LOGINS.owner, email: "OWNER@example.com" })).toMatchObject(TOO_MANY_ATTEMPTS)
    })

    it("sends the rest of the 15 minutes as Retry-After", async () => {
        const { serverUrl } = await startAfterFiveWrongPasswords()
        const { headers } = await requestSignIn(serverUrl, TEST_LOGINS.owner)

        expect(Math.ceil(headers.get("retry-after") / 60)).toBe(15)
    })

    it("makes no maker call for that address", async () => {
        const { serverUrl, control } = await startAfterFiveWrongPasswords()
        const callCount = control.countCalls()

        await requestSignIn(serverUrl, TEST_LOGINS.owner)

        expect(control.countCalls()).toBe(callCount)
    })

    it("lets the owner sign in from another address", async () => {
        const { serverUrl } = await startAfterFiveWrongPasswords({ environment: { TRUST_PROXY: "127.0.0.1" } })

        expect((await requestSignIn(serverUrl, TEST_LOGINS.owner, OTHER_ADDRESS)).status).toBe(200)
    })

    it("ignores X-Forwarded-For without a trusted proxy", async () => {
        const { serverUrl } = await startAfterFiveWrongPasswords()

        expect(await requestSignIn(serverUrl, TEST_LOGINS.owner, OTHER_ADDRESS)).toMatchObject(TOO_MANY_ATTEMPTS)
    })
})

describe("sign-in limits", () => {
    it("let only five of eight concurrent wrong passwords reach the maker", async () => {
        const { serverUrl } = await startTestBackend()
        const statuses = await attemptSignIns(serverUrl, 8, () => WRONG_CREDENTIALS)

        expect(statuses.filter((status) => status === 401)).toHaveLength(5)
    })

    it("do not count a successful sign-in", async () => {
        const { serverUrl } = await startSignedIn()

        await attemptSignIns(serverUrl, 4, () => WRONG_CREDENTIALS)

        expect((await requestSignIn(serverUrl, TEST_LOGINS.owner)).status).toBe(200)
    })

    it("accept 40 correct sign-ins at once from one address", async () => {
        const { serverUrl } = await startTestBackend()

        expect(await attemptSignIns(serverUrl, 40, () => TEST_LOGINS.owner)).toEqual(Array(40).fill(200))
    })

    it("accept another account after 20 wrong passwords from a shared address", async () => {
        const { serverUrl } = await startTestBackend()

        await attemptSignIns(serverUrl, 20, (index) => ({ email: `unknown${index}@example.com`, password: "wrong" }))

        expect((await requestSignIn(serverUrl, TEST_LOGINS.owner)).status).toBe(200)
    })

    it("count the attempts that make the maker send a one-time code", async () => {
        const { serverUrl } = await startTestBackend()

        await attemptSignIns(serverUrl, 5, () => TEST_LOGINS.oneTimeCode)

        expect(await requestSignIn(serverUrl, TEST_LOGINS.oneTimeCode)).toMatchObject(TOO_MANY_ATTEMPTS)
    })
})
