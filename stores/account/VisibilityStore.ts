import { computedStruct, makeAutoObservable, observableShallow } from "mobx"
import { ALL_GROUPS, StateGroup } from "models/carState"
import { AppLockStore } from "stores/account/AppLockStore"
import { DeviceStore } from "stores/DeviceStore"
import { Disposer } from "utils/types"

interface VisibilityStoreDependencies {
    appLockStore: AppLockStore
    deviceStore: DeviceStore
}

interface Display {
    groups: readonly StateGroup[]
}

/** What the owner can see of the account. */
export class VisibilityStore {
    private readonly displays = new Set<Display>()

    constructor(private readonly dependencies: VisibilityStoreDependencies) {
        makeAutoObservable<this, "dependencies" | "displays">(this, {
            dependencies: false,
            displays: observableShallow,
            displayedGroups: computedStruct
        })
    }

    get isVisible(): boolean {
        return this.dependencies.deviceStore.isForeground && !this.dependencies.appLockStore.isLocked
    }

    get isVisibleAndOnline(): boolean {
        return this.isVisible && this.dependencies.deviceStore.isOnline
    }

    /** The groups of the selected car that are on screen. */
    get displayedGroups(): StateGroup[] {
        return ALL_GROUPS.filter((group) => [...this.displays].some(({ groups }) => groups.includes(group)))
    }

    /** Records that `groups` are on screen, until the returned function is called. */
    addDisplayedGroups(groups: readonly StateGroup[]): Disposer {
        const display = { groups }

        this.displays.add(display)

        return () => this.removeDisplay(display)
    }

    private removeDisplay(display: Display): void {
        this.displays.delete(display)
    }
}
