import { IconDefinition } from "@fortawesome/fontawesome-common-types"
import AppText from "components/AppText"
import Icon from "components/Icon"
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
        alignItems: "center",
        gap: spacing.md
    },
    wrappingRow: { flexWrap: "wrap", alignContent: "center", justifyContent: "space-between", rowGap: 0 },
    texts: { flex: 1 },
    wrappingTexts: { flexShrink: 1 }
})

export interface RowTextProps {
    icon?: IconDefinition
    iconColor?: ColorName
    title: string
    hint?: ReactNode
}

interface RowContentProps extends RowTextProps {
    /** Moves wide children to a second line when they do not fit beside the title. */
    canWrap?: boolean
    children?: ReactNode
}

/** The look of every list row: icon, title and hint, then `children` at the end. */
const RowContent = ({ icon, iconColor = "accent", title, hint, canWrap = false, children }: RowContentProps): ReactElement => (
    <View style={[styles.row, canWrap && styles.wrappingRow]}>
        {icon && <Icon icon={icon} color={iconColor} />}
        <View style={canWrap ? styles.wrappingTexts : styles.texts}>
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

export default RowContent
