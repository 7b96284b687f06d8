import AppText from "components/AppText"
import { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { spacing } from "utils/theme"

const styles = StyleSheet.create({
    footer: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", justifyContent: "space-between", columnGap: spacing.md }
})

interface CardFooterProps {
    title: string
    detail: string | null
}

/** The last line of a `FigureCard`. */
const CardFooter = ({ title, detail }: CardFooterProps): ReactElement => (
    <View style={styles.footer}>
        <AppText variant="label" color="textOnPrimary">
            {title}
        </AppText>
        <AppText color="textOnPrimary">{detail}</AppText>
    </View>
)

export default CardFooter
