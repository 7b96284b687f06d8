import { FakeBluetooth } from "dev/fakes/FakeBluetooth"
import { FakeCountdownDisplay } from "dev/fakes/FakeCountdownDisplay"
import { FakeFileService } from "dev/fakes/FakeFileService"
import { FakeKeychain } from "dev/fakes/FakeKeychain"
import { FakeLifecycle } from "dev/fakes/FakeLifecycle"
import { FakeLocation } from "dev/fakes/FakeLocation"
import { FakeNetwork } from "dev/fakes/FakeNetwork"
import { FakeRefreshScheduler } from "dev/fakes/FakeRefreshScheduler"
import { FakeReminderScheduler } from "dev/fakes/FakeReminderScheduler"
import { FakeStorage } from "dev/fakes/FakeStorage"
import { LauncherShortcut } from "models/appLink"
import { DisplaySnapshot } from "models/displaySnapshot"
import { HapticEffect } from "services/haptics/Haptics"
import { Destination } from "services/map/MapsApp"
import { AlertContent } from "services/notifications/AlertNotifier"
import { Services } from "services/Services"
import { ToastMessage } from "services/toast/Toaster"

/** What the output-only services have received, oldest first. */
interface RecordedOutput {
    alerts: AlertContent[]
    destinations: Destination[]
    hapticEffects: HapticEffect[]
    openedUrls: string[]
    shortcutLists: LauncherShortcut[][]
    snapshots: DisplaySnapshot[]
    toasts: ToastMessage[]
}

export interface FakeServices extends Omit<Services, "api"> {
    bluetooth: FakeBluetooth
    countdownDisplay: FakeCountdownDisplay
    files: FakeFileService
    keychain: FakeKeychain
    lifecycle: FakeLifecycle
    location: FakeLocation
    network: FakeNetwork
    refreshScheduler: FakeRefreshScheduler
    reminderScheduler: FakeReminderScheduler
    storage: FakeStorage
    recorded: RecordedOutput
}

/** Creates an in-memory phone. The caller adds the `api`. */
export const createFakeServices = (): FakeServices => {
    const recorded: RecordedOutput = { alerts: [], destinations: [], hapticEffects: [], openedUrls: [], shortcutLists: [], snapshots: [], toasts: [] }
    const lifecycle = new FakeLifecycle()

    return {
        recorded,
        bluetooth: new FakeBluetooth(),
        countdownDisplay: new FakeCountdownDisplay(),
        files: new FakeFileService(),
        keychain: new FakeKeychain(new FakeStorage(), lifecycle),
        lifecycle,
        location: new FakeLocation(),
        network: new FakeNetwork(),
        refreshScheduler: new FakeRefreshScheduler(),
        reminderScheduler: new FakeReminderScheduler(),
        storage: new FakeStorage(),
        region: {
            getDefaultUnits: () => ({ distance: "km", pressure: "bar", temperature: "celsius", clock: "24h" }),
            getDefaultCurrency: () => "GBP",
            getSeparators: () => ({ decimal: ".", list: "," })
        },
        haptics: { play: (effect) => recorded.hapticEffects.push(effect) },
        toaster: { show: (toast) => recorded.toasts.push(toast), hide: () => recorded.toasts.splice(0) },
        alertNotifier: {
            show: async (alert) => {
                recorded.alerts.push(alert)
            },
            dismiss: async (id) => {
                recorded.alerts = recorded.alerts.filter((alert) => alert.id !== id)
            },
            dismissAll: async () => {
                recorded.alerts.splice(0)
            }
        },
        links: {
            getPrivacyPolicyUrl: () => "https://ursa.example/privacy",
            openUrl: async (url) => {
                recorded.openedUrls.push(url)
            },
            setLauncherShortcuts: (shortcuts) => recorded.shortcutLists.push(shortcuts)
        },
        mapsApp: {
            openDirections: async (destination) => {
                recorded.destinations.push(destination)
            }
        },
        snapshotPublisher: {
            publish: async (snapshot) => {
                recorded.snapshots.push(snapshot)
            }
        }
    }
}
