import { faCarSide } from "@fortawesome/free-solid-svg-icons/faCarSide"
import { faTriangleExclamation } from "@fortawesome/free-solid-svg-icons/faTriangleExclamation"
import LoadingMessage from "components/LoadingMessage"
import PillButton from "components/PillButton"
import ScrollScreen from "components/ScrollScreen"
import SignOutButton from "components/SignOutButton"
import StatusMessage from "components/StatusMessage"
import { useDescribeReadError } from "hooks/useDescribeReadError"
import { useAccountStore, useStore } from "hooks/useStore"
import { observer } from "mobx-react"
import { ReactElement } from "react"
import { translate } from "utils/i18n"

/** Shown while the account has no car to display: its list is loading, failed to load or is empty. */
const NoCars = (): ReactElement => {
    const { isOnline } = useStore().deviceStore
    const { carListStore } = useAccountStore()
    const describeReadError = useDescribeReadError()
    const errorCode = isOnline ? carListStore.errorCode : "noConnection"

    const message = errorCode
        ? { icon: faTriangleExclamation, title: translate("CarList_FailedTitle"), text: describeReadError(errorCode) }
        : { icon: faCarSide, title: translate("CarList_EmptyTitle"), text: translate("CarList_EmptyText") }

    return (
        <ScrollScreen placement="fullScreen">
            {carListStore.isLoading ? (
                <LoadingMessage text={translate("CarList_Loading")} />
            ) : (
                <StatusMessage {...message}>
                    <PillButton title={translate("Button_TryAgain")} onPress={() => carListStore.refreshList()} />
                    <SignOutButton />
                </StatusMessage>
            )}
        </ScrollScreen>
    )
}

export default observer(NoCars)
