import { startStubServer } from "__tests__/support/backendStubServer"
import { TEST_LOGINS } from "dev/testLogins"
import { LoginFlow } from "server/polestar/identity/LoginFlow"

const fetchCallbackUrl = ({ origin }) =>
    new LoginFlow([origin]).fetchCallbackUrl(
        new URL(`${origin}/authorize?redirect_uri=app://callback`),
        new AbortController().signal,
        TEST_LOGINS.owner
    )

const createRedirect = (location) => ({ status: 302, headers: { location } })
const createForm = (loginAction) => ({ body: `{"pageId": "login", "loginAction": "${loginAction}"}` })

describe("LoginFlow", () => {
    it.each([
        ["a login action", createForm],
        ["a redirect", createRedirect]
    ])("does not follow %s to an origin that is not configured", async (_description, createResponse) => {
        const otherServer = await startStubServer(() => ({}))
        const issuer = await startStubServer(() => createResponse(otherServer.origin))

        await expect(fetchCallbackUrl(issuer)).rejects.toMatchObject({ code: "makerUnavailable" })
        expect(otherServer.requestedPaths).toEqual([])
    })

    it("names the HTTP status of a refused authorization request", async () => {
        const issuer = await startStubServer(() => ({ status: 403, body: "Blocked" }))

        await expect(fetchCallbackUrl(issuer)).rejects.toThrow("HTTP 403")
    })

    it("stops a redirect loop", async () => {
        const issuer = await startStubServer(() => createRedirect("/authorize"))

        await expect(fetchCallbackUrl(issuer)).rejects.toThrow("exceeded 10 redirects")
    })

    it("recognizes the redirect URI with a trailing slash", async () => {
        const issuer = await startStubServer(() => createRedirect("app://callback/?code=1"))

        expect((await fetchCallbackUrl(issuer)).search).toBe("?code=1")
    })
})
