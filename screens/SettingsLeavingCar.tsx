import AutomationSteps from "components/leavingCar/AutomationSteps"
import CarDevicePicker from "components/leavingCar/CarDevicePicker"
import Notice from "components/Notice"
import ScrollScreen from "components/ScrollScreen"
import ValueRow from "components/ValueRow"
import { useAccountStore, useStore } from "hooks/useStore"
import { observer } from "mobx-react"
import { ReactElement } from "react"
import { Platform } from "react-native"
import { formatTime } from "utils/formatTime"
import { translate } from "utils/i18n"

const SettingsLeavingCar = (): ReactElement => {
    const { clockStore, settingsStore } = useStore()
    const { backgroundRefreshStore, leavingCarStore } = useAccountStore()
    const { lastRunAt } = leavingCarStore

    return (
        <ScrollScreen placement="stack">
            {backgroundRefreshStore.status === "off" && (
                <Notice
                    text={translate("LeavingCar_NeedsRefresh")}
                    action={{ title: translate("Requirement_TurnOn"), onPress: () => backgroundRefreshStore.setEnabled(true) }}
                />
            )}
            {Platform.OS === "ios" ? <AutomationSteps /> : <CarDevicePicker />}
            <ValueRow
                title={translate("LeavingCar_LastRun")}
                value={lastRunAt === null ? translate("LeavingCar_NeverRun") : formatTime(lastRunAt, clockStore.now, settingsStore.units)}
            />
        </ScrollScreen>
    )
}

export default observer(SettingsLeavingCar)
