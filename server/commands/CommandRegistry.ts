import { LRUCache } from "lru-cache"
import { CommandRequest, CommandResult, MAX_COMMAND_AGE_MS, RESULT_RETENTION_MS } from "models/command"
import { isResultReady } from "models/commandDefinitions"
import { SECOND_MS, toIsoTime } from "models/time"
import { EventEmitter, once } from "node:events"
import { CommandSender } from "server/polestar/commands/CommandSender"
import { hasErrorCode, ServerError, toServerError } from "server/ServerError"
import { Session } from "server/session/TokenCipher"

interface CommandRecord {
    accountId: string
    vin: string
    request: CommandRequest
    result: CommandResult
    /** Settles with the maker's first answer. Every POST with this id waits for it. */
    acceptance?: Promise<void>
}

const getRecordKey = (accountId: string, commandId: string): string => `${accountId}:${commandId.toLowerCase()}`
const getEventName = (accountId: string, vin: string): string => `${accountId}:${vin}`
const serializeCommand = (vin: string, { type, params = {} }: CommandRequest): string => JSON.stringify([vin, type, params])

const assertNotExpired = ({ createdAt }: CommandRequest): void => {
    const now = Date.now()

    if (Math.abs(now - Date.parse(createdAt)) > MAX_COMMAND_AGE_MS) {
        throw new ServerError(
            "commandExpired",
            `createdAt ${createdAt} is more than ${MAX_COMMAND_AGE_MS / SECOND_MS} s from the server's time ${toIsoTime(now)}; check the phone's clock`
        )
    }
}

/** Sends each command at most once and keeps its result, by account. */
export class CommandRegistry {
    private readonly records = new LRUCache<string, CommandRecord>({ ttl: RESULT_RETENTION_MS, ttlAutopurge: true })
    /** Has a listener for each live stream and each waiting query. */
    private readonly events = new EventEmitter().setMaxListeners(Infinity)
    private readonly startedAt = Date.now()

    constructor(private readonly sender: CommandSender) {}

    /** Resolves when the maker accepts the command. After `makerTimeout` the result stays `pending`, and a late answer updates it. */
    async submitCommand(session: Session, vin: string, request: CommandRequest): Promise<CommandResult> {
        const record = this.records.get(getRecordKey(session.accountId, request.id)) ?? this.startCommand(session, vin, request)

        if (serializeCommand(vin, request) !== serializeCommand(record.vin, record.request)) {
            throw new ServerError("invalidRequest", "id: Already used for a different command")
        }

        await record.acceptance

        return record.result
    }

    findResult(accountId: string, vin: string, commandId: string): CommandResult | undefined {
        const record = this.records.get(getRecordKey(accountId, commandId))

        return record?.vin === vin ? record.result : undefined
    }

    /** Resolves as soon as the result is ready, and otherwise after `waitMs`, with the result so far. */
    async waitForResult(accountId: string, vin: string, commandId: string, waitMs: number): Promise<CommandResult | undefined> {
        const record = this.records.get(getRecordKey(accountId, commandId))

        if (record?.vin !== vin) {
            return undefined
        }

        const signal = AbortSignal.timeout(waitMs)

        while (!signal.aborted && !isResultReady(record.request.type, record.result)) {
            // Rejects only when `signal` aborts.
            await once(this.events, getEventName(accountId, vin), { signal }).catch(() => undefined)
        }

        return record.result
    }

    /** Reports each change to the account's commands for one car. Returns a function that ends the subscription. */
    subscribe(accountId: string, vin: string, listener: (result: CommandResult) => void): () => void {
        const eventName = getEventName(accountId, vin)

        this.events.on(eventName, listener)

        return () => this.events.off(eventName, listener)
    }

    private startCommand(session: Session, vin: string, request: CommandRequest): CommandRecord {
        assertNotExpired(request)

        const result: CommandResult = { id: request.id, status: "pending", sentAt: toIsoTime(Date.now()), isDelivered: false, error: null }
        const record: CommandRecord = { accountId: session.accountId, vin, request, result }

        this.records.set(getRecordKey(session.accountId, request.id), record)
        record.acceptance = this.sendCommand(session, record)

        return record
    }

    private async sendCommand(session: Session, record: CommandRecord): Promise<void> {
        const { accountId, vin, request } = record

        // Records do not survive a restart, and an HTTP client can repeat a POST whose connection broke.
        if (Date.parse(request.createdAt) < this.startedAt) {
            throw new ServerError("makerTimeout", "createdAt precedes the server's start, so an earlier process may have sent the command")
        }

        try {
            await this.sender.validateCommand(session, vin, request.type)
            record.result = { ...record.result, sentAt: toIsoTime(Date.now()) }
            await this.sender.sendCommand(session, vin, request, (progress) => this.updateResult(record, progress))
        } catch (error) {
            if (hasErrorCode(error, "invalidToken")) {
                // The app repeats the command, with the same id, after it refreshes the token.
                this.records.delete(getRecordKey(accountId, request.id))
            } else if (!hasErrorCode(error, "makerTimeout")) {
                this.updateResult(record, { status: "failed", error: toServerError(error).code })
            }

            throw error
        }
    }

    private updateResult(record: CommandRecord, changes: Partial<CommandResult>): void {
        record.result = { ...record.result, ...changes }
        this.events.emit(getEventName(record.accountId, record.vin), record.result)
    }
}
