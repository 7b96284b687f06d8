import { IconDefinition } from "@fortawesome/fontawesome-common-types"
import { memo, ReactElement } from "react"
import { View } from "react-native"
import Svg, { Path } from "react-native-svg"
import { ColorName, colors } from "utils/theme"

/** Font Awesome's glyphs extend up to this many units above and below their nominal box. */
const GLYPH_OVERFLOW = 32

interface IconProps {
    icon: IconDefinition
    size?: number
    color?: ColorName
}

/** Draws the icon's path itself: Font Awesome's component would add its browser runtime to the bundle. */
const Icon = ({ icon, size = 20, color = "text" }: IconProps): ReactElement => {
    const [width, height, , , pathData] = icon.icon

    return (
        <View aria-hidden>
            <Svg width={size} height={size} viewBox={`0 ${-GLYPH_OVERFLOW} ${width} ${height + 2 * GLYPH_OVERFLOW}`}>
                <Path d={String(pathData)} fill={colors[color]} />
            </Svg>
        </View>
    )
}

export default memo(Icon)
