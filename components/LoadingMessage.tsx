import AppText from "components/AppText"
import { ReactElement } from "react"
import { ActivityIndicator, StyleSheet, View } from "react-native"
import { colors, spacing } from "utils/theme"

const styles = StyleSheet.create({
    message: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: spacing.lg, padding: spacing.xl }
})

interface LoadingMessageProps {
    text: string
}

const LoadingMessage = ({ text }: LoadingMessageProps): ReactElement => (
    <View style={styles.message}>
        <ActivityIndicator aria-hidden size="large" color={colors.accent} />
        <AppText color="textSecondary" isCentered>
            {text}
        </AppText>
    </View>
)

export default LoadingMessage
