import { Credentials } from "models/auth"
import { Car } from "models/car"
import { ALL_GROUPS } from "models/carState"
import { PolestarConfig } from "server/config"
import { DiagnosticReport } from "server/diagnose/DiagnosticReport"
import { DEFAULT_TIMINGS, getRequestTimeoutMs } from "server/limits"
import { FailureLog } from "server/logging"
import { createPolestar, Polestar } from "server/polestar/createPolestar"
import { createReads } from "server/polestar/state/StateReader"
import { Session } from "server/session/TokenCipher"
import { MemoryState } from "server/sharedState/MemoryState"

const SESSION_IDENTITY = { accountId: "diagnose", sessionId: "diagnose", scope: "background" } as const
/** The report already lists each failed call. */
const DISCARDING_LOG: FailureLog = { warn: () => undefined, error: () => undefined }

interface DiagnosisContext {
    polestar: Pick<Polestar, "identity" | "cars" | "stateReader">
    report: DiagnosticReport
    signal: AbortSignal | undefined
}

const diagnoseCar = async ({ polestar, report, signal }: DiagnosisContext, session: Session, { capabilities, ...car }: Car): Promise<void> => {
    report.addFields({ ...car, ...capabilities })

    for (const read of createReads(ALL_GROUPS)) {
        signal?.throwIfAborted()

        try {
            const groupReport = await polestar.stateReader.runRead(session, car.vin, read)

            if (groupReport === undefined) {
                report.addDetail("The response has no payload for this car")
            } else {
                report.addFields({ timestamp: groupReport.carTime ?? undefined, ...groupReport.readings })
            }
        } catch (error) {
            report.addError(error)
        }
    }
}

const diagnoseSession = async (context: DiagnosisContext, credentials: Credentials): Promise<void> => {
    const { polestar, report } = context

    report.addHeading("Account")

    const { subject, authorization } = await polestar.identity.signIn(credentials, Date.now() + getRequestTimeoutMs(DEFAULT_TIMINGS))
    const firstSession = { ...SESSION_IDENTITY, ...authorization }

    report.addFields({ subject, ...authorization })

    const refreshedAuthorization = await polestar.identity.refreshAuthorization(firstSession).catch((error: unknown) => report.addError(error))
    const session = { ...firstSession, ...refreshedAuthorization }

    try {
        const cars = await polestar.cars.listCars(session)

        report.addDetail(`cars: ${cars.length}`)

        for (const [index, car] of cars.entries()) {
            report.addHeading(`Car ${index + 1}`)
            await diagnoseCar(context, session, car)
        }
    } finally {
        report.addHeading("Sign-out")
        await polestar.identity.revokeAuthorization(session).catch((error: unknown) => report.addError(error))
    }
}

/**
 * Signs in, refreshes, makes each read once and revokes its own tokens. It sends no command.
 * Rejects if the sign-in or the car list fails, or if `signal` aborts, which skips the remaining reads but not the revocation.
 */
export const diagnoseAccount = async (
    config: PolestarConfig,
    credentials: Credentials,
    report: DiagnosticReport,
    signal?: AbortSignal
): Promise<void> => {
    const polestar = createPolestar(config, {
        sharedState: new MemoryState(),
        timings: DEFAULT_TIMINGS,
        log: DISCARDING_LOG,
        retriesReads: false,
        onCall: (call) => report.addCall(call)
    })

    await diagnoseSession({ polestar, report, signal }, credentials).finally(() => polestar.close())
}
