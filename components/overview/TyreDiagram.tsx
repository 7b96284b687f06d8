import { Wheel, WHEELS } from "models/tyres"
import { ReactElement } from "react"
import Svg, { Path, Rect } from "react-native-svg"
import { colors } from "utils/theme"

const ORIGIN_BY_WHEEL = { fl: { x: 0, y: 44 }, fr: { x: 110, y: 44 }, rl: { x: 0, y: 198 }, rr: { x: 110, y: 198 } }
const BODY_PATH = "M10 60 C10 16 30 0 64 0 C98 0 118 16 118 60 V252 C118 284 100 292 64 292 C28 292 10 284 10 252 Z"
const GLASS_PATH =
    "M22 88 Q64 64 106 88 L98 122 Q64 112 30 122 Z M30 127 Q64 117 98 127 V218 Q64 224 30 218 Z M30 223 Q64 229 98 223 L102 252 Q64 268 26 252 Z"

interface TyreDiagramProps {
    flaggedWheels: Wheel[]
}

/** The car from above. */
const TyreDiagram = ({ flaggedWheels }: TyreDiagramProps): ReactElement => (
    <Svg width="100%" height="100%" viewBox="0 0 128 292">
        {WHEELS.map((wheel) => (
            <Rect
                key={wheel}
                {...ORIGIN_BY_WHEEL[wheel]}
                width={18}
                height={48}
                rx={6}
                fill={flaggedWheels.includes(wheel) ? colors.warning : colors.outline}
            />
        ))}
        <Path d={BODY_PATH} fill={colors.carBody} />
        <Path d={GLASS_PATH} fill={colors.carGlass} />
    </Svg>
)

export default TyreDiagram
