import { IconDefinition } from "@fortawesome/fontawesome-common-types"
import AppText from "components/AppText"
import Icon from "components/Icon"
import { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { colors, radii, spacing } from "utils/theme"

const styles = StyleSheet.create({
    badge: {
        flexShrink: 1,
        flexDirection: "row",
        alignItems: "center",
        gap: 6,
        paddingHorizontal: spacing.md,
        paddingVertical: 5,
        borderRadius: radii.card,
        backgroundColor: colors.gradientShade
    },
    warning: { backgroundColor: colors.warning }
})

interface CardBadgeProps {
    icon: IconDefinition
    text: string
    isWarning?: boolean
}

const CardBadge = ({ icon, text, isWarning = false }: CardBadgeProps): ReactElement => (
    <View style={[styles.badge, isWarning && styles.warning]}>
        <Icon icon={icon} size={12} color={isWarning ? "background" : "text"} />
        <AppText variant="captionBold" color={isWarning ? "background" : "textOnPrimary"}>
            {text}
        </AppText>
    </View>
)

export default CardBadge
