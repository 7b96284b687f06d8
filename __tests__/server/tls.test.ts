import { createCommand, matchError, requestSignIn, signIn, startServerProcess, waitForAssertion, writeTemporaryFile } from "__tests__/support/backend"
import { TEST_LOGINS, TEST_VINS } from "dev/testLogins"
import { generate } from "selfsigned"

const VIN = TEST_VINS.parked
const HTTP_HOST_NAME = { type: 7, ip: "127.0.0.1" }
const GRPC_HOST_NAME = { type: 2, value: "localhost" }

/** Node.js reads NODE_EXTRA_CA_CERTS only at its start, so the server needs a process of its own. */
const startWithTls = async ({ altNames = [HTTP_HOST_NAME, GRPC_HOST_NAME], isTrusted = true } = {}) => {
    const options = { keyType: "ec", algorithm: "sha256", extensions: [{ name: "subjectAltName", altNames }] }
    const { cert, private: key } = await generate([{ name: "commonName", value: "Simulator" }], options)

    return startServerProcess({ tls: { cert, key }, environment: isTrusted ? { NODE_EXTRA_CA_CERTS: await writeTemporaryFile(cert) } : {} })
}

describe("maker with TLS", () => {
    it("serves a sign-in and a sync", async () => {
        const { server } = await startWithTls()
        const owner = await signIn(server.url)

        expect((await owner.getState(VIN)).body).toMatchObject({ batteryPct: 41, locked: false })
    })

    it("streams the effect of a command", async () => {
        const { server } = await startWithTls()
        const owner = await signIn(server.url)
        const live = await owner.openLiveStream(VIN)

        await owner.sendCommand(VIN, createCommand("lock"))

        await waitForAssertion(() => expect(live.getStates()).toContainEqual(expect.objectContaining({ locked: true })))
    })

    it("receives no sign-in when its certificate is not trusted", async () => {
        const { server, control } = await startWithTls({ isTrusted: false })

        expect(await requestSignIn(server.url, TEST_LOGINS.owner)).toMatchObject(matchError(502, "makerUnavailable"))
        expect(control.calls).toEqual([])
    })

    it("receives no gRPC call when its certificate is for another host", async () => {
        const { server, control } = await startWithTls({ altNames: [HTTP_HOST_NAME] })
        const owner = await signIn(server.url)

        await owner.getCars()

        expect(control.countCalls("cars")).toBe(0)
    })

    it("is reported as unavailable, with the cause, when its certificate is for another host", async () => {
        const { server } = await startWithTls({ altNames: [HTTP_HOST_NAME] })
        const owner = await signIn(server.url)

        expect((await owner.getCars()).body).toEqual({ code: "makerUnavailable", message: expect.stringContaining("does not match certificate") })
    })
})
