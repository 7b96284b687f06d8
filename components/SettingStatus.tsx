import AppText from "components/AppText"
import { Command } from "models/command"
import { ReactElement } from "react"
import { translate } from "utils/i18n"

const SEPARATOR = " · "

interface SettingStatusProps {
    /** The value that is active in the car, or `null` if it has none. */
    activeText: string | null
    /** The value that the car has yet to accept. */
    pendingText: string | null
    /** The result of `commandStore.getLastFailure`. */
    failedCommand: Command | null
}

/** The state of a setting in one line: "16 A", "16 A · 13 A waiting for the car" or "16 A · change refused". */
const SettingStatus = ({ activeText, pendingText, failedCommand }: SettingStatusProps): ReactElement => {
    const warnings = [
        ...(pendingText === null ? [] : [translate("SettingStatus_Waiting", { value: pendingText })]),
        ...(failedCommand ? [translate(failedCommand.status === "failed" ? "SettingStatus_Refused" : "SettingStatus_Unconfirmed")] : [])
    ]

    return (
        <AppText variant="caption" color="textSecondary">
            {activeText}
            {activeText !== null && warnings.length > 0 && SEPARATOR}
            {warnings.length > 0 && (
                <AppText variant="caption" color="warning">
                    {warnings.join(SEPARATOR)}
                </AppText>
            )}
        </AppText>
    )
}

export default SettingStatus
