import { faTriangleExclamation } from "@fortawesome/free-solid-svg-icons/faTriangleExclamation"
import AppText from "components/AppText"
import Icon from "components/Icon"
import Touchable from "components/Touchable"
import { useTextColumnStyle } from "hooks/useTextColumnStyle"
import { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { colors, radii, sizes, spacing } from "utils/theme"

const styles = StyleSheet.create({
    notice: {
        minHeight: sizes.minTarget,
        flexDirection: "row",
        flexWrap: "wrap",
        alignItems: "center",
        alignContent: "center",
        justifyContent: "flex-end",
        columnGap: spacing.md,
        paddingHorizontal: spacing.lg,
        borderRadius: radii.row,
        backgroundColor: colors.warningSurface
    },
    text: { paddingVertical: spacing.sm },
    action: { justifyContent: "center" }
})

interface NoticeProps {
    text: string
    action?: { title: string; onPress: () => void }
}

const Notice = ({ text, action }: NoticeProps): ReactElement => {
    const textColumnStyle = useTextColumnStyle()

    return (
        <View aria-live="polite" style={styles.notice}>
            <Icon icon={faTriangleExclamation} size={16} color="warning" />
            <AppText role="alert" color="warning" style={[textColumnStyle, styles.text]}>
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
}

export default Notice
