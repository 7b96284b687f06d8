import { faTriangleExclamation } from "@fortawesome/free-solid-svg-icons/faTriangleExclamation"
import AppText from "components/AppText"
import Icon from "components/Icon"
import Touchable from "components/Touchable"
import { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { colors, radii, sizes, spacing } from "utils/theme"

const styles = StyleSheet.create({
    notice: {
        minHeight: sizes.minTarget,
        flexDirection: "row",
        alignItems: "center",
        gap: spacing.md,
        paddingHorizontal: spacing.lg,
        borderRadius: radii.row,
        backgroundColor: colors.warningSurface
    },
    text: { flex: 1, paddingVertical: spacing.sm },
    action: { maxWidth: "40%", justifyContent: "center" }
})

interface NoticeProps {
    text: string
    action?: { title: string; onPress: () => void }
}

const Notice = ({ text, action }: NoticeProps): ReactElement => (
    <View aria-live="polite" style={styles.notice}>
        <Icon icon={faTriangleExclamation} size={16} color="warning" />
        <AppText role="alert" color="warning" style={styles.text}>
            {text}
        </AppText>
        {action && (
            <Touchable style={styles.action} onPress={action.onPress}>
                <AppText variant="label" isCentered>
                    {action.title}
                </AppText>
            </Touchable>
        )}
    </View>
)

export default Notice
