import { sendRequest, startTestBackend } from "__tests__/support/backend"

const getAllowedOrigin = async (origin) => {
    const { serverUrl } = await startTestBackend()

    return (await sendRequest("GET", `${serverUrl}/cars`, { headers: { origin } })).headers.get("access-control-allow-origin")
}

describe("development CORS", () => {
    it("lets the preview read a response, a 401 included", async () => {
        expect(await getAllowedOrigin("http://127.0.0.1:8082")).toBe("http://127.0.0.1:8082")
    })

    it("does not allow an origin outside loopback", async () => {
        expect(await getAllowedOrigin("https://site.invalid")).toBeNull()
    })
})
