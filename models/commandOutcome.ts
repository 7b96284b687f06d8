import { applyPendingSettings } from "models/carSettings"
import { CarReadings, carReadingsSchema, CarState } from "models/carState"
import { getReportedAt } from "models/carStatus"
import { CommandRequest, commandRequestSchema, commandResultSchema, CommandStatus, LATE_OUTCOME_WINDOW_MS, MAX_COMMAND_AGE_MS } from "models/command"
import { getAffectedGroups, getCommandKind, showsEffect } from "models/commandDefinitions"
import { EpochMs, isoTimeSchema, SECOND_MS } from "models/time"
import { z } from "zod"

/** Allows for cars whose clocks report whole seconds. */
const CLOCK_TOLERANCE_MS = 2 * SECOND_MS
/** A car can refuse a command just after its delivery. */
const REFUSAL_DELAY_MS = 5 * SECOND_MS

/** The readings of the group that shows a command's effect. */
const observationSchema = z.object({
    readings: carReadingsSchema.partial(),
    reportedAt: z.number(),
    /** Whether `reportedAt` is only an upper bound. */
    isDatedByReceipt: z.boolean(),
    /** Whether the app held the readings before the command. */
    isCached: z.boolean()
})
type Observation = z.infer<typeof observationSchema>

/** Everything that the app knows about one command. */
export const commandEvidenceSchema = z.object({
    request: commandRequestSchema,
    serverStatus: commandResultSchema.shape.status,
    sentAt: isoTimeSchema.nullable(),
    /** When the app learned of the delivery, and when it received the latest result. */
    deliveredAt: z.number().nullable(),
    resultReceivedAt: z.number(),
    /** When the latest query began that the server answered with `commandNotFound`. */
    notFoundAt: z.number(),
    /** Oldest first. The cache is the first entry only if it was current when the command was created. */
    observations: z.array(observationSchema),
    /** Whether an earlier command may have changed the same group without a reading having shown it yet. */
    followsUnreportedEffect: z.boolean(),
    /** Whether the last query at `COMMAND_TIMEOUT_MS` has ended. */
    isOverdue: z.boolean()
})
export type CommandEvidence = z.infer<typeof commandEvidenceSchema>

export const createEvidence = (request: CommandRequest): CommandEvidence => ({
    request,
    serverStatus: "pending",
    sentAt: null,
    deliveredAt: null,
    resultReceivedAt: 0,
    notFoundAt: 0,
    observations: [],
    followsUnreportedEffect: false,
    isOverdue: false
})

const getSentAt = ({ sentAt, request }: CommandEvidence): EpochMs => Date.parse(sentAt ?? request.createdAt)

const hasEffect = ({ request, observations }: CommandEvidence, readings: Partial<CarReadings>): boolean => {
    // The maker holds a setting as soon as it is sent, so only the cache precedes it.
    const initialObservation = observations.find(({ isCached }) => isCached || getCommandKind(request.type) !== "setting")

    return showsEffect({ ...request, initialReadings: initialObservation?.readings ?? {} }, readings)
}

/** The maker serves readings that are days old, so the time of the read says nothing. */
const isReportedAfterSending = (evidence: CommandEvidence, { isCached, reportedAt }: Observation): boolean =>
    !isCached && reportedAt >= getSentAt(evidence) - CLOCK_TOLERANCE_MS

/** A new timestamp alone proves nothing: the car reports a whole group when any of its readings changes. */
const hasChangedToRequestedValue = (evidence: CommandEvidence): boolean =>
    evidence.observations.some((observation, index) => {
        const previous = evidence.observations[index - 1]

        return (
            previous !== undefined &&
            // A report without a usable timestamp is known to be new only if a read after the command preceded it.
            !(observation.isDatedByReceipt && previous.isCached) &&
            !hasEffect(evidence, previous.readings) &&
            hasEffect(evidence, observation.readings) &&
            isReportedAfterSending(evidence, observation) &&
            observation.reportedAt <= getSentAt(evidence) + LATE_OUTCOME_WINDOW_MS
        )
    })

/** Such a car sends neither a success nor a new reading. The delivery shows that it is online, so its last reading still holds. */
const wasAlreadyInRequestedState = (evidence: CommandEvidence): boolean =>
    evidence.deliveredAt !== null &&
    !evidence.followsUnreportedEffect &&
    evidence.observations.some(({ isCached }) => !isCached) &&
    evidence.observations.some((observation) => !isReportedAfterSending(evidence, observation) && hasEffect(evidence, observation.readings)) &&
    evidence.observations.every(({ isCached, readings }) => isCached || hasEffect(evidence, readings))

const findSettingStatus = (evidence: CommandEvidence): CommandStatus | null => {
    const latest = evidence.observations.at(-1)

    // An active value does not count while a different one is pending.
    if (!latest || latest.isCached || !hasEffect(evidence, applyPendingSettings(latest.readings))) {
        return null
    }

    return hasEffect(evidence, latest.readings) ? "confirmed" : "waiting"
}

const findSuccessStatus = (evidence: CommandEvidence): CommandStatus | null => {
    const { request, serverStatus, deliveredAt, resultReceivedAt } = evidence
    const kind = getCommandKind(request.type)

    if (kind === "setting") {
        return findSettingStatus(evidence)
    }

    const isSignalDelivered = kind === "signal" && deliveredAt !== null && resultReceivedAt - deliveredAt >= REFUSAL_DELAY_MS

    if (serverStatus === "confirmed" || isSignalDelivered || hasChangedToRequestedValue(evidence)) {
        return "confirmed"
    }

    return kind === "state" && wasAlreadyInRequestedState(evidence) ? "unchanged" : null
}

/** The one rule that turns a command's evidence into its outcome. */
export const calculateCommandStatus = (evidence: CommandEvidence): CommandStatus => {
    const { request, serverStatus, notFoundAt, isOverdue } = evidence

    if (serverStatus === "failed") {
        return "failed"
    }

    // Not `failed`: a server that has restarted has also forgotten a command that it did send.
    const isLost = serverStatus === "pending" && notFoundAt - Date.parse(request.createdAt) >= MAX_COMMAND_AGE_MS
    const unfinishedStatus = serverStatus === "pending" ? "pending" : "sent"

    return findSuccessStatus(evidence) ?? (isOverdue || isLost ? "timedOut" : unfinishedStatus)
}

const RANK_BY_STATUS: Record<CommandStatus, number> = { pending: 0, sent: 1, timedOut: 2, unchanged: 3, waiting: 3, confirmed: 4, failed: 4 }

/** A status gives way only to a more conclusive one, so `confirmed` and `failed` are final. */
export const advanceStatus = <Status extends CommandStatus>(current: Status, next: Status): Status =>
    RANK_BY_STATUS[next] > RANK_BY_STATUS[current] ? next : current

/** The car's readings can lag behind the maker's confirmation, and its estimate behind a new charge limit. */
export const isStateCurrent = (evidence: CommandEvidence, state: CarState): boolean => {
    const needsNewEstimate = evidence.request.type === "setChargeLimit" && state.chargeState === "charging"

    return hasEffect(evidence, state) && (!needsNewEstimate || (getReportedAt(state, "battery") ?? 0) > getSentAt(evidence))
}

/** Whether `state` has the requested value, either active or waiting for the car. */
export const hasRequestedValue = (evidence: CommandEvidence, state: CarState): boolean => hasEffect(evidence, applyPendingSettings(state))

/** Whether the car has reported, since the command, a state without its effect. */
export const isEffectContradicted = (evidence: CommandEvidence, state: CarState): boolean => {
    const [group] = getAffectedGroups(evidence.request.type)

    return group !== undefined && (getReportedAt(state, group) ?? 0) > getSentAt(evidence) && !hasRequestedValue(evidence, state)
}

/** Whether `state` neither shows the command's effect nor rules it out. */
export const isEffectUnreported = (evidence: CommandEvidence, state: CarState): boolean =>
    evidence.serverStatus !== "failed" && !hasRequestedValue(evidence, state) && !isEffectContradicted(evidence, state)
