import { setAccessToken, setTelemetryEnabled } from "@rnmapbox/maps"
import { ComponentType, lazy, ReactElement, Suspense } from "react"
import MapboxMapView from "services/map/MapboxMapView"
import { MapViewProps } from "services/map/MapViewProps"

/** Returns a map that configures Mapbox once, before it first mounts. */
export const createMapView = (accessToken: string): ComponentType<MapViewProps> => {
    const ConfiguredMapView = lazy(async () => {
        // On Android, setTelemetryEnabled creates a map view, which needs the token.
        await setAccessToken(accessToken)
        setTelemetryEnabled(false)

        return { default: MapboxMapView }
    })

    const MapView = (props: MapViewProps): ReactElement => (
        <Suspense>
            <ConfiguredMapView {...props} />
        </Suspense>
    )

    return MapView
}
