import { faTriangleExclamation } from "@fortawesome/free-solid-svg-icons/faTriangleExclamation"
import PillButton from "components/PillButton"
import ScrollScreen from "components/ScrollScreen"
import StatusMessage from "components/StatusMessage"
import { useStore } from "hooks/useStore"
import { ReactElement } from "react"
import { translate } from "utils/i18n"

const StartupFailure = (): ReactElement => {
    const store = useStore()

    return (
        <ScrollScreen placement="fullScreen">
            <StatusMessage icon={faTriangleExclamation} title={translate("Startup_FailedTitle")} text={translate("Startup_FailedText")}>
                <PillButton title={translate("Button_TryAgain")} onPress={() => store.initialize()} />
            </StatusMessage>
        </ScrollScreen>
    )
}

export default StartupFailure
