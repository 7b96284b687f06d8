import AppText from "components/AppText"
import { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { colors, radii, spacing } from "utils/theme"

const styles = StyleSheet.create({
    card: { gap: spacing.md, padding: spacing.lg, borderRadius: radii.row, backgroundColor: colors.surface },
    fact: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.lg },
    value: { flexGrow: 1, textAlign: "right" }
})

export interface Fact {
    label: string
    /** `null` leaves the fact out. */
    value: string | null
}

interface FactCardProps {
    facts: Fact[]
    footer?: ReactElement
}

const FactCard = ({ facts, footer }: FactCardProps): ReactElement | null => {
    const knownFacts = facts.filter(({ value }) => value !== null)

    if (knownFacts.length === 0) {
        return null
    }

    return (
        <View style={styles.card}>
            {knownFacts.map(({ label, value }, index) => (
                <View key={index} accessible style={styles.fact}>
                    <AppText color="textSecondary">{label}</AppText>
                    <AppText variant="label" style={styles.value}>
                        {value}
                    </AppText>
                </View>
            ))}
            {footer}
        </View>
    )
}

export default FactCard
