import { CommandRequest, CommandType, isCommandUnfinished } from "models/command"
import { getCommandKind, isCommandSupported, isResultReady } from "models/commandDefinitions"
import { findParameterError } from "models/commandValidation"
import { Timings } from "server/limits"
import { CarService } from "server/polestar/cars/CarService"
import { CommandProgress, CONFIRMED, decodeProgress, DELIVERED } from "server/polestar/commands/commandProgress"
import { CommandCall, prepareCall } from "server/polestar/commands/prepareCall"
import { GrpcClient } from "server/polestar/grpc/GrpcClient"
import { MakerRefusalError } from "server/polestar/grpc/grpcErrors"
import { runWithTimeout } from "server/polestar/runWithTimeout"
import { hasErrorCode, ServerError } from "server/ServerError"
import { Session } from "server/session/TokenCipher"

type ProgressListener = (progress: CommandProgress) => void

interface PreparedCommand {
    type: CommandType
    call: CommandCall
}

interface SentCommand {
    /** Settles at the maker's first status. */
    acceptance: Promise<void>
    /** Resolves when the result is ready or the call has ended. */
    completion: Promise<void>
}

const createUnknownOutcomeError = (cause?: unknown): ServerError =>
    new ServerError("makerTimeout", "The command call ended without a status, so its outcome is unknown", { cause })

const convertRefusal = (error: MakerRefusalError): ServerError =>
    new ServerError(error.isUnsupported ? "commandUnsupported" : "commandRejected", error.message)

const convertPreparationError = (error: unknown): unknown => {
    if (error instanceof MakerRefusalError) {
        return convertRefusal(error)
    }

    return hasErrorCode(error, "makerTimeout")
        ? new ServerError("makerUnavailable", "A read before the command timed out, so the command was not sent", { cause: error })
        : error
}

/** Only an explicit refusal proves that a failed command call had no effect. */
const convertCallError = (error: unknown): unknown => {
    if (error instanceof MakerRefusalError) {
        return convertRefusal(error)
    }

    return hasErrorCode(error, "invalidToken", "makerRateLimited") ? error : createUnknownOutcomeError(error)
}

/** The app reads `makerTimeout` as "the command may have been sent", and every other error as "it had no effect". */
export class CommandSender {
    constructor(
        private readonly grpc: GrpcClient,
        private readonly cars: CarService,
        private readonly timings: Timings
    ) {}

    /** Checks that the car is the account's and that it takes `command`, and builds the maker's request. Nothing is sent yet. */
    async prepareCommand(session: Session, vin: string, command: CommandRequest): Promise<PreparedCommand> {
        const call = await runWithTimeout(this.timings.secondaryCallTimeoutMs, async (signal) => {
            const car = await this.cars.getRecentCar(session, vin)
            const parameterError = findParameterError(command, car.capabilities)

            if (!isCommandSupported(command.type, car.capabilities)) {
                throw new ServerError("commandUnsupported", `The car's capabilities rule out type "${command.type}"`)
            }

            if (parameterError) {
                throw new ServerError("invalidRequest", parameterError)
            }

            return prepareCall(this.grpc, command, car, { session, vin, signal })
        }).catch((error: unknown) => Promise.reject(convertPreparationError(error)))

        return { type: command.type, call }
    }

    /** Sends `command` once. `onProgress` receives each of the maker's statuses, even after a timeout. */
    sendCommand(command: PreparedCommand, onProgress: ProgressListener): SentCommand {
        let resolveCompletion = (): void => undefined
        const completion = new Promise<void>((resolve) => {
            resolveCompletion = resolve
        })
        // Only the first call of `resolve` or `reject` counts: a reset after the first status does not fail the command.
        const acceptance = new Promise<void>((resolve, reject) => {
            const handleProgress: ProgressListener = (progress) => {
                onProgress(progress)

                if (isResultReady(command.type, { isDelivered: false, ...progress })) {
                    resolveCompletion()
                }

                if (progress.error) {
                    reject(new ServerError(progress.error, "The maker rejected the command"))
                } else {
                    resolve()
                }
            }

            this.readProgress(command, handleProgress)
                .then(
                    () => reject(createUnknownOutcomeError()),
                    (error: unknown) => reject(convertCallError(error))
                )
                .finally(resolveCompletion)
        })

        return { acceptance: runWithTimeout(this.timings.makerCallTimeoutMs, () => acceptance), completion }
    }

    /** The maker has no lookup by id, so a command's result exists only on the stream of its own call. */
    private async readProgress(command: PreparedCommand, onProgress: ProgressListener): Promise<void> {
        const signal = AbortSignal.timeout(this.timings.commandResultTimeoutMs)
        let progress: CommandProgress | undefined

        for await (const response of command.call(signal)) {
            progress = decodeProgress(response)

            if (progress) {
                onProgress(progress)

                if (!isCommandUnfinished(progress)) {
                    return
                }
            }
        }

        // A signal changes no reading, so delivery followed by a clean end is the only remaining evidence.
        if (getCommandKind(command.type) === "signal" && progress === DELIVERED) {
            onProgress(CONFIRMED)
        }
    }
}
