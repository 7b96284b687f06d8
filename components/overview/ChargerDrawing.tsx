import MovingDashes from "components/overview/MovingDashes"
import { ReactElement } from "react"
import { Circle, Path, Rect } from "react-native-svg"
import { colors } from "utils/theme"

const CABLE_PATH = "M22 70 C22 160 96 160 97 66"

interface ChargerDrawingProps {
    isCharging: boolean
}

/** A charging post and its cable, in the coordinates of `CarScene`. */
const ChargerDrawing = ({ isCharging }: ChargerDrawingProps): ReactElement => {
    const indicatorColor = isCharging ? colors.charging : colors.outline

    return (
        <>
            <Rect x={8} y={16} width={28} height={110} rx={6} fill={colors.surfaceRaised} />
            <Rect x={14} y={26} width={16} height={22} rx={3} fill={indicatorColor} />
            <Path d={CABLE_PATH} fill="none" stroke={isCharging ? colors.station : colors.outline} strokeWidth={6} strokeLinecap="round" />
            {isCharging && (
                <MovingDashes
                    d={CABLE_PATH}
                    stroke={colors.charging}
                    strokeWidth={3}
                    strokeLinecap="round"
                    dashLength={8}
                    gapLength={12}
                    periodMs={600}
                />
            )}
            <Circle cx={97} cy={66} r={6} fill={indicatorColor} />
        </>
    )
}

export default ChargerDrawing
