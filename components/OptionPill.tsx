import AppText from "components/AppText"
import Touchable from "components/Touchable"
import { ReactElement } from "react"
import { StyleProp, StyleSheet, ViewStyle } from "react-native"
import { colors, radii, spacing } from "utils/theme"

const styles = StyleSheet.create({
    pill: {
        minWidth: 52,
        paddingHorizontal: spacing.md,
        borderRadius: radii.round,
        backgroundColor: colors.background,
        alignItems: "center",
        justifyContent: "center"
    },
    selected: { backgroundColor: colors.primary }
})

interface OptionPillProps {
    title: string
    isSelected: boolean
    style?: StyleProp<ViewStyle>
    onPress: () => void
}

const OptionPill = ({ title, isSelected, style, onPress }: OptionPillProps): ReactElement => (
    <Touchable role="radio" aria-checked={isSelected} style={[styles.pill, isSelected && styles.selected, style]} onPress={onPress}>
        <AppText variant="label" color="textOnPrimary">
            {title}
        </AppText>
    </Touchable>
)

export default OptionPill
