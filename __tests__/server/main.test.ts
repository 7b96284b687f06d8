import { cleanUpAfterTest, createCommand, sendRequest, signIn, startServerProcess, waitUntil, writeTemporaryFile } from "__tests__/support/backend"
import { TEST_VINS } from "dev/testLogins"
import { spawnSync } from "node:child_process"
import { once } from "node:events"
import { connect } from "node:net"
import serverPackage from "server/package.json"

describe("production entry point", () => {
    it("stops the start and names a bad variable", async () => {
        await expect(startServerProcess({ environment: { TOKEN_ENCRYPTION_KEY: "short" } })).rejects.toThrow(/code 1:.*TOKEN_ENCRYPTION_KEY/s)
    })

    it("reads a .env file with a byte order mark and CRLF line endings", async () => {
        const env = { PATH: process.env.PATH, DOTENV_PATH: await writeTemporaryFile("\ufeff# Comment\r\nPORT=invalid\r\n") }
        const { stderr } = spawnSync(serverPackage.scripts.start, { cwd: "server", env, shell: true, encoding: "utf8" })

        expect(stderr).toContain("PORT must be an integer")
    })

    it("stops the start and names an unusable stations file", async () => {
        await expect(startServerProcess({ environment: { STATIONS_FILE: "missing.geojson" } })).rejects.toThrow(/code 1:.*missing\.geojson/s)
    })

    it("allows no cross-origin request", async () => {
        const { server } = await startServerProcess()
        const { headers } = await sendRequest("GET", `${server.url}/health`, { headers: { origin: "http://127.0.0.1:8082" } })

        expect(headers.has("access-control-allow-origin")).toBe(false)
    })
})

describe("SIGTERM", () => {
    it("fails the readiness check but still serves during SHUTDOWN_DELAY_S", async () => {
        const { server } = await startServerProcess({ environment: { SHUTDOWN_DELAY_S: "300" } })
        const owner = await signIn(server.url)

        cleanUpAfterTest(() => process.kill(server.pid, "SIGKILL"))
        server.stop()
        await waitUntil(async () => (await sendRequest("GET", `${server.url}/ready`)).status === 503)

        expect((await owner.getCars()).status).toBe(200)
    })

    it("closes a live stream with code 1001", async () => {
        const { server } = await startServerProcess()
        const owner = await signIn(server.url)
        const live = await owner.openLiveStream(TEST_VINS.parked)

        await server.stop()

        expect((await live.closeEvent).code).toBe(1001)
    })

    it("exits with code 0 although a live stream is open", async () => {
        const { server } = await startServerProcess()
        const owner = await signIn(server.url)

        await owner.openLiveStream(TEST_VINS.parked)

        expect(await server.stop()).toBe(0)
    })

    it("answers a command that is in flight", async () => {
        const { server, control } = await startServerProcess()
        const owner = await signIn(server.url)

        control.addFault({ targets: ["command"], delayMs: 500 })

        const response = owner.sendCommand(TEST_VINS.parked, createCommand("lock"))

        await waitUntil(() => control.countCalls("command") === 1)

        expect(await server.stop()).toBe(0)
        expect((await response).status).toBe(202)
    })

    it("still exits with code 0 when npm forwards the signal a second time", async () => {
        const { server } = await startServerProcess({ environment: { SHUTDOWN_DELAY_S: "1" } })

        server.stop()
        await waitUntil(() => server.outputLines.some((line) => line.includes("Server stopping")))

        expect(await server.stop()).toBe(0)
    })

    it("does not wait for a connection that has sent no request", async () => {
        const { server } = await startServerProcess()
        const socket = connect(new URL(server.url).port, "127.0.0.1")

        cleanUpAfterTest(() => socket.destroy())
        await once(socket, "connect")
        await sendRequest("GET", `${server.url}/health`)

        expect(await server.stop()).toBe(0)
    })
})
