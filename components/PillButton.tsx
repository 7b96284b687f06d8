import { IconDefinition } from "@fortawesome/fontawesome-common-types"
import AppText from "components/AppText"
import Icon from "components/Icon"
import Touchable from "components/Touchable"
import { ReactElement } from "react"
import { ActivityIndicator, StyleSheet } from "react-native"
import { colors, radii, sizes, spacing } from "utils/theme"

const styles = StyleSheet.create({
    pill: {
        minHeight: sizes.buttonHeight,
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.sm,
        borderRadius: radii.round,
        flexDirection: "row",
        alignItems: "center",
        justifyContent: "center",
        gap: spacing.sm
    },
    primary: { backgroundColor: colors.primary },
    outlined: { borderWidth: 1, borderColor: colors.outline },
    floating: { backgroundColor: colors.background }
})

interface PillButtonProps {
    title: string
    icon?: IconDefinition
    variant?: "primary" | "outlined" | "floating"
    isDestructive?: boolean
    isBusy?: boolean
    onPress: () => void
}

const PillButton = ({ title, icon, variant = "primary", isDestructive = false, isBusy = false, onPress }: PillButtonProps): ReactElement => (
    <Touchable aria-label={title} aria-busy={isBusy} disabled={isBusy} style={[styles.pill, styles[variant]]} onPress={onPress}>
        {isBusy ? <ActivityIndicator color={colors.textOnPrimary} /> : icon && <Icon icon={icon} size={18} />}
        <AppText variant="heading" color={isDestructive ? "destructive" : "textOnPrimary"} isCentered>
            {title}
        </AppText>
    </Touchable>
)

export default PillButton
