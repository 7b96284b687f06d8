import { ReactElement } from "react"
import { Text, TextProps } from "react-native"
import { ColorName, colors, MAX_FONT_SCALE, typography } from "utils/theme"

type TextVariant = keyof typeof typography

/** These are large already; at 200% a time or a pressure would not fit a narrow phone. */
const MAX_SCALE_BY_LARGE_VARIANT: Partial<Record<TextVariant, number>> = { figure: 1.15, title: 1.5 }

interface AppTextProps extends TextProps {
    variant?: TextVariant
    color?: ColorName
    isCentered?: boolean
}

const AppText = ({ variant = "body", color = "text", isCentered = false, style, ...textProps }: AppTextProps): ReactElement => (
    <Text
        maxFontSizeMultiplier={MAX_SCALE_BY_LARGE_VARIANT[variant] ?? MAX_FONT_SCALE}
        style={[typography[variant], { color: colors[color], flexShrink: 1 }, isCentered && { textAlign: "center" }, style]}
        {...textProps}
    />
)

export default AppText
