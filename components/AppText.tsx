import { ReactElement } from "react"
import { Text, TextProps } from "react-native"
import { ColorName, colors, typography } from "utils/theme"

/** The figure is already large; at 200% a time would not fit a narrow phone. */
const MAX_FIGURE_SCALE = 1.15
const MAX_TEXT_SCALE = 2

interface AppTextProps extends TextProps {
    variant?: keyof typeof typography
    color?: ColorName
    isCentered?: boolean
}

const AppText = ({ variant = "body", color = "text", isCentered = false, style, ...textProps }: AppTextProps): ReactElement => (
    <Text
        maxFontSizeMultiplier={variant === "figure" ? MAX_FIGURE_SCALE : MAX_TEXT_SCALE}
        style={[typography[variant], { color: colors[color], flexShrink: 1 }, isCentered && { textAlign: "center" }, style]}
        {...textProps}
    />
)

export default AppText
