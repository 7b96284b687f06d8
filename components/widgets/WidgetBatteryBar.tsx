import { ReactElement } from "react"
import { FlexWidget, FlexWidgetStyle, OverlapWidget } from "react-native-android-widget"
import { colors } from "utils/theme"

const BAR_HEIGHT = 8
const MARKER_HEIGHT = 16

const TRACK_STYLE: FlexWidgetStyle = {
    width: "match_parent",
    height: BAR_HEIGHT,
    marginTop: (MARKER_HEIGHT - BAR_HEIGHT) / 2,
    flexDirection: "row",
    borderRadius: BAR_HEIGHT / 2,
    backgroundColor: "rgba(0, 0, 0, 0.25)"
}
const FILL_STYLE: FlexWidgetStyle = { height: BAR_HEIGHT, borderRadius: BAR_HEIGHT / 2, backgroundColor: colors.textOnPrimary }

interface WidgetBatteryBarProps {
    batteryPct: number | null
    targetPct?: number | null
}

// The library has no percentage widths, so each row divides its width by weights that add up to 100.
const WidgetBatteryBar = ({ batteryPct, targetPct = null }: WidgetBatteryBarProps): ReactElement => {
    const fillPct = batteryPct ?? 0

    return (
        <OverlapWidget style={{ width: "match_parent", height: MARKER_HEIGHT }}>
            <FlexWidget style={TRACK_STYLE}>
                <FlexWidget style={{ ...FILL_STYLE, flex: fillPct }} />
                <FlexWidget style={{ flex: 100 - fillPct }} />
            </FlexWidget>
            {targetPct !== null && (
                <FlexWidget style={{ width: "match_parent", flexDirection: "row" }}>
                    <FlexWidget style={{ flex: targetPct }} />
                    <FlexWidget style={{ width: 2, height: MARKER_HEIGHT, backgroundColor: colors.textOnPrimary }} />
                    <FlexWidget style={{ flex: 100 - targetPct }} />
                </FlexWidget>
            )}
        </OverlapWidget>
    )
}

export default WidgetBatteryBar
