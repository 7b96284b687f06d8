import { faBell } from "@fortawesome/free-solid-svg-icons/faBell"
import { faBellSlash } from "@fortawesome/free-solid-svg-icons/faBellSlash"
import Notice from "components/Notice"
import SwitchRow from "components/SwitchRow"
import { useAccountStore, useSelectedCar, useStore } from "hooks/useStore"
import { observer } from "mobx-react"
import { ReactElement } from "react"
import { formatTime } from "utils/formatTime"
import { translate } from "utils/i18n"

const ReminderSwitch = (): ReactElement => {
    const { clockStore, notificationPermissionStore, settingsStore } = useStore()
    const { reminderStore } = useAccountStore()
    const fireAt = reminderStore.getFireAt(useSelectedCar().vin)
    const { isDenied, isExactAlarmMissing } = notificationPermissionStore
    const isOn = settingsStore.reminderOn && !isDenied

    const getHint = (): string => {
        if (isDenied) {
            return translate("Notification_Denied")
        }

        if (fireAt === null) {
            return translate("Reminder_Hint")
        }

        return reminderStore.hasSchedulingFailed
            ? translate("Reminder_FailedHint")
            : translate("Reminder_ScheduledHint", { time: formatTime(fireAt, clockStore.now, settingsStore.units) })
    }

    // Without the permission the switch shows as off, and turning it on leads to the system settings.
    const handleChange = (shouldRemind: boolean): void => {
        settingsStore.setReminderOn(shouldRemind)

        if (isDenied) {
            notificationPermissionStore.requestOrOpenSettings()
        }
    }

    return (
        <>
            <SwitchRow
                icon={isDenied ? faBellSlash : faBell}
                title={translate("Reminder_Title")}
                hint={getHint()}
                isOn={isOn}
                onChange={handleChange}
            />
            {isOn && isExactAlarmMissing && (
                <Notice
                    text={translate("Reminder_InexactText")}
                    action={{ title: translate("Notification_Allow"), onPress: () => reminderStore.openExactAlarmSettings() }}
                />
            )}
        </>
    )
}

export default observer(ReminderSwitch)
