import { ReactElement } from "react"
import { TextWidget, TextWidgetStyle } from "react-native-android-widget"
import { colors } from "utils/theme"

interface WidgetTextProps {
    text: string
    maxLines?: number
    style?: TextWidgetStyle
}

// Font scaling is off because a widget can neither grow nor scroll.
const WidgetText = ({ text, maxLines = 1, style }: WidgetTextProps): ReactElement => (
    <TextWidget
        text={text}
        maxLines={maxLines}
        truncate="END"
        allowFontScaling={false}
        style={{ color: colors.textOnPrimary, fontSize: 13, ...style }}
    />
)

export default WidgetText
