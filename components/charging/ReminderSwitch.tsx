import { faBell } from "@fortawesome/free-solid-svg-icons/faBell"
import { faBellSlash } from "@fortawesome/free-solid-svg-icons/faBellSlash"
import Notice from "components/Notice"
import SwitchRow from "components/SwitchRow"
import { useAccountStore, useSelectedCar, useStore } from "hooks/useStore"
import { observer } from "mobx-react"
import { EpochMs } from "models/time"
import { ReactElement } from "react"
import { formatClockTime, formatTime } from "utils/formatTime"
import { translate } from "utils/i18n"

const ReminderSwitch = (): ReactElement => {
    const { clockStore, notificationPermissionStore, settingsStore } = useStore()
    const { backgroundRefreshStore } = useAccountStore()
    const { presenceStore, reminderStore, stateStore } = useSelectedCar()
    const { remindedAt, scheduledFor } = reminderStore.status
    const { isBackgroundRefreshAllowed, isDenied, isExactAlarmMissing, isMissing } = notificationPermissionStore
    const isOn = settingsStore.reminderOn && !isMissing
    const defaultHintKey = scheduledFor !== null && reminderStore.isAtNight(scheduledFor) ? "Reminder_NightHint" : "Reminder_ScheduledHint"
    const scheduledHintKey = presenceStore.isReminderSilent ? "Place_SilentReminderHint" : defaultHintKey

    const describeTime = (time: EpochMs): string =>
        translate(time === scheduledFor && time > clockStore.now ? scheduledHintKey : "Reminder_SentHint", {
            name: presenceStore.currentLocation?.name ?? "",
            time: formatTime(time, clockStore.now, settingsStore.units)
        })

    const getHint = (): string => {
        if (isMissing) {
            return translate(isDenied ? "Notification_Denied" : "Reminder_NotRequestedHint")
        }

        if (!isOn) {
            return translate("Reminder_OffHint")
        }

        if (reminderStore.hasSchedulingFailed) {
            return translate("Reminder_FailedHint")
        }

        if (stateStore.stateView?.chargeState !== "charging") {
            return translate(
                backgroundRefreshStore.status === "on" && isBackgroundRefreshAllowed ? "Reminder_NoChargeHint" : "Reminder_NoRefreshHint"
            )
        }

        if (reminderStore.earlyStopAt !== null) {
            return translate("Reminder_EarlyStopHint", { time: formatClockTime(reminderStore.earlyStopAt, settingsStore.units) })
        }

        const reminderAt = scheduledFor ?? remindedAt

        return reminderAt === null || stateStore.completeAt === null
            ? translate(stateStore.hasReceivedBattery ? "Reminder_NoEstimateHint" : "Reminder_NoReadingHint")
            : describeTime(reminderAt)
    }

    // Without the permission the switch shows as off, and turning it on asks for the permission.
    const handleChange = (shouldRemind: boolean): void => {
        settingsStore.setReminderOn(shouldRemind)

        if (isMissing) {
            notificationPermissionStore.requestOrOpenSettings()
        }
    }

    return (
        <>
            <SwitchRow
                icon={isMissing ? faBellSlash : faBell}
                title={translate("Reminder_Title")}
                hint={getHint()}
                isOn={isOn}
                onChange={handleChange}
            />
            {isOn && isExactAlarmMissing && (
                <Notice
                    text={translate("Reminder_InexactText")}
                    action={{ title: translate("Notification_Allow"), onPress: () => notificationPermissionStore.openExactAlarmSettings() }}
                />
            )}
        </>
    )
}

export default observer(ReminderSwitch)
