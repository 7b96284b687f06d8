import { CommandResult, CommandType, RESULT_RETENTION_MS } from "models/command"
import { ErrorResponse } from "models/errorCode"
import { createKey, ignoreOutage, SharedState, StateKey } from "server/sharedState/SharedState"

export interface CommandRecord {
    /** Stands for the account and the VIN. */
    carKey: StateKey
    /** A hash of the car, the type and the parameters. */
    fingerprint: string
    type: CommandType
    result: CommandResult
    /** How the first POST with this id was answered. Every repeat waits for it. */
    response?: "accepted" | (ErrorResponse & { retryAfterMs?: number })
}

export const getRecordKey = (accountId: string, commandId: string): StateKey => createKey("command", accountId, commandId.toLowerCase())

/** Command records in the shared state. Only the request that claimed a record writes it. */
export class CommandRecordStore {
    constructor(private readonly state: SharedState) {}

    claimRecord(key: StateKey, record: CommandRecord): Promise<boolean> {
        return this.state.claimKey(key, JSON.stringify(record), RESULT_RETENTION_MS)
    }

    /** Ignores an outage: the command may have been sent, and `serviceUnavailable` would say that it was not. */
    async saveRecord(key: StateKey, record: CommandRecord): Promise<void> {
        const text = JSON.stringify(record)

        await this.state.setValue(key, text, RESULT_RETENTION_MS).catch(ignoreOutage)
        this.state.publishEvent(key, text)
    }

    /** Frees the id of `claimedRecord`, and gives `response` to the repeats that are waiting. */
    async releaseRecord(key: StateKey, claimedRecord: CommandRecord, response: CommandRecord["response"]): Promise<void> {
        await this.state.releaseKey(key, JSON.stringify(claimedRecord)).catch(ignoreOutage)
        this.state.publishEvent(key, JSON.stringify({ ...claimedRecord, response }))
    }

    /** Resolves as soon as the record is missing or `isExpected`, and otherwise after `timeoutMs`, with the record so far. */
    async waitForRecord(key: StateKey, isExpected: (record: CommandRecord) => boolean, timeoutMs: number): Promise<CommandRecord | undefined> {
        let stopWaiting = (): void => undefined
        // The subscription precedes the read, so that no change falls between them.
        const expectedRecord = new Promise<CommandRecord | undefined>((resolve) => {
            const timer = setTimeout(() => resolve(undefined), timeoutMs)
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
