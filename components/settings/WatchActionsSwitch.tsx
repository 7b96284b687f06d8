import { faClock } from "@fortawesome/free-solid-svg-icons/faClock"
import SwitchRow from "components/SwitchRow"
import { useAccountStore } from "hooks/useStore"
import { observer } from "mobx-react"
import { ReactElement } from "react"
import { translate } from "utils/i18n"

const WatchActionsSwitch = (): ReactElement => {
    const { lockSettingsStore, tokenKeyStore } = useAccountStore()

    return (
        <SwitchRow
            icon={faClock}
            title={translate("WatchActions_Title")}
            hint={translate("WatchActions_Hint")}
            isOn={lockSettingsStore.watchActions}
            onChange={(isOn) => tokenKeyStore.setWatchActions(isOn)}
        />
    )
}

export default observer(WatchActionsSwitch)
