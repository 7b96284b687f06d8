import { Api } from "services/api/Api"
import { RefreshScheduler } from "services/backgroundRefresh/RefreshScheduler"
import { Bluetooth } from "services/bluetooth/Bluetooth"
import { CountdownDisplay } from "services/countdown/CountdownDisplay"
import { FileService } from "services/files/FileService"
import { Haptics } from "services/haptics/Haptics"
import { AppLifecycle } from "services/lifecycle/AppLifecycle"
import { LinkService } from "services/links/LinkService"
import { LocationService } from "services/location/LocationService"
import { MapsApp } from "services/map/MapsApp"
import { NetworkMonitor } from "services/network/NetworkMonitor"
import { AlertNotifier } from "services/notifications/AlertNotifier"
import { ReminderScheduler } from "services/notifications/ReminderScheduler"
import { Region } from "services/region/Region"
import { SnapshotPublisher } from "services/snapshot/SnapshotPublisher"
import { KeyValueStorage } from "services/storage/KeyValueStorage"
import { Toaster } from "services/toast/Toaster"
import { Keychain } from "services/tokens/Keychain"

/** Every outside system that the stores use. The entry point passes them to `RootStore`. */
export interface Services {
    alertNotifier: AlertNotifier
    api: Api
    bluetooth: Bluetooth
    countdownDisplay: CountdownDisplay
    files: FileService
    haptics: Haptics
    keychain: Keychain
    lifecycle: AppLifecycle
    links: LinkService
    location: LocationService
    mapsApp: MapsApp
    network: NetworkMonitor
    refreshScheduler: RefreshScheduler
    region: Region
    reminderScheduler: ReminderScheduler
    snapshotPublisher: SnapshotPublisher
    storage: KeyValueStorage
    toaster: Toaster
}
