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
    }
})

interface CardBadgeProps {
    icon: IconDefinition
    text: string
}

const CardBadge = ({ icon, text }: CardBadgeProps): ReactElement => (
    <View style={styles.badge}>
        <Icon icon={icon} size={12} />
        <AppText variant="captionBold" color="textOnPrimary">
            {text}
        </AppText>
    </View>
)

export default CardBadge
