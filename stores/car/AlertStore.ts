import { makeAutoObservable, observableStruct, reaction } from "mobx"
import { buildLinkUrl, getAlertDestination } from "models/appLink"
import {
    ALERT_RULES,
    ALERT_TYPES,
    AlertStatus,
    AlertType,
    getNextDueTime,
    getReadingTime,
    isAlertValid,
    listDueProblems,
    listProblems,
    markAlerted,
    restartUnconfirmedDelay,
    trackEvents
} from "models/carAlert"
import { CarProblem } from "models/carProblem"
import { STATE_GROUPS, StateGroup } from "models/carState"
import { EpochMs } from "models/time"
import PQueue from "p-queue"
import { Services } from "services/Services"
import { VisibilityStore } from "stores/account/VisibilityStore"
import { ALERTS_RECORD } from "stores/car/alertsRecord"
import { CarProfileStore } from "stores/car/CarProfileStore"
import { CarStateChange, CarStateStore } from "stores/car/CarStateStore"
import { PresenceStore } from "stores/car/PresenceStore"
import { SyncStore } from "stores/car/SyncStore"
import { ClockStore } from "stores/ClockStore"
import { NotificationPermissionStore } from "stores/NotificationPermissionStore"
import { PersistenceDependencies, persistStore } from "stores/persistStore"
import { SettingsStore } from "stores/SettingsStore"
import { describeAlert } from "utils/describeAlert"
import { formatTime } from "utils/formatTime"
import { translate } from "utils/i18n"
import { createErrorLogger } from "utils/logging"

const logError = createErrorLogger("AlertStore")

interface AlertStoreDependencies extends PersistenceDependencies, Pick<Services, "alertNotifier"> {
    clockStore: ClockStore
    notificationPermissionStore: NotificationPermissionStore
    presenceStore: PresenceStore
    profileStore: CarProfileStore
    settingsStore: SettingsStore
    signal: AbortSignal
    stateStore: CarStateStore
    syncStore: SyncStore
    visibilityStore: VisibilityStore
}

/** Raises a local notification once for each event of a car that needs the owner, and dismisses it when the problem has ended. */
export class AlertStore {
    status = ALERTS_RECORD.defaults.status
    private readonly queue = new PQueue({ concurrency: 1 })

    constructor(private readonly dependencies: AlertStoreDependencies) {
        makeAutoObservable<this, "dependencies">(this, { dependencies: false, status: observableStruct })
    }

    /** When the car will have been unlocked or open for long enough, if a new reading confirms it. */
    get unsecuredDueAt(): EpochMs | null {
        return getNextDueTime(this.status, this.listEnabledProblems("unsecured"))
    }

    load(): Promise<void> {
        return persistStore(this, ALERTS_RECORD, this.dependencies)
    }

    start(): void {
        const { clockStore, signal, stateStore, syncStore, visibilityStore } = this.dependencies
        const { contextGroups, group } = ALERT_RULES.unsecured

        stateStore.subscribe((change) => this.handleStateChange(change))

        reaction(
            () => visibilityStore.isVisibleAndOnline && (this.unsecuredDueAt ?? Infinity) <= clockStore.now,
            (isDue) => isDue && syncStore.readGroups([group, ...contextGroups]),
            { signal }
        )
    }

    flush(): Promise<void> {
        return this.queue.onIdle()
    }

    /** A saved location can turn off the alert for the lock, but not for an open door or window. */
    private listEnabledProblems(type: AlertType): CarProblem[] {
        const { presenceStore, profileStore, settingsStore } = this.dependencies
        const isLockIgnored = presenceStore.currentLocation?.isUnlockedAlertOn === false
        const problems = settingsStore.isAlertOnByType[type] && !profileStore.hidden ? listProblems(type) : []

        return isLockIgnored ? problems.filter(({ id }) => id !== "lock") : problems
    }

    private listDueProblems(type: AlertType): CarProblem[] {
        return listDueProblems(this.status, this.listEnabledProblems(type), this.dependencies.clockStore.getTime())
    }

    private getNotificationId(type: AlertType): string {
        return `${type}-${this.dependencies.profileStore.carId}`
    }

    private handleStateChange({ previousState, state, update }: CarStateChange): void {
        const { alertNotifier, clockStore } = this.dependencies
        const previousStatus = this.status
        const receivedGroups = STATE_GROUPS.filter((group) => group in update.reportedAtByGroup)

        this.setStatus(trackEvents(previousStatus, previousState, state, clockStore.getTime()))

        for (const type of ALERT_TYPES) {
            if (previousState && isAlertValid(type, previousStatus, previousState) && !isAlertValid(type, this.status, state)) {
                this.queue.add(() => alertNotifier.dismiss(this.getNotificationId(type))).catch(logError)
            }

            if (receivedGroups.includes(ALERT_RULES[type].group) && this.listDueProblems(type).length > 0) {
                this.queue.add(() => this.confirmAlert(type, receivedGroups)).catch(logError)
            }
        }
    }

    /** A limit or odometer that cannot be read suppresses no alert. Without the availability, the car may be in use. */
    private async confirmAlert(type: AlertType, receivedGroups: StateGroup[]): Promise<void> {
        const { notificationPermissionStore, presenceStore, stateStore, syncStore } = this.dependencies
        const missingGroups = ALERT_RULES[type].contextGroups.filter((group) => !receivedGroups.includes(group))

        if (!(await notificationPermissionStore.refreshPermission())) {
            return
        }

        if (missingGroups.length > 0) {
            await syncStore.readGroups(missingGroups)
        }

        if (type === "unsecured" && stateStore.state) {
            await presenceStore.confirmPosition()
            this.setStatus(restartUnconfirmedDelay(this.status, this.listDueProblems(type), stateStore.state))
        }

        if (!(missingGroups.includes("availability") && syncStore.failedGroups.includes("availability"))) {
            await this.raiseAlert(type)
        }
    }

    private async raiseAlert(type: AlertType): Promise<void> {
        const { alertNotifier, clockStore, profileStore, recordStorage, settingsStore, signal, stateStore } = this.dependencies
        const problems = this.listDueProblems(type)
        const now = clockStore.getTime()

        if (problems.length === 0 || stateStore.state === null) {
            return
        }

        const { carId, nickname } = profileStore.profile
        const { text, title } = describeAlert(type, problems, nickname, stateStore.state)
        const time = formatTime(getReadingTime(type, stateStore.state), now, settingsStore.units)

        // The event is stored as alerted first, so a restart cannot repeat the alert.
        this.setStatus(markAlerted(this.status, problems, now))
        await recordStorage.flush()

        if (!signal.aborted) {
            await alertNotifier.show({
                id: this.getNotificationId(type),
                title,
                body: translate("Alert_Body", { text, time }),
                linkUrl: buildLinkUrl({ destination: getAlertDestination(type), carId }),
                isTimeSensitive: type === "chargeStopped"
            })
        }
    }

    private setStatus(status: AlertStatus): void {
        this.status = status
    }
}
