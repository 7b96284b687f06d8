import { Linking, PermissionsAndroid, Platform } from "react-native"
import { Bluetooth, bluetoothDeviceSchema } from "services/bluetooth/Bluetooth"
import PlatformBridge from "services/platformBridge/NativePlatformBridge"

const PERMISSION = "android.permission.BLUETOOTH_CONNECT"
/** Android 11 grants Bluetooth access at installation. */
const RUNTIME_PERMISSION_API_LEVEL = 31

export const deviceBluetooth: Bluetooth = {
    hasPermission: async () => Number(Platform.Version) < RUNTIME_PERMISSION_API_LEVEL || PermissionsAndroid.check(PERMISSION),
    requestPermission: async () => {
        await PermissionsAndroid.request(PERMISSION)
    },
    listPairedDevices: async () => bluetoothDeviceSchema.array().parse(JSON.parse(await PlatformBridge.listPairedDevices())),
    setCarDevices: (addresses) => PlatformBridge.setCarDevices(JSON.stringify(addresses)),
    openSettings: () => Linking.openSettings()
}
