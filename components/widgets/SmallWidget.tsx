import { CarWidgetProps } from "components/widgets/CarWidgetProps"
import WidgetBatteryBar from "components/widgets/WidgetBatteryBar"
import WidgetBatteryFigure from "components/widgets/WidgetBatteryFigure"
import WidgetCard from "components/widgets/WidgetCard"
import WidgetHeader from "components/widgets/WidgetHeader"
import WidgetText from "components/widgets/WidgetText"
import { ReactElement } from "react"
import { FlexWidget } from "react-native-android-widget"

const SmallWidget = ({ car, entry, isCompact }: CarWidgetProps): ReactElement => (
    <WidgetCard accessibilityTexts={[entry.headlineText, entry.lockText, entry.updatedText]} linkUrl={entry.linkUrl} isCompact={isCompact}>
        <WidgetHeader title={car.nickname} locked={car.locked} />
        <FlexWidget style={{ width: "match_parent" }}>
            {entry.isStale && <WidgetText text={entry.updatedText} maxLines={2} style={{ fontSize: 11 }} />}
            <WidgetBatteryFigure entry={entry} isCompact={isCompact} />
            {!(isCompact && entry.isStale) && <WidgetBatteryBar batteryPct={entry.batteryPct} />}
        </FlexWidget>
    </WidgetCard>
)

export default SmallWidget
