import { ChargeSample, ChargeSession, getFirstSample, getLastSample } from "models/chargeSession"
import { ReactElement, useState } from "react"
import { View } from "react-native"
import Svg, { Circle, Path } from "react-native-svg"
import { colors } from "utils/theme"

const HEIGHT = 96
const POINT_RADIUS = 5
/** The axis starts this far below the first level, so the filled area is never empty. */
const AXIS_MARGIN_PCT = 4

interface ChargePlotProps {
    session: ChargeSession
    projection: ChargeSample | null
    /** The level of the dotted line at the top. */
    maxPct: number
}

const ChargePlot = ({ session, projection, maxPct }: ChargePlotProps): ReactElement => {
    const [width, setWidth] = useState(0)
    const firstSample = getFirstSample(session)
    const lastSample = getLastSample(session)
    const durationMs = Math.max(1, (projection ?? lastSample).time - firstSample.time)
    const minPct = Math.min(...session.samples.map(({ batteryPct }) => batteryPct)) - AXIS_MARGIN_PCT

    const getX = ({ time }: ChargeSample): number => POINT_RADIUS + ((time - firstSample.time) / durationMs) * (width - 2 * POINT_RADIUS)
    const getY = ({ batteryPct }: ChargeSample): number => POINT_RADIUS + ((maxPct - batteryPct) / (maxPct - minPct)) * (HEIGHT - 2 * POINT_RADIUS)
    const buildPath = (samples: ChargeSample[]): string => `M${samples.map((sample) => `${getX(sample)} ${getY(sample)}`).join(" L")}`
    const observedPath = buildPath(session.samples)

    return (
        <View style={{ height: HEIGHT }} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
            <Svg width={width} height={HEIGHT}>
                <Path d={`M0 ${POINT_RADIUS} H${width}`} stroke={colors.outline} strokeDasharray="3 5" />
                <Path d={`${observedPath} V${HEIGHT} H${getX(firstSample)} Z`} fill={colors.charging} fillOpacity={0.16} />
                <Path d={observedPath} fill="none" stroke={colors.charging} strokeWidth={3} strokeLinecap="round" strokeLinejoin="round" />
                {projection && (
                    <Path
                        testID="charge-projection"
                        d={buildPath([lastSample, projection])}
                        stroke={colors.charging}
                        strokeWidth={2}
                        strokeDasharray="4 5"
                    />
                )}
                <Circle cx={getX(lastSample)} cy={getY(lastSample)} r={POINT_RADIUS} fill={colors.charging} />
            </Svg>
        </View>
    )
}

export default ChargePlot
