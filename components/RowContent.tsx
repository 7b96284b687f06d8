import { IconDefinition } from "@fortawesome/fontawesome-common-types"
import AppText from "components/AppText"
import Icon from "components/Icon"
import { useTextColumnStyle } from "hooks/useTextColumnStyle"
import { ReactElement, ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import { ColorName, colors, radii, sizes, spacing } from "utils/theme"

const styles = StyleSheet.create({
    row: {
        minHeight: sizes.minRowHeight,
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.sm,
        borderRadius: radii.row,
        backgroundColor: colors.surface,
        flexDirection: "row",
        flexWrap: "wrap",
        alignItems: "center",
        alignContent: "center",
        justifyContent: "flex-end",
        columnGap: spacing.md
    },
    wrappingRow: { justifyContent: "space-between" },
    wrappingTexts: { flexShrink: 1 }
})

export interface RowTextProps {
    icon?: IconDefinition
    iconColor?: ColorName
    title: string
    hint?: ReactNode
}

interface RowContentProps extends RowTextProps {
    /** Moves wide children to a second line before the title wraps. Otherwise they move only with large text. */
    canWrap?: boolean
    children?: ReactNode
}

/** The look of every list row: icon, title and hint, then `children` at the end. */
const RowContent = ({ icon, iconColor = "accent", title, hint, canWrap = false, children }: RowContentProps): ReactElement => {
    const textColumnStyle = useTextColumnStyle()

    return (
        <View style={[styles.row, canWrap && styles.wrappingRow]}>
            {icon && <Icon icon={icon} color={iconColor} />}
            <View style={canWrap ? styles.wrappingTexts : textColumnStyle}>
                <AppText variant="label">{title}</AppText>
                {hint ? (
                    <AppText variant="caption" color="textSecondary">
                        {hint}
                    </AppText>
                ) : null}
            </View>
            {children}
        </View>
    )
}

export default RowContent
