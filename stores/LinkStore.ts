import { compareStructural, makeAutoObservable, observableRef, reaction } from "mobx"
import { AppLink, buildLinkUrl, LauncherShortcut, LinkDestination, parseLinkUrl, SHORTCUT_IDS } from "models/appLink"
import { isCommandSupported } from "models/commandDefinitions"
import { Services } from "services/Services"
import { AppLockStore } from "stores/account/AppLockStore"
import { AuthStore } from "stores/AuthStore"
import { DeviceStore } from "stores/DeviceStore"
import { translate } from "utils/i18n"

interface LinkStoreDependencies extends Pick<Services, "links" | "toaster"> {
    authStore: AuthStore
    deviceStore: DeviceStore
    signal: AbortSignal
}

/** Holds a link until the app is unlocked, then selects its car and names its destination. It also publishes the launcher's shortcuts. */
export class LinkStore {
    /** The navigator opens this, then calls `clearLink`. */
    destination: LinkDestination | null = null
    private pendingLink: AppLink | null = null

    constructor(private readonly dependencies: LinkStoreDependencies) {
        makeAutoObservable<this, "dependencies" | "pendingLink">(this, { dependencies: false, pendingLink: observableRef })
    }

    private get appLockStore(): AppLockStore | undefined {
        return this.dependencies.authStore.accountStore?.appLockStore
    }

    private get canNavigate(): boolean {
        const { accountStore } = this.dependencies.authStore

        return accountStore !== null && accountStore.visibilityStore.isVisible && accountStore.carListStore.selectedCar !== null
    }

    private get launcherShortcuts(): LauncherShortcut[] {
        const car = this.dependencies.authStore.accountStore?.carListStore.selectedCar

        return SHORTCUT_IDS.filter((id) => car && isCommandSupported(id, car.profile.capabilities)).map((id) => ({
            id,
            label: translate(`Shortcut_${id}`),
            url: buildLinkUrl({ destination: id, carId: null })
        }))
    }

    start(): void {
        const { deviceStore, links, signal } = this.dependencies

        reaction(
            () => this.canNavigate && this.pendingLink,
            (link) => link && this.followLink(link),
            { fireImmediately: true, signal }
        )

        // A link that the owner abandoned at the lock must not redirect a later visit.
        reaction(
            () => deviceStore.isForeground,
            (isForeground) => !isForeground && !deviceStore.isSystemPromptOpen && this.clearLink(),
            { signal }
        )

        // Going Home from the prompt leaves the foreground first, and fails the authentication afterwards.
        reaction(
            () => this.appLockStore?.isAuthenticating,
            (isAuthenticating) => !isAuthenticating && !deviceStore.isForeground && this.appLockStore?.hasAuthenticationFailed && this.clearLink(),
            { signal }
        )

        reaction(
            () => this.launcherShortcuts,
            (shortcuts) => links.setLauncherShortcuts(shortcuts),
            { equals: compareStructural, fireImmediately: true, signal }
        )
    }

    /** Ignores a `url` that is not one of Ursa's links. */
    handleLink(url: string): void {
        this.pendingLink = parseLinkUrl(url) ?? this.pendingLink
    }

    clearLink(): void {
        this.pendingLink = null
        this.destination = null
    }

    /** `name` identifies the page or app in the message for a failure. */
    openExternalUrl(url: string, name: string): Promise<void> {
        const { links, toaster } = this.dependencies

        return links.openUrl(url).catch(() => toaster.show({ type: "error", title: translate("ExternalLink_Failed", { name }) }))
    }

    private followLink({ carId, destination }: AppLink): void {
        const { authStore, toaster } = this.dependencies
        const carListStore = authStore.accountStore?.carListStore
        const car = carId === null ? carListStore?.selectedCar : carListStore?.visibleCars.find(({ profile }) => profile.carId === carId)

        this.pendingLink = null
        this.destination = car ? destination : "overview"

        if (car) {
            carListStore?.selectCar(car.vin)
        } else {
            toaster.show({ type: "info", title: translate("Link_MissingCar") })
        }
    }
}
