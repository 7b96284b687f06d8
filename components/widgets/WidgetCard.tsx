import { ReactElement, ReactNode } from "react"
import { FlexWidget } from "react-native-android-widget"
import { colors, radii, spacing } from "utils/theme"

interface WidgetCardProps {
    /** The widget is a bitmap, so TalkBack reads only these. */
    accessibilityTexts: string[]
    linkUrl: string
    isCompact?: boolean
    children: ReactNode
}

const WidgetCard = ({ accessibilityTexts, linkUrl, isCompact = false, children }: WidgetCardProps): ReactElement => (
    <FlexWidget
        accessibilityLabel={accessibilityTexts.join(", ")}
        clickAction="OPEN_URI"
        clickActionData={{ uri: linkUrl }}
        style={{
            width: "match_parent",
            height: "match_parent",
            justifyContent: "space-between",
            paddingHorizontal: isCompact ? spacing.md : spacing.lg,
            paddingVertical: isCompact ? spacing.sm : spacing.lg,
            borderRadius: radii.card,
            backgroundGradient: { from: colors.gradientStart, to: colors.gradientEnd, orientation: "BL_TR" }
        }}
    >
        {children}
    </FlexWidget>
)

export default WidgetCard
