import { faGaugeSimple } from "@fortawesome/free-solid-svg-icons/faGaugeSimple"
import { faHourglassHalf } from "@fortawesome/free-solid-svg-icons/faHourglassHalf"
import { faLockOpen } from "@fortawesome/free-solid-svg-icons/faLockOpen"
import { faPlugCircleExclamation } from "@fortawesome/free-solid-svg-icons/faPlugCircleExclamation"
import { faPlugCircleXmark } from "@fortawesome/free-solid-svg-icons/faPlugCircleXmark"
import Footnote from "components/Footnote"
import LeavingCarRow from "components/leavingCar/LeavingCarRow"
import ScrollScreen from "components/ScrollScreen"
import RequirementList from "components/setUp/RequirementList"
import SwitchRow from "components/SwitchRow"
import ValueRow from "components/ValueRow"
import { useAccountStore, useStore } from "hooks/useStore"
import { observer } from "mobx-react"
import { ALERT_TYPES } from "models/carAlert"
import { ReactElement } from "react"
import { StackScreenProps } from "screens/routes"
import { formatTime } from "utils/formatTime"
import { translate } from "utils/i18n"

const ICON_BY_ALERT_TYPE = {
    chargeStopped: faPlugCircleXmark,
    chargeFault: faPlugCircleExclamation,
    scheduleTooShort: faHourglassHalf,
    unsecured: faLockOpen,
    lowTyre: faGaugeSimple
}

const SettingsAlerts = ({ navigation }: StackScreenProps<"SettingsAlerts">): ReactElement => {
    const { clockStore, settingsStore } = useStore()
    const { lastRefreshAt } = useAccountStore().wakeUpStore

    return (
        <ScrollScreen placement="stack">
            <Footnote isHeading text={translate("Requirements_Heading")} />
            <RequirementList />
            <LeavingCarRow onPress={() => navigation.navigate("SettingsLeavingCar")} />
            <ValueRow
                title={translate("LastRefresh_Title")}
                value={lastRefreshAt === null ? translate("LastRefresh_None") : formatTime(lastRefreshAt, clockStore.now, settingsStore.units)}
            />

            <Footnote isHeading text={translate("Alerts_Heading")} />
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
        </ScrollScreen>
    )
}

export default observer(SettingsAlerts)
