import { isMessage } from "@bufbuild/protobuf"
import { CommandResult } from "models/command"
import { CommandRejectionCode } from "models/errorCode"
import { SetAmpLimitResponse } from "server/polestar/generated/amp_limit_pb"
import { OverrideResponse, OverrideResponseSchema, ResultStatus } from "server/polestar/generated/charge_now_pb"
import { SetChargeTimerResponse } from "server/polestar/generated/charge_timer_pb"
import { SetterStatus } from "server/polestar/generated/chronos_pb"
import { DeleteTimerResponse, SetTimersResponse } from "server/polestar/generated/climate_timer_pb"
import { InvocationResponse, InvocationStatus, LockError, LockResponse, LockResponseSchema } from "server/polestar/generated/invocation_pb"
import { SetTargetSocResponse } from "server/polestar/generated/target_soc_pb"

type SetterResponse = SetTargetSocResponse | SetAmpLimitResponse | SetChargeTimerResponse | SetTimersResponse | DeleteTimerResponse
export type CommandResponse = InvocationResponse | LockResponse | OverrideResponse | SetterResponse

/** The change that one status of the maker makes to a command's result. */
export interface CommandProgress {
    status: Exclude<CommandResult["status"], "pending">
    isDelivered?: true
    error?: CommandRejectionCode
}

const SENT: CommandProgress = { status: "sent" }
export const DELIVERED: CommandProgress = { status: "sent", isDelivered: true }
export const CONFIRMED: CommandProgress = { status: "confirmed", isDelivered: true }
const createFailure = (error: CommandRejectionCode): CommandProgress => ({ status: "failed", error })

const PROGRESS_BY_INVOCATION_STATUS: Partial<Record<InvocationStatus, CommandProgress>> = {
    [InvocationStatus.UNKNOWN_ERROR]: createFailure("commandRejected"),
    [InvocationStatus.ACCEPTED]: SENT,
    [InvocationStatus.CAR_OFFLINE]: createFailure("carOffline"),
    [InvocationStatus.DELIVERED]: DELIVERED,
    [InvocationStatus.DELIVERY_TIMEOUT]: createFailure("carOffline"),
    [InvocationStatus.SUCCESS]: CONFIRMED,
    // The car may have acted.
    [InvocationStatus.RESPONSE_TIMEOUT]: SENT,
    [InvocationStatus.CAR_ERROR]: createFailure("commandRejected"),
    [InvocationStatus.BLOCKED_BY_PRIVACY]: createFailure("blockedByPrivacySetting"),
    [InvocationStatus.BLOCKED_BY_USAGE_MODE]: createFailure("carInUse"),
    [InvocationStatus.COMMAND_ERROR]: createFailure("commandRejected"),
    [InvocationStatus.CONFLICT]: createFailure("commandConflict")
}

/**
 * A setter can report success although the car ignores the value, so only a new reading confirms it.
 * For the schedule and the timers, sources disagree on whether 2 to 4 mean delivery or an error. Either way, the next step is a read.
 */
const PROGRESS_BY_SETTER_STATUS: Partial<Record<SetterStatus, CommandProgress>> = {
    [SetterStatus.UNKNOWN_ERROR]: createFailure("commandRejected"),
    [SetterStatus.SENT]: SENT,
    [SetterStatus.DELIVERED]: DELIVERED,
    [SetterStatus.SUCCESS]: DELIVERED,
    [SetterStatus.SYNCED]: DELIVERED,
    [SetterStatus.CAR_OFFLINE]: createFailure("carOffline"),
    [SetterStatus.CAR_ERROR]: createFailure("commandRejected"),
    [SetterStatus.ERROR]: createFailure("commandRejected"),
    [SetterStatus.REPLACED]: SENT
}

/** Returns undefined for an empty message or a status that no source describes. */
export const decodeProgress = (message: CommandResponse): CommandProgress | undefined => {
    // A lock error can accompany any status, success included.
    if (isMessage(message, LockResponseSchema) && message.lockError !== LockError.NONE) {
        return createFailure(message.lockError === LockError.DOOR_OPEN ? "doorOpen" : "commandRejected")
    }

    // This success is the cloud's. Whether the car charges shows only in its battery reading.
    if (isMessage(message, OverrideResponseSchema)) {
        return message.status === ResultStatus.SUCCESS ? SENT : createFailure("commandRejected")
    }

    return "status" in message
        ? PROGRESS_BY_SETTER_STATUS[message.status]
        : message.response && PROGRESS_BY_INVOCATION_STATUS[message.response.status]
}
