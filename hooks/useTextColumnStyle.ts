import { FlexStyle, useWindowDimensions } from "react-native"
import { MAX_FONT_SCALE } from "utils/theme"

/** The width of a long word at a font scale of 1. */
const MIN_COLUMN_WIDTH = 76

/** The style of the text in a row with `flexWrap`. With large text, the element after it moves to a second line, so that no word is split. */
export const useTextColumnStyle = (): FlexStyle => {
    const { fontScale } = useWindowDimensions()

    return { flexGrow: 1, flexShrink: 1, flexBasis: MIN_COLUMN_WIDTH * Math.min(fontScale, MAX_FONT_SCALE) }
}
