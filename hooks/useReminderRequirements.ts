import { IconDefinition } from "@fortawesome/fontawesome-common-types"
import { faArrowsRotate } from "@fortawesome/free-solid-svg-icons/faArrowsRotate"
import { faBell } from "@fortawesome/free-solid-svg-icons/faBell"
import { faClock } from "@fortawesome/free-solid-svg-icons/faClock"
import { useAccountStore, useStore } from "hooks/useStore"
import { Platform } from "react-native"
import { BackgroundRefreshStore } from "stores/account/BackgroundRefreshStore"
import { NotificationPermissionStore } from "stores/NotificationPermissionStore"
import { translate } from "utils/i18n"

interface RequirementStatus {
    hint: string
    /** Absent when the requirement is met. */
    fix?: { title: string; onPress: () => void }
}

export interface ReminderRequirement extends RequirementStatus {
    icon: IconDefinition
    title: string
}

const describeBackgroundRefresh = (refreshStore: BackgroundRefreshStore, permissionStore: NotificationPermissionStore): RequirementStatus => {
    if (refreshStore.status !== "on") {
        const isOff = refreshStore.status === "off"

        return {
            hint: translate(isOff ? "Requirement_BackgroundRefreshOff" : "Requirement_BackgroundRefreshPaused"),
            fix: { title: translate(isOff ? "Requirement_TurnOn" : "Button_Retry"), onPress: () => refreshStore.setEnabled(true) }
        }
    }

    return permissionStore.isBackgroundRefreshAllowed
        ? { hint: translate("Requirement_BackgroundRefreshOn") }
        : {
              hint: translate("Requirement_BackgroundRefreshBlocked"),
              fix: { title: translate("Requirement_OpenSettings"), onPress: () => permissionStore.openBackgroundRefreshSettings() }
          }
}

const describeNotifications = (permissionStore: NotificationPermissionStore): RequirementStatus =>
    permissionStore.isMissing
        ? {
              hint: translate(permissionStore.isDenied ? "Notification_Denied" : "Requirement_NotificationsNotRequested"),
              fix: { title: translate("Notification_Allow"), onPress: () => permissionStore.requestOrOpenSettings() }
          }
        : { hint: translate("Requirement_Allowed") }

const describeAlarms = (permissionStore: NotificationPermissionStore): RequirementStatus =>
    permissionStore.isExactAlarmMissing
        ? {
              hint: translate("Requirement_AlarmsHint"),
              fix: { title: translate("Notification_Allow"), onPress: () => permissionStore.openExactAlarmSettings() }
          }
        : { hint: translate("Requirement_Allowed") }

/** Returns what reminders and alerts need in order to arrive while Ursa is closed. The caller must be an `observer`. */
export const useReminderRequirements = (): ReminderRequirement[] => {
    const { notificationPermissionStore: permissionStore } = useStore()
    const { backgroundRefreshStore } = useAccountStore()
    const needsAlarms = Platform.OS !== "ios"

    return [
        {
            icon: faArrowsRotate,
            title: translate("Requirement_BackgroundRefresh"),
            ...describeBackgroundRefresh(backgroundRefreshStore, permissionStore)
        },
        { icon: faBell, title: translate("Requirement_Notifications"), ...describeNotifications(permissionStore) },
        ...(needsAlarms ? [{ icon: faClock, title: translate("Requirement_Alarms"), ...describeAlarms(permissionStore) }] : [])
    ]
}
