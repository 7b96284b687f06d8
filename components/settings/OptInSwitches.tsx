import { faArrowsRotate } from "@fortawesome/free-solid-svg-icons/faArrowsRotate"
import { faClock } from "@fortawesome/free-solid-svg-icons/faClock"
import SwitchRow from "components/SwitchRow"
import { useAccountStore } from "hooks/useStore"
import { observer } from "mobx-react"
import { ReactElement } from "react"
import { LOCK_OPT_INS } from "stores/account/LockSettingsStore"
import { translate } from "utils/i18n"

const ICON_BY_OPT_IN = { backgroundRefresh: faArrowsRotate, watchActions: faClock }

const OptInSwitches = (): ReactElement[] => {
    const { lockSettingsStore, tokenKeyStore } = useAccountStore()

    return LOCK_OPT_INS.map((optIn) => (
        <SwitchRow
            key={optIn}
            icon={ICON_BY_OPT_IN[optIn]}
            title={translate(`OptInTitle_${optIn}`)}
            hint={translate(`OptInHint_${optIn}`)}
            isOn={lockSettingsStore[optIn]}
            onChange={(isOn) => tokenKeyStore.setOptIn(optIn, isOn)}
        />
    ))
}

export default observer(OptInSwitches)
