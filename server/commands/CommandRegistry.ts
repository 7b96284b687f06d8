import { CommandRequest, CommandResult, MAX_COMMAND_AGE_MS } from "models/command"
import { isResultReady } from "models/commandDefinitions"
import { EpochMs, SECOND_MS, toIsoTime } from "models/time"
import { randomUUID } from "node:crypto"
import { CommandRecord, CommandRecordStore, getRecordKey, toErrorResponse } from "server/commands/CommandRecordStore"
import { COMMANDS_PER_ACCOUNT, COMMANDS_PER_CAR, getRequestTimeoutMs, Timings } from "server/limits"
import { Metrics } from "server/metrics/Metrics"
import { CommandSender } from "server/polestar/commands/CommandSender"
import { countRequest } from "server/rateLimits/countRequest"
import { hasErrorCode, ServerError } from "server/ServerError"
import { Session } from "server/session/TokenCipher"
import { BackgroundTasks } from "server/sharedState/BackgroundTasks"
import { createKey, hashValues, SharedState, StateKey } from "server/sharedState/SharedState"

const getCarKey = (accountId: string, vin: string): StateKey => createKey("car", accountId, vin)
const hasReadyResult = ({ type, result }: CommandRecord): boolean => isResultReady(type, result)

const createRecord = (carKey: StateKey, { id, type, params = {} }: CommandRequest): CommandRecord => ({
    claimId: randomUUID(),
    carKey,
    fingerprint: hashValues(carKey, type, params),
    type,
    result: { id, status: "pending", sentAt: toIsoTime(Date.now()), isDelivered: false, error: null }
})

const assertNotExpired = ({ createdAt }: CommandRequest): void => {
    const now = Date.now()

    if (Math.abs(now - Date.parse(createdAt)) > MAX_COMMAND_AGE_MS) {
        throw new ServerError(
            "commandExpired",
            `createdAt ${createdAt} is more than ${MAX_COMMAND_AGE_MS / SECOND_MS} s from the server's time ${toIsoTime(now)}; check the phone's clock`
        )
    }
}

/** Sends each command at most once, from any process, and keeps its result, by account. */
export class CommandRegistry {
    private readonly records: CommandRecordStore

    constructor(
        private readonly sender: CommandSender,
        private readonly state: SharedState,
        private readonly tasks: BackgroundTasks,
        private readonly timings: Timings,
        private readonly metrics: Metrics
    ) {
        this.records = new CommandRecordStore(state, tasks)
    }

    /** Resolves when the maker accepts the command. After `makerTimeout` the result stays `pending`, and a late answer updates it. */
    async submitCommand(session: Session, vin: string, request: CommandRequest): Promise<CommandResult> {
        const key = getRecordKey(session.accountId, request.id)
        const record = createRecord(getCarKey(session.accountId, vin), request)
        const earlierResult = await this.repeatResponse(key, record.fingerprint)

        if (earlierResult !== undefined) {
            return earlierResult
        }

        assertNotExpired(request)

        const recordsStartedAt = await this.state.getStartTime()

        // A request that loses the claim is a repeat of the one that won it.
        return (await this.records.claimRecord(key, record))
            ? this.sendCommand({ ...session, isForCommand: true }, vin, request, record, recordsStartedAt)
            : this.submitCommand(session, vin, request)
    }

    /** Resolves as soon as the result is ready, and otherwise after `waitMs`, with the result so far. */
    async waitForResult(accountId: string, vin: string, commandId: string, waitMs: number): Promise<CommandResult | undefined> {
        const carKey = getCarKey(accountId, vin)
        const isAnswerKnown = (record: CommandRecord): boolean => record.carKey !== carKey || hasReadyResult(record)
        const record = await this.records.waitForRecord(getRecordKey(accountId, commandId), isAnswerKnown, waitMs)

        return record?.carKey === carKey ? record.result : undefined
    }

    /** Reports each change to the account's commands for one car. Returns a function that ends the subscription. */
    subscribe(accountId: string, vin: string, listener: (result: CommandResult) => void): () => void {
        return this.state.subscribe(getCarKey(accountId, vin), (text) => listener(JSON.parse(text)))
    }

    /** Answers as the first request with this key was answered, but with the current result. Resolves with `undefined` if there was none. */
    private async repeatResponse(key: StateKey, fingerprint: string): Promise<CommandResult | undefined> {
        const isAnswerKnown = (record: CommandRecord): boolean => record.fingerprint !== fingerprint || record.response !== undefined
        const record = await this.records.waitForRecord(key, isAnswerKnown, getRequestTimeoutMs(this.timings))

        if (record === undefined) {
            return undefined
        }

        if (record.fingerprint !== fingerprint) {
            throw new ServerError("invalidRequest", "id: Already used for a different command")
        }

        if (record.response === undefined) {
            throw new ServerError("makerTimeout", "The first request with this id has not been answered, so its outcome is unknown")
        }

        if (record.response !== "accepted") {
            throw new ServerError(record.response.code, record.response.message, { retryAfterMs: record.response.retryAfterMs })
        }

        return record.result
    }

    private async sendCommand(
        session: Session,
        vin: string,
        request: CommandRequest,
        claimedRecord: CommandRecord,
        recordsStartedAt: EpochMs
    ): Promise<CommandResult> {
        const key = getRecordKey(session.accountId, request.id)
        const record = { ...claimedRecord }
        let completion = Promise.resolve()

        try {
            // Only a new id is counted: a 429 for a repeat would tell the app that the command was not sent.
            await countRequest(this.state, COMMANDS_PER_ACCOUNT, session.accountId)
            await countRequest(this.state, COMMANDS_PER_CAR, record.carKey)

            // A restart can lose records, and an HTTP client can repeat a POST whose connection broke.
            if (Date.parse(request.createdAt) < recordsStartedAt) {
                throw new ServerError("makerTimeout", "createdAt precedes a restart, so the command may have been sent before it")
            }

            const command = await this.sender.prepareCommand(session, vin, request)

            record.result = { ...record.result, sentAt: toIsoTime(Date.now()) }

            const sentCommand = this.sender.sendCommand(command, (progress) => this.updateResult(key, record, progress))

            completion = sentCommand.completion
            await sentCommand.acceptance
            record.response = "accepted"
            await this.records.saveRecord(key, record)

            return record.result
        } catch (error) {
            record.response = toErrorResponse(error)

            if (hasErrorCode(error, "invalidToken", "tooManyCommands")) {
                // The app can repeat the command, with the same id, after it has refreshed the token or waited.
                await this.records.releaseRecord(key, claimedRecord, record.response)
            } else if (hasErrorCode(error, "makerTimeout")) {
                await this.records.saveRecord(key, record)
            } else {
                await this.updateResult(key, record, { status: "failed", error: record.response.code })
            }

            throw error
        } finally {
            this.tasks.trackTask(completion).then(() => this.metrics.recordCommand(record))
        }
    }

    private async updateResult(key: StateKey, record: CommandRecord, changes: Partial<CommandResult>): Promise<void> {
        record.result = { ...record.result, ...changes }
        this.state.publishEvent(record.carKey, JSON.stringify(record.result))
        await this.records.saveRecord(key, record)
    }
}
