import AppText from "components/AppText"
import { ReactElement } from "react"
import { StyleSheet } from "react-native"
import { spacing } from "utils/theme"

const styles = StyleSheet.create({ heading: { marginTop: spacing.xs } })

interface SectionHeadingProps {
    title: string
}

const SectionHeading = ({ title }: SectionHeadingProps): ReactElement => (
    <AppText role="heading" variant="heading" style={styles.heading}>
        {title}
    </AppText>
)

export default SectionHeading
