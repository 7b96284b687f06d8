import { ComponentType } from "react"
import { DateTimePickerViewProps } from "services/dateTimePicker/DateTimePickerViewProps"
import { GradientViewProps } from "services/gradient/GradientViewProps"
import { MapViewProps } from "services/map/MapViewProps"
import { VideoViewProps } from "services/video/VideoViewProps"

/** The views that have no portable implementation. The entry point passes them to `App`. */
export interface NativeViews {
    /** `null` in a build without a Mapbox token. */
    MapView: ComponentType<MapViewProps> | null
    DateTimePickerView: ComponentType<DateTimePickerViewProps>
    GradientView: ComponentType<GradientViewProps>
    VideoView: ComponentType<VideoViewProps>
}
