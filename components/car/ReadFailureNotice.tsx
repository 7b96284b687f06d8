import Notice from "components/Notice"
import { useDescribeReadError } from "hooks/useDescribeReadError"
import { useAccountStore, useSelectedCar, useStore } from "hooks/useStore"
import { observer } from "mobx-react"
import { StateGroup } from "models/carState"
import { ReactElement } from "react"
import { ApiErrorCode } from "services/api/ApiError"
import { i18n, translate } from "utils/i18n"

/** The maker's services fail one by one, so these codes concern only the groups of the failed request. */
const GROUP_ERROR_CODES: ApiErrorCode[] = ["makerUnavailable", "makerTimeout"]

const describeFailedGroups = (failedGroups: StateGroup[]): string | null => {
    const names = failedGroups.map((group) => translate(`Group_${group}`))

    return names.length === 0 ? null : translate("CarState_GroupsFailed", { names: i18n.toSentence(names, { lastWordConnector: " and " }) })
}

/** Says which of the selected car's displayed readings could not be updated, and offers Retry. */
const ReadFailureNotice = (): ReactElement | null => {
    const { deviceStore } = useStore()
    const { visibilityStore } = useAccountStore()
    const { freshnessStore, refreshStore, stateStore, syncStore } = useSelectedCar()
    const describeReadError = useDescribeReadError()
    const { errorCode } = syncStore
    const failedGroups = syncStore.incompleteCount > 0 ? freshnessStore.failedDisplayedGroups : []
    const isTotalFailure = errorCode && (!GROUP_ERROR_CODES.includes(errorCode) || failedGroups.length === visibilityStore.displayedGroups.length)
    const text = stateStore.hasState && (isTotalFailure ? describeReadError(errorCode) : describeFailedGroups(failedGroups))
    const retryAction = { title: translate("Button_Retry"), onPress: () => refreshStore.refreshNow() }

    return text ? <Notice text={text} action={deviceStore.isOnline ? retryAction : undefined} /> : null
}

export default observer(ReadFailureNotice)
