import { faCarSide } from "@fortawesome/free-solid-svg-icons/faCarSide"
import { faTriangleExclamation } from "@fortawesome/free-solid-svg-icons/faTriangleExclamation"
import LoadingMessage from "components/LoadingMessage"
import PillButton from "components/PillButton"
import StatusMessage from "components/StatusMessage"
import { useDescribeReadError } from "hooks/useDescribeReadError"
import { useSelectedCar } from "hooks/useStore"
import { observer } from "mobx-react"
import { ReactElement } from "react"
import { translate } from "utils/i18n"

/** Says why the selected car has no state to show. */
const MissingStateMessage = (): ReactElement => {
    const { refreshStore, syncStore } = useSelectedCar()
    const describeReadError = useDescribeReadError()
    const { errorCode, isSyncing } = syncStore

    if (isSyncing) {
        return <LoadingMessage text={translate("CarState_Loading")} />
    }

    const message = errorCode
        ? { icon: faTriangleExclamation, title: translate("CarState_FailedTitle"), text: describeReadError(errorCode) }
        : { icon: faCarSide, title: translate("CarState_EmptyTitle"), text: translate("CarState_EmptyText") }

    return (
        <StatusMessage {...message}>
            <PillButton title={translate("Button_TryAgain")} onPress={() => refreshStore.refreshNow()} />
        </StatusMessage>
    )
}

export default observer(MissingStateMessage)
