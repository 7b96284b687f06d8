import {
    createCommand,
    openSocket,
    requestSignIn,
    signIn,
    startSignedIn,
    startWithShortTimeouts,
    waitForAssertion,
    waitUntil
} from "__tests__/support/backend"
import { TEST_LOGINS, TEST_VINS } from "dev/testLogins"
import { logFailure } from "server/logging"
import { toServerError } from "server/ServerError"

const VIN = TEST_VINS.charging

const startWithLog = async () => {
    const lines = []

    return { ...(await startSignedIn({ logStream: { write: (line) => lines.push(line) } })), lines }
}

const findCallFailures = (lines) => lines.map((line) => JSON.parse(line)).filter(({ makerMethod }) => makerMethod)

const captureLogEntries = (error) => {
    const entries = []

    logFailure({ error: (fields, message) => entries.push({ ...fields, message }) }, toServerError(error), "Request failed")

    return entries
}

describe("log", () => {
    it("names the route pattern and status of a request", async () => {
        const { owner, lines } = await startWithLog()

        await owner.getState(VIN)

        expect(JSON.parse(lines.at(-1))).toMatchObject({ method: "GET", route: "/cars/:vin/state", status: 200 })
    })

    it("names the cause of a maker failure", async () => {
        const { owner, control, lines } = await startWithLog()

        control.addFault({ targets: ["cars"], response: "unavailable" })
        await owner.getCars()

        expect(lines.join("")).toContain("gRPC status UNAVAILABLE")
    })

    it("names a failed read of a sync that succeeds without it", async () => {
        const { owner, control, lines } = await startWithLog()

        control.addFault({ targets: ["chargeLimit"], response: "refuse" })
        await owner.getState(VIN)

        expect(findCallFailures(lines)).toMatchObject([{ makerMethod: "GetTargetSoc", msg: expect.stringContaining("PERMISSION_DENIED") }])
    })

    it("names a command call that the maker refuses", async () => {
        const { owner, control, lines } = await startWithLog()

        control.addFault({ targets: ["command"], response: "refuse" })
        await owner.sendCommand(VIN, createCommand("lock"))

        expect(findCallFailures(lines)).toMatchObject([{ makerMethod: "Lock" }])
    })

    it("names a read that times out", async () => {
        const lines = []
        const { owner, control } = await startWithShortTimeouts({ makerCallTimeoutMs: 100 }, { logStream: { write: (line) => lines.push(line) } })

        // A timeout during discovery precedes the call.
        await waitUntil(async () => (await owner.getCars()).status === 200)
        control.addFault({ targets: ["health"], response: "ignore" })
        await owner.getState(VIN, "?groups=health")

        await waitForAssertion(() =>
            expect(findCallFailures(lines)).toContainEqual(expect.objectContaining({ makerMethod: "GetHealth", code: "makerTimeout" }))
        )
    })

    it("reports no failure for the streams of a phone that disconnects", async () => {
        const { owner, control, lines } = await startWithLog()
        const live = await owner.openLiveStream(VIN)

        live.socket.close()
        await waitUntil(() => control.openStreams.size === 0)

        expect(findCallFailures(lines)).toEqual([])
    })

    it("names the type of an unexpected error", () => {
        expect(captureLogEntries(new TypeError("Invalid value"))).toMatchObject([{ cause: { name: "TypeError" } }])
    })

    it("omits the message of an unexpected error", () => {
        const [entry] = captureLogEntries(new TypeError(`Bad ${VIN}\n    at ${VIN}`, { cause: new Error(VIN) }))

        expect(JSON.stringify(entry)).not.toContain(VIN)
    })

    it("holds no email, password, token, VIN or position after a full run", async () => {
        const { serverUrl, owner, control, lines, restartServer } = await startWithLog()
        const { email, password } = TEST_LOGINS.owner
        const callEveryCarRoute = async (client) => {
            const command = createCommand("unlock")

            await client.connectLiveSocket(VIN)
            await client.getCars()
            await client.getState(VIN)
            await client.sendCommand(VIN, command)
            await client.getCommandResult(VIN, command.id)
            await client.callApi("GET", `/cars/${VIN}/stations?lat=51.4545&lon=-2.5879`)
        }

        await callEveryCarRoute(owner)
        await callEveryCarRoute(await signIn(serverUrl, TEST_LOGINS.secondOwner))
        await owner.refreshTokens()
        await owner.callApi("GET", `/cars/${VIN}/unknown?lat=51.4545`)
        await owner.callApi("GET", `/cars/${VIN}%zz/state`)
        await requestSignIn(serverUrl, { email, password: `${password}!` })
        await requestSignIn(serverUrl, `{"email": "${email}", "password": ${password}}`)
        await openSocket(`${serverUrl}/cars/${VIN}/state`, { headers: { authorization: `Bearer ${owner.tokens.accessToken}` } })
        control.addFault({ response: "reset" })
        await callEveryCarRoute(owner)
        await requestSignIn(serverUrl, TEST_LOGINS.owner)
        await owner.signOut()
        await restartServer()

        const tokenPattern = "[\\w-]{60}"

        expect(lines.length).toBeGreaterThan(20)
        expect(lines.join("")).not.toMatch(new RegExp(["example\\.com", password, tokenPattern, "YSMTEST", "51\\.45", "2\\.587"].join("|")))
    })
})
