import AppText from "components/AppText"
import { ReactElement } from "react"
import { StyleSheet } from "react-native"
import { spacing } from "utils/theme"

const styles = StyleSheet.create({ footnote: { paddingHorizontal: spacing.xs } })

interface FootnoteProps {
    text: string
    /** Makes the text the heading of the rows below it. */
    isHeading?: boolean
}

const Footnote = ({ text, isHeading = false }: FootnoteProps): ReactElement => (
    <AppText role={isHeading ? "heading" : undefined} variant="caption" color="textSecondary" style={styles.footnote}>
        {text}
    </AppText>
)

export default Footnote
