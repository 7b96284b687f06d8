import { compareStructural, computedStruct, makeAutoObservable, observableRef } from "mobx"
import { CarState, READING_SCHEMAS_BY_GROUP, StateGroup } from "models/carState"
import { getReportedAt } from "models/carStatus"
import { Command, CommandRequest, CommandResult, commandStatusSchema, isCommandUnfinished } from "models/command"
import { getAffectedGroups, isResultReady } from "models/commandDefinitions"
import { advanceStatus, calculateCommandStatus, CommandEvidence, commandEvidenceSchema, createEvidence } from "models/commandOutcome"
import { isDatedByReceipt } from "models/reportTimes"
import { EpochMs } from "models/time"
import { ApiErrorCode } from "services/api/ApiError"
import { describeError } from "services/api/describeError"
import { translate } from "utils/i18n"
import { z } from "zod"

/** What a later process needs to follow a command and announce its outcome. */
export const commandRecordSchema = z.object({
    origin: z.string(),
    startedAt: z.number(),
    evidence: commandEvidenceSchema,
    status: commandStatusSchema,
    /** The reason for a refusal, in the owner's words. */
    refusalText: z.string().nullable(),
    announcedStatus: commandStatusSchema.nullable()
})
export type CommandRecord = z.infer<typeof commandRecordSchema>

export const createCommandRecord = (request: CommandRequest, origin: string, startedAt: EpochMs): CommandRecord => ({
    origin,
    startedAt,
    evidence: createEvidence(request),
    status: "pending",
    refusalText: null,
    announcedStatus: null
})

/** Holds one command's evidence and the status that follows from it. It makes no request. */
export class CommandTracker {
    /** `false` once no further evidence counts. */
    isFollowed = true
    /** Set from the moment that the owner leaves until the query after their return has ended. Nothing is announced meanwhile. */
    needsRecheck = false
    /** Set once a reading after a refusal or a timeout has had the requested value. A later change elsewhere does not clear it. */
    isFailureObsolete = false
    private isPosting = false

    constructor(
        private readonly vin: string,
        public record: CommandRecord
    ) {
        makeAutoObservable(this, { record: observableRef, command: computedStruct })
    }

    get command(): Command {
        const { evidence, status, refusalText } = this.record
        const error = status === "timedOut" ? translate("Command_TimedOutDetail") : refusalText

        return { ...evidence.request, vin: this.vin, status, sentAt: evidence.sentAt, error }
    }

    /** The group that shows the command's effect. */
    get effectGroup(): StateGroup | undefined {
        return getAffectedGroups(this.command.type)[0]
    }

    get isFinished(): boolean {
        return !isCommandUnfinished(this.record)
    }

    get isFinal(): boolean {
        return this.record.status === "confirmed" || this.record.status === "failed"
    }

    get isDelivered(): boolean {
        return this.record.evidence.deliveredAt !== null
    }

    get isResultReady(): boolean {
        return isResultReady(this.command.type, { status: this.record.evidence.serverStatus, isDelivered: this.isDelivered })
    }

    get needsAnnouncement(): boolean {
        return this.isFinished && !this.needsRecheck && this.record.status !== this.record.announcedStatus
    }

    /** Until `endPost`, evidence does not change the status, because the POST may still reject the command. */
    beginPost(): void {
        this.isPosting = true
    }

    endPost(): void {
        this.isPosting = false
        this.addEvidence({})
    }

    addEvidence(changes: Partial<CommandEvidence>): void {
        if (!this.isFollowed || this.isFinal) {
            return
        }

        const { status } = this.record
        const evidence = { ...this.record.evidence, ...changes }

        this.record = { ...this.record, evidence, status: this.isPosting ? status : advanceStatus(status, calculateCommandStatus(evidence)) }
    }

    addObservation(state: CarState, { isCached }: { isCached: boolean }): void {
        const group = this.effectGroup
        const reportedAt = group ? getReportedAt(state, group) : null

        if (group === undefined || reportedAt === null) {
            return
        }

        const { observations } = this.record.evidence
        const readings = Object.fromEntries(Object.entries(state).filter(([field]) => field in READING_SCHEMAS_BY_GROUP[group]))
        const observation = { readings, reportedAt, isDatedByReceipt: isDatedByReceipt(state, group), isCached }

        if (!compareStructural(observation, observations.at(-1))) {
            this.addEvidence({ observations: [...observations, observation] })
        }
    }

    /** Results can arrive out of order, from the POST, a query and the live stream. */
    addResult({ status, sentAt, isDelivered, error }: CommandResult, receivedAt: EpochMs): void {
        const { serverStatus, deliveredAt } = this.record.evidence

        if (status === "failed") {
            this.addRefusal(error ?? "commandRejected")
        } else if (status !== "pending") {
            this.addEvidence({
                serverStatus: advanceStatus(serverStatus, status),
                sentAt,
                deliveredAt: deliveredAt ?? (isDelivered ? receivedAt : null),
                resultReceivedAt: receivedAt
            })
        }
    }

    addRefusal(errorCode: ApiErrorCode, retryAfterMs?: number): void {
        if (this.isFollowed && !this.isFinal) {
            // The server checks a timer against a fresh list, which may have changed since the app read it.
            const isTimerListOutdated = errorCode === "invalidRequest" && this.effectGroup === "climateTimers"
            const refusalText = isTimerListOutdated ? translate("Command_TimersChanged") : describeError(errorCode, retryAfterMs)

            this.record = { ...this.record, refusalText }
            this.addEvidence({ serverStatus: "failed" })
        }
    }

    setNeedsRecheck(needsRecheck: boolean): void {
        this.needsRecheck = needsRecheck
    }

    markFailureObsolete(): void {
        this.isFailureObsolete = true
    }

    markAnnounced(): void {
        this.record = { ...this.record, announcedStatus: this.record.status }
    }

    stopFollowing(): void {
        this.isFollowed = false
    }
}
