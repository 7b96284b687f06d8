import { isMessage } from "@bufbuild/protobuf"
import { CommandResult } from "models/command"
import { CommandRejectionCode } from "models/errorCode"
import { CommandResponse } from "server/polestar/commands/callCommand"
import { SetterStatus } from "server/polestar/generated/chronos_pb"
import { InvocationStatus, LockError, LockResponseSchema } from "server/polestar/generated/invocation_pb"
import { SetTargetSocResponseSchema } from "server/polestar/generated/target_soc_pb"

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

/** A setter can report success although the car ignores the value, so only a new reading confirms it. */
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

    return isMessage(message, SetTargetSocResponseSchema)
        ? PROGRESS_BY_SETTER_STATUS[message.status]
        : message.response && PROGRESS_BY_INVOCATION_STATUS[message.response.status]
}
