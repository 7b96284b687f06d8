import { ChargeSample } from "models/charges/charge"
import { ReactElement, useState } from "react"
import { View } from "react-native"
import Svg, { Circle, Path } from "react-native-svg"
import { colors } from "utils/theme"

export const PLOT_HEIGHT = 118
export const SCALE_LEVELS = [100, 50, 0]
/** Half the height of a scale label, so that each line meets the middle of its label. */
const INSET = 9
const POINT_RADIUS = 3.5

export interface PlotPoint extends ChargeSample {
    /** `false` for an estimate, a bound or a projection. */
    isReading: boolean
}

export interface PlotSegment {
    from: PlotPoint
    to: PlotPoint
    isDashed: boolean
}

interface ChargePlotProps {
    first: PlotPoint
    last: PlotPoint
    segments: PlotSegment[]
}

const ChargePlot = ({ first, last, segments }: ChargePlotProps): ReactElement => {
    const [width, setWidth] = useState(0)
    const durationMs = Math.max(1, last.time - first.time)
    const solidSegments = segments.filter(({ isDashed }) => !isDashed)
    const dashedSegments = segments.filter(({ isDashed }) => isDashed)
    const markedPoints = [...new Set([first, last, ...dashedSegments.flatMap(({ from, to }) => [from, to])])].filter(({ isReading }) => isReading)

    const getX = (time: number): number => POINT_RADIUS + ((time - first.time) / durationMs) * (width - 2 * POINT_RADIUS)
    const getY = (batteryPct: number): number => INSET + (1 - batteryPct / 100) * (PLOT_HEIGHT - 2 * INSET)
    const buildPath = (pathSegments: PlotSegment[]): string =>
        pathSegments.map(({ from, to }) => `M${getX(from.time)} ${getY(from.batteryPct)} L${getX(to.time)} ${getY(to.batteryPct)}`).join(" ")

    return (
        <View style={{ height: PLOT_HEIGHT }} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
            <Svg width={width} height={PLOT_HEIGHT}>
                <Path d={SCALE_LEVELS.map((level) => `M0 ${getY(level)} H${width}`).join(" ")} stroke={colors.surfaceRaised} />
                {solidSegments.length > 0 && <Path d={buildPath(solidSegments)} stroke={colors.charging} strokeWidth={3} strokeLinecap="round" />}
                {dashedSegments.length > 0 && (
                    <Path testID="charge-dashes" d={buildPath(dashedSegments)} stroke={colors.charging} strokeWidth={2.5} strokeDasharray="4 5" />
                )}
                {markedPoints.map(({ time, batteryPct }) => (
                    <Circle key={time} cx={getX(time)} cy={getY(batteryPct)} r={POINT_RADIUS} fill={colors.charging} />
                ))}
            </Svg>
        </View>
    )
}

export default ChargePlot
