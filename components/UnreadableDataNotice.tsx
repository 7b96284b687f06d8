import Notice from "components/Notice"
import { useStore } from "hooks/useStore"
import { observer } from "mobx-react"
import { ReactElement } from "react"
import { translate } from "utils/i18n"

const UnreadableDataNotice = (): ReactElement | null => {
    const { unreadableDataStore } = useStore()
    const dismissAction = { title: translate("Button_Dismiss"), onPress: () => unreadableDataStore.dismissNotice() }

    return unreadableDataStore.isNoticeVisible ? <Notice text={translate("Storage_Unreadable")} action={dismissAction} /> : null
}

export default observer(UnreadableDataNotice)
