import MediumWidget from "components/widgets/MediumWidget"
import MessageWidget from "components/widgets/MessageWidget"
import SmallWidget from "components/widgets/SmallWidget"
import { selectSnapshotEntry, SnapshotEntry } from "models/displaySnapshot"
import { DAY_MS, EpochMs } from "models/time"
import { WIDGET_NAMES } from "services/platformBridge/constants"
import { WidgetRenderer } from "services/widgets/WidgetRenderer"
import { translate } from "utils/i18n"

/** In dp. Two launcher rows are lower than this in landscape and on dense grids. */
const REGULAR_MIN_HEIGHT = 160

/**
 * A widget is a bitmap that Android redraws every 30 minutes at best, and hours later in Doze, so it can outlast midnight.
 * It therefore shows tomorrow's `updatedText`, which names the day.
 */
const selectWidgetEntry = (timeline: SnapshotEntry[], now: EpochMs): SnapshotEntry | null => {
    const currentEntry = selectSnapshotEntry(timeline, now)
    const tomorrowEntry = selectSnapshotEntry(timeline, now + DAY_MS)

    return currentEntry && tomorrowEntry ? { ...currentEntry, updatedText: tomorrowEntry.updatedText } : null
}

/** react-native-android-widget calls these components as plain functions: they can use no hook or fragment, and cannot return null. */
export const renderWidget: WidgetRenderer = ({ widgetName, height }, snapshot, now) => {
    const car = snapshot?.car
    const entry = car && selectWidgetEntry(car.timeline, now)

    if (!car || !entry) {
        return <MessageWidget message={snapshot?.message ?? translate("Snapshot_OpenApp")} />
    }

    const Widget = widgetName === WIDGET_NAMES.medium ? MediumWidget : SmallWidget

    return <Widget car={car} entry={entry} isCompact={height < REGULAR_MIN_HEIGHT} />
}
