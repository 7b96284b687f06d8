import { faArrowsRotate } from "@fortawesome/free-solid-svg-icons/faArrowsRotate"
import SwitchRow from "components/SwitchRow"
import { useAccountStore } from "hooks/useStore"
import { observer } from "mobx-react"
import { ReactElement } from "react"
import { translate } from "utils/i18n"

const BackgroundRefreshSwitch = (): ReactElement => {
    const { backgroundRefreshStore } = useAccountStore()

    return (
        <SwitchRow
            icon={faArrowsRotate}
            title={translate("BackgroundRefresh_Title")}
            hint={translate(`BackgroundRefreshHint_${backgroundRefreshStore.status}`)}
            isOn={backgroundRefreshStore.status !== "off"}
            onChange={(isOn) => backgroundRefreshStore.setEnabled(isOn)}
        />
    )
}

export default observer(BackgroundRefreshSwitch)
