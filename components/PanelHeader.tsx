import { faXmark } from "@fortawesome/free-solid-svg-icons/faXmark"
import AppText from "components/AppText"
import SymbolButton from "components/SymbolButton"
import { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { translate } from "utils/i18n"
import { spacing } from "utils/theme"

const styles = StyleSheet.create({
    header: { flexDirection: "row", alignItems: "center", paddingTop: spacing.xs, paddingLeft: spacing.lg, paddingRight: spacing.sm },
    title: { flex: 1 }
})

interface PanelHeaderProps {
    title: string
    onClose: () => void
}

const PanelHeader = ({ title, onClose }: PanelHeaderProps): ReactElement => (
    <View style={styles.header}>
        <AppText role="heading" variant="title" numberOfLines={3} style={styles.title}>
            {title}
        </AppText>
        <SymbolButton icon={faXmark} label={translate("Button_Close")} onPress={onClose} />
    </View>
)

export default PanelHeader
