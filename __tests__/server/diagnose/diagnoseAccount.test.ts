import { cleanUpAfterTest } from "__tests__/support/backend"
import { DEV_ENCRYPTION_KEY } from "dev/server/startBackend"
import { startSimulator } from "dev/simulator/startSimulator"
import { TEST_LOGINS, TEST_VINS } from "dev/testLogins"
import { ALL_GROUPS } from "models/carState"
import { parseConfig } from "server/config"
import { diagnoseAccount } from "server/diagnose/diagnoseAccount"
import { DiagnosticReport } from "server/diagnose/DiagnosticReport"

const setUpDiagnosis = async () => {
    const { control, serverEnvironment, close } = await startSimulator()
    const config = parseConfig({ ...serverEnvironment, TOKEN_ENCRYPTION_KEY: DEV_ENCRYPTION_KEY })

    const runDiagnosis = async (credentials = TEST_LOGINS.secondOwner, signal = undefined) => {
        const lines = []
        const report = new DiagnosticReport((line) => lines.push(line))

        await diagnoseAccount(config.polestar, credentials, report, signal)

        return { text: lines.join("\n"), hasFailure: report.hasFailure }
    }

    cleanUpAfterTest(close)

    return { control, runDiagnosis }
}

const countRevocations = (control) => control.calls.filter(({ method }) => method.includes("revoke_token")).length

describe("diagnoseAccount", () => {
    it("makes each read of each group once", async () => {
        const { control, runDiagnosis } = await setUpDiagnosis()

        await runDiagnosis()

        const reads = control.calls.filter(({ target }) => target === "cars" || ALL_GROUPS.includes(target))

        // The location has two methods: the last known and the parked position.
        expect(reads.map(({ target }) => target)).toEqual(["cars", ...ALL_GROUPS, "location"])
    })

    it("does not repeat a failed read", async () => {
        const { control, runDiagnosis } = await setUpDiagnosis()

        control.addFault({ targets: ["battery"], response: "unavailable" })
        await runDiagnosis()

        expect(control.countCalls("battery")).toBe(1)
    })

    it("sends no command", async () => {
        const { control, runDiagnosis } = await setUpDiagnosis()

        await runDiagnosis(TEST_LOGINS.owner)

        expect(control.countCalls("command")).toBe(0)
    })

    it("separates present, implausible and missing fields", async () => {
        const { control, runDiagnosis } = await setUpDiagnosis()

        control.updateCar(TEST_VINS.secondOwner, { batteryPct: 250, manualTripKwhPer100Km: null })

        expect((await runDiagnosis()).text).toMatch(
            /GetLatestBattery +ok +\d+ ms\n +present: .*chargeState.*\n +unknown: .*batteryPct.*\n +absent: .*manualTrip/
        )
    })

    it("reports a failed read with its cause and continues", async () => {
        const { control, runDiagnosis } = await setUpDiagnosis()

        control.addFault({ targets: ["battery"], response: "unavailable" })

        expect(await runDiagnosis()).toEqual({
            text: expect.stringMatching(/GetLatestBattery +makerUnavailable +\d+ ms\n.*UNAVAILABLE\n +GetTargetSoc +ok/),
            hasFailure: true
        })
    })

    it("does not count a refused group as a failure", async () => {
        const { control, runDiagnosis } = await setUpDiagnosis()

        control.addFault({ targets: ["software"], response: "refuse" })

        expect(await runDiagnosis()).toEqual({ text: expect.stringMatching(/GetSoftwareInfo +refused/), hasFailure: false })
    })

    it("reports no login, token, VIN, registration or reading", async () => {
        const { runDiagnosis } = await setUpDiagnosis()
        const { text } = await runDiagnosis(TEST_LOGINS.owner)

        // Each of those values has a digit or a punctuation mark.
        expect(text.replace(/\d+ ms|Car \d|cars: \d|Per100Km|CarsV2|Sign-out/g, "").match(/.*[^A-Za-z:,\s].*/g)).toBeNull()
    })

    it("revokes both of its authorizations", async () => {
        const { control, runDiagnosis } = await setUpDiagnosis()

        await runDiagnosis()

        expect(countRevocations(control)).toBe(2)
    })

    it("revokes them after a failed car list", async () => {
        const { control, runDiagnosis } = await setUpDiagnosis()

        control.addFault({ targets: ["cars"], response: "unavailable" })

        await expect(runDiagnosis()).rejects.toMatchObject({ code: "makerUnavailable" })
        expect(countRevocations(control)).toBe(2)
    })

    it("revokes them after an interruption", async () => {
        const { control, runDiagnosis } = await setUpDiagnosis()

        await expect(runDiagnosis(TEST_LOGINS.owner, AbortSignal.abort())).rejects.toMatchObject({ name: "AbortError" })
        expect(countRevocations(control)).toBe(2)
    })

    it("stops at a wrong password", async () => {
        const { runDiagnosis } = await setUpDiagnosis()

        await expect(runDiagnosis({ ...TEST_LOGINS.owner, password: "wrong" })).rejects.toMatchObject({ code: "invalidCredentials" })
    })
})
