import { DisplaySnapshot } from "models/displaySnapshot"
import { EpochMs } from "models/time"
import { ReactElement } from "react"
import { WidgetInfo } from "react-native-android-widget"

export interface WidgetData {
    /** `null` when no readable snapshot exists. */
    snapshot: DisplaySnapshot | null
    /** `null` for a widget that follows the selected car. */
    carId: string | null
}

/** Returns the content of one Android widget. */
export type WidgetRenderer = (widgetInfo: WidgetInfo, data: WidgetData, now: EpochMs) => ReactElement
