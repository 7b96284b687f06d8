import { SECOND_MS } from "models/time"
import { Linking, PermissionsAndroid, Platform } from "react-native"
import Geolocation, { GeoOptions } from "react-native-geolocation-service"
import { LocationService } from "services/location/LocationService"

const POSITION_OPTIONS: GeoOptions = {
    accuracy: { android: "high", ios: "nearestTenMeters" },
    timeout: 15 * SECOND_MS,
    maximumAge: 30 * SECOND_MS,
    // Android: use the location settings as they are, without a dialog that asks to change them.
    showLocationDialog: false,
    forceRequestLocation: true
}

const requestAndroidPermission = async (): Promise<boolean> => {
    const { ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION } = PermissionsAndroid.PERMISSIONS

    // Both "Approximate" and "Precise" grant the coarse permission. After "Approximate", a new request would prompt again.
    if (await PermissionsAndroid.check(ACCESS_COARSE_LOCATION)) {
        return true
    }

    const results = await PermissionsAndroid.requestMultiple([ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION])

    return results[ACCESS_COARSE_LOCATION] === PermissionsAndroid.RESULTS.GRANTED
}

const requestIosPermission = async (): Promise<boolean> => (await Geolocation.requestAuthorization("whenInUse")) === "granted"

export const deviceLocationService: LocationService = {
    requestPermission: Platform.OS === "ios" ? requestIosPermission : requestAndroidPermission,
    getPosition: () =>
        new Promise((resolve, reject) => {
            Geolocation.getCurrentPosition(
                ({ coords }) => resolve({ lat: coords.latitude, lon: coords.longitude }),
                ({ code, message }) => reject(new Error(`getCurrentPosition failed with code ${code}: ${message}`)),
                POSITION_OPTIONS
            )
        }),
    openSettings: () => Linking.openSettings()
}
