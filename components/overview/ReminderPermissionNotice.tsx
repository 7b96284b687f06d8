import Notice from "components/Notice"
import { useSelectedCar, useStore } from "hooks/useStore"
import { observer } from "mobx-react"
import { ReactElement } from "react"
import { translate } from "utils/i18n"

/** Offers notifications during a charge to an owner who has put off the set-up step. Either answer to the system's prompt removes it. */
const ReminderPermissionNotice = (): ReactElement | null => {
    const { notificationPermissionStore, settingsStore } = useStore()
    const { freshnessStore } = useSelectedCar()
    const { hasRequested, isMissing } = notificationPermissionStore
    const isVisible = isMissing && !hasRequested && settingsStore.reminderOn && freshnessStore.currentMotion === "charging"
    const allowAction = { title: translate("Notification_Allow"), onPress: () => notificationPermissionStore.requestOnce() }

    return isVisible ? <Notice text={translate("Reminder_PermissionText")} action={allowAction} /> : null
}

export default observer(ReminderPermissionNotice)
