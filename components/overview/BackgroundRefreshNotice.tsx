import { faXmark } from "@fortawesome/free-solid-svg-icons/faXmark"
import RowContent from "components/RowContent"
import SymbolButton from "components/SymbolButton"
import { useAccountStore } from "hooks/useStore"
import { observer } from "mobx-react"
import { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { translate } from "utils/i18n"
import { colors, radii } from "utils/theme"

const styles = StyleSheet.create({
    card: { flexDirection: "row", alignItems: "center", borderRadius: radii.row, backgroundColor: colors.surface },
    text: { flex: 1 }
})

/** Says that an upgrade has turned Background refresh on, until it is dismissed. */
const BackgroundRefreshNotice = (): ReactElement | null => {
    const { backgroundRefreshStore } = useAccountStore()

    if (!backgroundRefreshStore.isNoticeVisible) {
        return null
    }

    return (
        <View style={styles.card}>
            <View style={styles.text}>
                <RowContent title={translate("BackgroundRefresh_NoticeTitle")} hint={translate("BackgroundRefresh_NoticeText")} />
            </View>
            <SymbolButton icon={faXmark} label={translate("Button_Dismiss")} onPress={() => backgroundRefreshStore.dismissNotice()} />
        </View>
    )
}

export default observer(BackgroundRefreshNotice)
