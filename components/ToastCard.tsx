import { IconDefinition } from "@fortawesome/fontawesome-common-types"
import AppText from "components/AppText"
import Icon from "components/Icon"
import { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { ColorName, colors, radii, sizes, spacing } from "utils/theme"

const styles = StyleSheet.create({
    card: {
        width: "92%",
        maxWidth: sizes.maxContentWidth,
        minHeight: sizes.minRowHeight,
        flexDirection: "row",
        alignItems: "center",
        gap: spacing.md,
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.sm,
        borderRadius: radii.card,
        backgroundColor: colors.surfaceRaised
    },
    texts: { flex: 1 }
})

interface ToastCardProps {
    icon: IconDefinition
    iconColor: ColorName
    title: string
    detail?: string
}

const ToastCard = ({ icon, iconColor, title, detail }: ToastCardProps): ReactElement => (
    <View style={styles.card}>
        <Icon icon={icon} color={iconColor} />
        <View style={styles.texts}>
            <AppText variant="label">{title}</AppText>
            {detail !== undefined && <AppText variant="caption">{detail}</AppText>}
        </View>
    </View>
)

export default ToastCard
