import { faClock } from "@fortawesome/free-solid-svg-icons/faClock"
import { CarWidgetProps } from "components/widgets/CarWidgetProps"
import WidgetBatteryBar from "components/widgets/WidgetBatteryBar"
import WidgetBatteryFigure from "components/widgets/WidgetBatteryFigure"
import WidgetCard from "components/widgets/WidgetCard"
import WidgetHeader from "components/widgets/WidgetHeader"
import WidgetIcon from "components/widgets/WidgetIcon"
import WidgetText from "components/widgets/WidgetText"
import { ReactElement } from "react"
import { FlexWidget } from "react-native-android-widget"
import { spacing } from "utils/theme"

const MediumWidget = ({ car, entry, isCompact }: CarWidgetProps): ReactElement => (
    <WidgetCard
        accessibilityTexts={[entry.headlineText, entry.rangeText, entry.statusText, entry.lockText, entry.updatedText]}
        linkUrl={entry.linkUrl}
        isCompact={isCompact}
    >
        <WidgetHeader
            title={car.nickname}
            detail={
                <FlexWidget style={{ flexDirection: "row", alignItems: "center", flexGap: spacing.xs }}>
                    {entry.isStale && <WidgetIcon icon={faClock} size={15} />}
                    <WidgetText text={entry.updatedText} style={{ fontSize: 12 }} />
                </FlexWidget>
            }
            locked={car.locked}
        />
        <FlexWidget style={{ width: "match_parent" }}>
            <FlexWidget style={{ width: "match_parent", flexDirection: "row", alignItems: "center", flexGap: spacing.sm }}>
                <WidgetBatteryFigure entry={entry} isCompact={isCompact} />
                <FlexWidget style={{ width: 0, flex: 1, alignItems: "flex-end" }}>
                    <WidgetText text={entry.rangeText} style={{ fontSize: isCompact ? 15 : 19, fontWeight: "600" }} />
                    <WidgetText text={entry.statusText} maxLines={2} style={{ textAlign: "right" }} />
                </FlexWidget>
            </FlexWidget>
            <WidgetBatteryBar batteryPct={entry.batteryPct} targetPct={car.targetPct} />
        </FlexWidget>
    </WidgetCard>
)

export default MediumWidget
