import { CommandResult, CommandType, RESULT_RETENTION_MS } from "models/command"
import { ErrorResponse } from "models/errorCode"
import { toServerError } from "server/ServerError"
import { BackgroundTasks } from "server/sharedState/BackgroundTasks"
import { createKey, SharedState, StateKey } from "server/sharedState/SharedState"

type RecordedError = ErrorResponse & { retryAfterMs?: number }

export interface CommandRecord {
    /** Distinguishes concurrent requests with one command id, so that none releases another's claim. */
    claimId: string
    /** Stands for the account and the VIN. */
    carKey: StateKey
    /** A hash of the car, the type and the parameters. */
    fingerprint: string
    type: CommandType
    result: CommandResult
    /** How the first POST with this id was answered. Every repeat waits for it. */
    response?: "accepted" | RecordedError
}

export const toErrorResponse = (error: unknown): RecordedError => {
    const { code, message, retryAfterMs } = toServerError(error)

    return { code, message, retryAfterMs }
}

export const getRecordKey = (accountId: string, commandId: string): StateKey => createKey("command", accountId, commandId.toLowerCase())

/** Command records in the shared state. Only the request that claimed a record writes it. */
export class CommandRecordStore {
    constructor(
        private readonly state: SharedState,
        private readonly tasks: BackgroundTasks
    ) {}

    async claimRecord(key: StateKey, record: CommandRecord): Promise<boolean> {
        try {
            return await this.state.claimKey(key, JSON.stringify(record), RESULT_RETENTION_MS)
        } catch (error) {
            // If only the reply was lost, the record would stay `pending` although the command is never sent.
            await this.releaseRecord(key, record, toErrorResponse(error))
            throw error
        }
    }

    /**
     * Does not reject in an outage: the command may have been sent, and `serviceUnavailable` would say that it was not.
     * Each retry writes `record` as it is by then, so none restores an older result.
     */
    saveRecord(key: StateKey, record: CommandRecord): Promise<void> {
        return this.tasks.writeWithRetry(() => {
            const text = JSON.stringify(record)

            return this.state.setValue(key, text, RESULT_RETENTION_MS).finally(() => this.state.publishEvent(key, text))
        })
    }

    /** Frees the id of `claimedRecord`, and gives `response` to the repeats that are waiting for that claim. */
    releaseRecord(key: StateKey, claimedRecord: CommandRecord, response: CommandRecord["response"]): Promise<void> {
        return this.tasks.writeWithRetry(async () => {
            if (await this.state.releaseKey(key, JSON.stringify(claimedRecord))) {
                this.state.publishEvent(key, JSON.stringify({ ...claimedRecord, response }))
            }
        })
    }

    /** Resolves as soon as the record is missing or `isExpected`, and otherwise after `timeoutMs`, with the record so far. */
    async waitForRecord(key: StateKey, isExpected: (record: CommandRecord) => boolean, timeoutMs: number): Promise<CommandRecord | undefined> {
        let stopWaiting = (): void => undefined
        // The subscription precedes the read, so that no change falls between them.
        const expectedRecord = new Promise<CommandRecord | undefined>((resolve) => {
            // The wait of a client that has disconnected must not keep the process running.
            const timer = setTimeout(() => resolve(undefined), timeoutMs).unref()
            const unsubscribe = this.state.subscribe(key, (text) => {
                const record: CommandRecord = JSON.parse(text)

                if (isExpected(record)) {
                    resolve(record)
                }
            })

            stopWaiting = () => {
                clearTimeout(timer)
                unsubscribe()
            }
        })

        try {
            const record = await this.loadRecord(key)

            return record === undefined || isExpected(record) ? record : ((await expectedRecord) ?? (await this.loadRecord(key)))
        } finally {
            stopWaiting()
        }
    }

    private async loadRecord(key: StateKey): Promise<CommandRecord | undefined> {
        const text = await this.state.getValue(key)

        return text === undefined ? undefined : JSON.parse(text)
    }
}
