import { IconDefinition } from "@fortawesome/fontawesome-common-types"
import AppText from "components/AppText"
import BrandGradient from "components/BrandGradient"
import Icon from "components/Icon"
import { ReactElement, ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import { radii, spacing } from "utils/theme"

const styles = StyleSheet.create({
    message: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: spacing.sm, padding: spacing.lg },
    disc: {
        width: 80,
        height: 80,
        marginBottom: spacing.sm,
        borderRadius: radii.round,
        overflow: "hidden",
        alignItems: "center",
        justifyContent: "center"
    },
    buttons: { width: "100%", maxWidth: 360, marginTop: spacing.lg, gap: spacing.md }
})

interface StatusMessageProps {
    icon: IconDefinition
    title: string
    text?: string
    /** The buttons that say what to do next. */
    children?: ReactNode
}

/** An empty or error state that fills the free space of a screen. */
const StatusMessage = ({ icon, title, text, children }: StatusMessageProps): ReactElement => (
    <View style={styles.message}>
        <View style={styles.disc}>
            <BrandGradient />
            <Icon icon={icon} size={32} />
        </View>
        <AppText role="heading" variant="title" isCentered>
            {title}
        </AppText>
        {text !== undefined && (
            <AppText color="textSecondary" isCentered>
                {text}
            </AppText>
        )}
        <View style={styles.buttons}>{children}</View>
    </View>
)

export default StatusMessage
