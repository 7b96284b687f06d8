import { parseConfig } from "server/config"
import { diagnoseAccount } from "server/diagnose/diagnoseAccount"
import { DiagnosticReport } from "server/diagnose/DiagnosticReport"
import { promptForCredentials } from "server/diagnose/promptForCredentials"
import serverPackage from "server/package.json"
import { toServerError } from "server/ServerError"

/** Resolves with the exit code. Only the report goes to standard output. */
const runDiagnosis = async (): Promise<number> => {
    const config = parseConfig(process.env)
    const credentials = await promptForCredentials(process.stdin, process.stderr)
    const report = new DiagnosticReport(console.log)
    const interruption = new AbortController()

    // By default, each of these would end the process before the revocation. The error is EPIPE, as after `| head`.
    process.on("SIGINT", () => interruption.abort())
    process.on("SIGTERM", () => interruption.abort())
    process.stdout.on("error", () => interruption.abort())
    console.log(`Ursa server ${serverPackage.version}, Node.js ${process.version}`)

    try {
        await diagnoseAccount(config.polestar, credentials, report, interruption.signal)

        return report.hasFailure ? 1 : 0
    } catch (error) {
        report.addHeading(interruption.signal.aborted ? "Interrupted" : `Stopped: ${toServerError(error).message}`)

        return 1
    }
}

runDiagnosis().then(
    (exitCode) => {
        process.exitCode = exitCode
    },
    (error: Error) => {
        console.error(error.message)
        process.exitCode = 1
    }
)
