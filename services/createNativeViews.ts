import { getMapboxAccessToken } from "services/config/mapboxAccessToken"
import SystemDateTimePicker from "services/dateTimePicker/SystemDateTimePicker"
import LinearGradientView from "services/gradient/LinearGradientView"
import { createMapView } from "services/map/createMapView"
import { NativeViews } from "services/NativeViews"
import IntroVideoView from "services/video/IntroVideoView"

export const createNativeViews = (): NativeViews => {
    const accessToken = getMapboxAccessToken()

    return {
        // Without a token, creating a map view crashes Android.
        MapView: accessToken === null ? null : createMapView(accessToken),
        DateTimePickerView: SystemDateTimePicker,
        GradientView: LinearGradientView,
        VideoView: IntroVideoView
    }
}
