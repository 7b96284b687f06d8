import AppText from "components/AppText"
import { useAnnouncement } from "hooks/useAnnouncement"
import { ReactElement, ReactNode, Ref, useState } from "react"
import { StyleSheet, TextInput, TextInputProps, View } from "react-native"
import { colors, radii, sizes, spacing } from "utils/theme"

const styles = StyleSheet.create({
    field: { gap: spacing.xs },
    box: {
        flexDirection: "row",
        alignItems: "center",
        paddingLeft: spacing.lg,
        paddingRight: spacing.xs,
        borderRadius: radii.row,
        borderWidth: 1,
        borderColor: colors.surface,
        backgroundColor: colors.surface
    },
    focused: { borderColor: colors.accent },
    invalid: { borderColor: colors.destructive },
    texts: { flex: 1, paddingTop: spacing.sm },
    input: { minHeight: sizes.minTarget, marginTop: -spacing.sm, padding: 0, fontSize: 16, color: colors.text }
})

interface TextFieldProps extends TextInputProps {
    ref?: Ref<TextInput>
    label: string
    error?: string
    accessory?: ReactNode
}

const TextField = ({ label, error, accessory, ...inputProps }: TextFieldProps): ReactElement => {
    const [isFocused, setIsFocused] = useState(false)

    useAnnouncement(error)

    return (
        <View style={styles.field}>
            <View style={[styles.box, isFocused && styles.focused, error !== undefined && styles.invalid]}>
                <View style={styles.texts}>
                    <AppText aria-hidden variant="caption" color="textSecondary">
                        {label}
                    </AppText>
                    <TextInput
                        aria-label={label}
                        style={styles.input}
                        placeholderTextColor={colors.textSecondary}
                        keyboardAppearance="dark"
                        onFocus={() => setIsFocused(true)}
                        onBlur={() => setIsFocused(false)}
                        {...inputProps}
                    />
                </View>
                {accessory}
            </View>
            {error !== undefined && (
                <AppText role="alert" variant="caption" color="destructive">
                    {error}
                </AppText>
            )}
        </View>
    )
}

export default TextField
