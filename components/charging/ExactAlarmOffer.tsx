import ConfirmSheet from "components/ConfirmSheet"
import { useAccountStore } from "hooks/useStore"
import { observer } from "mobx-react"
import { ReactElement } from "react"
import { translate } from "utils/i18n"

/** Android has no prompt for exact alarms, so the app explains them once before it opens the system settings. */
const ExactAlarmOffer = (): ReactElement | null => {
    const { reminderStore } = useAccountStore()

    if (!reminderStore.shouldOfferExactAlarm) {
        return null
    }

    return (
        <ConfirmSheet
            title={translate("Reminder_ExactAlarmTitle")}
            text={translate("Reminder_ExactAlarmText")}
            confirmTitle={translate("Button_OpenSettings")}
            cancelTitle={translate("Button_NotNow")}
            onConfirm={() => reminderStore.openExactAlarmSettings()}
            onClose={() => reminderStore.dismissExactAlarmOffer()}
        />
    )
}

export default observer(ExactAlarmOffer)
