import MediumWidget from "components/widgets/MediumWidget"
import MessageWidget from "components/widgets/MessageWidget"
import SmallWidget from "components/widgets/SmallWidget"
import { selectSnapshotContent, selectSnapshotEntry } from "models/displaySnapshot"
import { DAY_MS } from "models/time"
import { WIDGET_NAMES } from "services/platformBridge/constants"
import { WidgetRenderer } from "services/widgets/WidgetRenderer"
import { translate } from "utils/i18n"

/** In dp. Two launcher rows are lower than this in landscape and on dense grids. */
const REGULAR_MIN_HEIGHT = 160

/** react-native-android-widget calls these components as plain functions: they can use no hook or fragment, and cannot return null. */
export const renderWidget: WidgetRenderer = ({ widgetName, height }, { snapshot, carId }, now) => {
    const content = snapshot ? selectSnapshotContent(snapshot, carId, now) : { message: translate("Snapshot_OpenApp") }

    if ("message" in content) {
        return <MessageWidget message={content.message} />
    }

    const { car, entry } = content
    // A widget is a bitmap that Android redraws every 30 minutes at best, and hours later in Doze, so it can outlast midnight.
    // It therefore shows tomorrow's `updatedText`, which names the day.
    const { updatedText } = selectSnapshotEntry(car.timeline, now + DAY_MS) ?? entry
    const Widget = widgetName === WIDGET_NAMES.medium ? MediumWidget : SmallWidget

    return <Widget car={car} entry={{ ...entry, updatedText }} isCompact={height < REGULAR_MIN_HEIGHT} />
}
