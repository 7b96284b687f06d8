import { CarWidgetProps } from "components/widgets/CarWidgetProps"
import WidgetText from "components/widgets/WidgetText"
import { ReactElement } from "react"
import { FlexWidget } from "react-native-android-widget"

type WidgetBatteryFigureProps = Pick<CarWidgetProps, "entry" | "isCompact">

const WidgetBatteryFigure = ({ entry, isCompact }: WidgetBatteryFigureProps): ReactElement => {
    const fontSize = isCompact ? 28 : 44

    // A row is a LinearLayout, which aligns its texts on their baseline.
    return (
        <FlexWidget style={{ flexDirection: "row" }}>
            <WidgetText text={entry.batteryText} style={{ fontSize, fontWeight: "700", letterSpacing: -1 }} />
            <WidgetText text={entry.batteryUnitText} style={{ fontSize: fontSize / 2, fontWeight: "700" }} />
        </FlexWidget>
    )
}

export default WidgetBatteryFigure
