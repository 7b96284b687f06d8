import { Linking, Platform } from "react-native"
import { Destination, MapsApp } from "services/map/MapsApp"

const COORDINATE_DECIMALS = 6

// Parentheses delimit the label of a geo URI, and encodeURIComponent leaves them unescaped.
const encodeGeoLabel = (label: string): string => encodeURIComponent(label).replace(/\(/g, "%28").replace(/\)/g, "%29")

const buildDirectionsUrl = ({ lat, lon, name, travelMode }: Destination): string => {
    // toFixed avoids exponent notation near the equator and the prime meridian.
    const coordinates = `${lat.toFixed(COORDINATE_DECIMALS)},${lon.toFixed(COORDINATE_DECIMALS)}`

    if (Platform.OS === "ios") {
        return `https://maps.apple.com/?daddr=${coordinates}&dirflg=${travelMode === "walking" ? "w" : "d"}`
    }

    // A geo URI has no travel mode, but it opens whichever maps app the owner has chosen.
    return `geo:0,0?q=${coordinates}(${encodeGeoLabel(name)})`
}

export const deviceMapsApp: MapsApp = {
    openDirections: async (destination) => {
        await Linking.openURL(buildDirectionsUrl(destination))
    }
}
