import { createCommand, sendRequest, startSignedIn, startTestBackend, waitForAssertion } from "__tests__/support/backend"
import { TEST_LOGINS, TEST_VINS } from "dev/testLogins"

const VIN = TEST_VINS.parked

const startWithMetrics = async () => {
    const logLines = []
    const backend = await startSignedIn({ environment: { METRICS_PORT: "0" }, logStream: { write: (line) => logLines.push(line) } })
    const metricsUrl = logLines.join("").match(/Metrics at ([^"]+)/)[1]
    const readMetrics = async () => (await fetch(metricsUrl)).text()
    const expectSample = (sample) => waitForAssertion(async () => expect((await readMetrics()).split("\n")).toContain(sample))

    return { ...backend, metricsUrl, readMetrics, expectSample }
}

describe("metrics port", () => {
    it("is the only port that serves metrics", async () => {
        const { serverUrl } = await startWithMetrics()

        expect((await sendRequest("GET", `${serverUrl}/metrics`)).status).toBe(404)
    })

    it("closes with the server", async () => {
        const { close, readMetrics } = await startWithMetrics()

        await close()

        await expect(readMetrics()).rejects.toThrow("fetch failed")
    })

    it("stops the start when it is in use", async () => {
        const { metricsUrl } = await startWithMetrics()

        await expect(startTestBackend({ environment: { METRICS_PORT: new URL(metricsUrl).port } })).rejects.toThrow("EADDRINUSE")
    })
})

describe("metrics", () => {
    it("count the requests for two cars under one route pattern", async () => {
        const { owner, expectSample } = await startWithMetrics()

        await owner.getState(TEST_VINS.parked)
        await owner.getState(TEST_VINS.charging)

        await expectSample('ursa_http_request_duration_seconds_count{method="GET",route="/cars/:vin/state",status="200"} 2')
    })

    it("count all unknown paths under one label", async () => {
        const { owner, expectSample } = await startWithMetrics()

        await owner.callApi("GET", "/first")
        await owner.callApi("GET", "/second")

        await expectSample('ursa_http_request_duration_seconds_count{method="GET",route="unmatched",status="404"} 2')
    })

    it.each([
        [undefined, "ok"],
        ["unavailable", "makerUnavailable"],
        ["refuse", "refused"],
        ["rateLimit", "makerRateLimited"]
    ])("count a read with the fault %s as %s", async (response, outcome) => {
        const { owner, control, expectSample } = await startWithMetrics()

        control.addFault({ targets: ["battery"], response, count: 1 })
        await owner.getState(VIN, "?groups=battery")

        await expectSample(`ursa_maker_call_duration_seconds_count{method="GetLatestBattery",outcome="${outcome}"} 1`)
    })

    it("count a refresh that the maker rejects", async () => {
        const { owner, control, expectSample } = await startWithMetrics()

        control.expireTokens("refresh")
        await owner.refreshTokens()

        await expectSample('ursa_maker_call_duration_seconds_count{method="RefreshToken",outcome="invalidToken"} 1')
    })

    it.each([
        [["accepted", "success"], "confirmed"],
        [["accepted", "delivered"], "delivered"],
        [["accepted"], "sent"],
        [["accepted", "carOffline"], "carOffline"],
        [["blockedByUsageMode"], "carInUse"],
        [[], "makerTimeout"]
    ])("count a command with the statuses %j as %s", async (statuses, outcome) => {
        const { owner, control, expectSample } = await startWithMetrics()

        control.setCommandBehavior({ statuses, delayMs: 0, endsStream: true })
        await owner.sendCommand(VIN, createCommand("lock"))

        await expectSample(`ursa_commands_total{type="lock",outcome="${outcome}"} 1`)
    })

    it("count a repeated command once", async () => {
        const { owner, expectSample } = await startWithMetrics()
        const command = createCommand("lock")

        await owner.sendCommand(VIN, command)
        await owner.sendCommand(VIN, command)

        await expectSample('ursa_commands_total{type="lock",outcome="confirmed"} 1')
    })

    it("count a live connection until it closes", async () => {
        const { owner, expectSample } = await startWithMetrics()
        const live = await owner.openLiveStream(VIN)

        await expectSample("ursa_live_connections 1")
        live.socket.close()
        await expectSample("ursa_live_connections 0")
    })

    it("hold no personal value", async () => {
        const { owner, readMetrics } = await startWithMetrics()
        const command = createCommand("lock")

        await owner.sendCommand(VIN, command)
        await owner.getCommandResult(VIN, command.id)
        await owner.callApi("GET", `/cars/${VIN}/stations?lat=57.70891&lon=11.97461`)
        await owner.callApi("GET", `/unknown/${VIN}`)

        expect(await readMetrics()).not.toMatch(new RegExp([VIN, command.id, TEST_LOGINS.owner.email, owner.tokens.accountId, "lat="].join("|")))
    })
})
