import { DisplaySnapshot } from "models/displaySnapshot"
import { EpochMs } from "models/time"
import { ReactElement } from "react"
import { WidgetInfo } from "react-native-android-widget"

/** Returns the content of one Android widget. `snapshot` is null when no readable snapshot exists. */
export type WidgetRenderer = (widgetInfo: WidgetInfo, snapshot: DisplaySnapshot | null, now: EpochMs) => ReactElement
