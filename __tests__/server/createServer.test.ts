import { matchError, requestSignIn, sendRequest, startSignedIn, startTestBackend } from "__tests__/support/backend"

describe("server", () => {
    it("reports its health without a maker call", async () => {
        const { serverUrl, control } = await startTestBackend()

        expect((await sendRequest("GET", `${serverUrl}/health`)).status).toBe(200)
        expect(control.calls).toEqual([])
    })

    it("is ready without Redis", async () => {
        const { serverUrl } = await startTestBackend()

        expect(await sendRequest("GET", `${serverUrl}/ready`)).toMatchObject({ status: 200, body: { status: "ready" } })
    })

    it.each(["/cars", "/cars/short/state", "/cars/%zz/state", "/unknown"])("forbids caching of the response to %s", async (path) => {
        const { owner } = await startSignedIn()

        expect((await owner.callApi("GET", path)).headers.get("cache-control")).toBe("no-store")
    })

    it.each([
        ["/unknown", 404, "routeNotFound"],
        ["/cars/%zz/state", 400, "invalidRequest"],
        ["/cars/short/state", 400, "invalidRequest"]
    ])("answers %s with %i %s", async (path, status, code) => {
        const { owner } = await startSignedIn()

        expect(await owner.callApi("GET", path)).toMatchObject(matchError(status, code))
    })

    it.each(["{", "", "null", '{"email": "owner", "password": "x"}'])("refuses the sign-in body '%s'", async (body) => {
        const { serverUrl } = await startTestBackend()

        expect(await requestSignIn(serverUrl, body)).toMatchObject(matchError(400, "invalidRequest"))
    })

    it.each(["text/plain", "application/x-www-form-urlencoded"])("names the expected Content-Type for a body sent as %s", async (contentType) => {
        const { serverUrl } = await startTestBackend()
        const { body } = await requestSignIn(serverUrl, "{}", { "content-type": contentType })

        expect(body).toEqual({ code: "invalidRequest", message: "Content-Type: Expected application/json" })
    })

    it("refuses a body over 16 KiB", async () => {
        const { serverUrl } = await startTestBackend()

        expect(await requestSignIn(serverUrl, { password: "a".repeat(17_000) })).toMatchObject(matchError(413, "payloadTooLarge"))
    })
})
