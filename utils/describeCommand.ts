import { Command } from "models/command"
import { SnapshotCommand } from "models/displaySnapshot"
import { translate, TranslationKey } from "utils/i18n"

/** Returns "Locking…", "Car locked" or "Could not lock". `command.error` holds the reason for a failure. */
export const describeCommand = ({ type, status }: Pick<Command, "type" | "status">): string => {
    switch (status) {
        case "pending":
        case "sent":
            return translate(`CommandProgress_${type}`)
        case "confirmed":
            return translate(`CommandConfirmed_${type}`)
        case "unchanged":
            // Only a command of the kind `state` has this status and this text.
            return translate(`CommandUnchanged_${type}` as TranslationKey)
        case "waiting":
            // Only a command of the kind `setting` has this status and this text.
            return translate(`CommandWaiting_${type}` as TranslationKey)
        case "failed":
            return translate(`CommandFailed_${type}`)
        case "timedOut":
            return translate("Command_TimedOut", { verb: translate(`ActionVerb_${type}`) })
    }
}

/** Outside the app, every outcome without an error is `confirmed`, and the message tells them apart. */
export const toSnapshotCommand = (command: Command): SnapshotCommand => ({
    requestId: command.id,
    status: command.status === "unchanged" || command.status === "waiting" ? "confirmed" : command.status,
    message: command.error ?? describeCommand(command)
})
