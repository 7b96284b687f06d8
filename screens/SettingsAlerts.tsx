import { faGaugeSimple } from "@fortawesome/free-solid-svg-icons/faGaugeSimple"
import { faLockOpen } from "@fortawesome/free-solid-svg-icons/faLockOpen"
import { faPlugCircleExclamation } from "@fortawesome/free-solid-svg-icons/faPlugCircleExclamation"
import Footnote from "components/Footnote"
import Notice from "components/Notice"
import ScrollScreen from "components/ScrollScreen"
import SwitchRow from "components/SwitchRow"
import { useAccountStore, useStore } from "hooks/useStore"
import { observer } from "mobx-react"
import { ALERT_TYPES } from "models/carAlert"
import { ReactElement } from "react"
import { translate } from "utils/i18n"

const ICON_BY_ALERT_TYPE = { chargeFault: faPlugCircleExclamation, unsecured: faLockOpen, lowTyre: faGaugeSimple }

const SettingsAlerts = (): ReactElement => {
    const { notificationPermissionStore, settingsStore } = useStore()
    const { backgroundRefreshStore } = useAccountStore()

    return (
        <ScrollScreen placement="stack">
            {notificationPermissionStore.isMissing && (
                <Notice
                    text={translate(notificationPermissionStore.isDenied ? "Notification_Denied" : "Notification_NotRequested")}
                    action={{ title: translate("Notification_Allow"), onPress: () => notificationPermissionStore.requestOrOpenSettings() }}
                />
            )}
            {ALERT_TYPES.map((type) => (
                <SwitchRow
                    key={type}
                    icon={ICON_BY_ALERT_TYPE[type]}
                    title={translate(`AlertTitle_${type}`)}
                    hint={translate(`AlertHint_${type}`)}
                    isOn={settingsStore.isAlertOnByType[type]}
                    onChange={(isOn) => settingsStore.setAlertOn(type, isOn)}
                />
            ))}
            <Footnote text={translate("Alerts_Footer")} />
            {backgroundRefreshStore.status === "off" && (
                <Notice
                    text={translate("Alerts_NeedsBackgroundRefresh")}
                    action={{ title: translate("Alerts_TurnOn"), onPress: () => backgroundRefreshStore.setEnabled(true) }}
                />
            )}
        </ScrollScreen>
    )
}

export default observer(SettingsAlerts)
