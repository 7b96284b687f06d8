import AppText from "components/AppText"
import { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { colors, radii, spacing } from "utils/theme"

const styles = StyleSheet.create({
    pill: { maxWidth: "100%", paddingHorizontal: spacing.lg, paddingVertical: 10, borderRadius: radii.round, backgroundColor: colors.surfaceRaised }
})

interface ValuePillProps {
    text: string
}

/** The value of a row that changes it when pressed. */
const ValuePill = ({ text }: ValuePillProps): ReactElement => (
    <View style={styles.pill}>
        <AppText variant="label">{text}</AppText>
    </View>
)

export default ValuePill
