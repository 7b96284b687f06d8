import { compareStructural, makeAutoObservable, observableStruct, reaction, runInAction } from "mobx"
import { buildLinkUrl } from "models/appLink"
import { calculateReminderTime, isReminderTimeSensitive } from "models/chargeTiming"
import { isNightReminder, planReminder, ReminderNotification, reminderStatusSchema } from "models/reminderPlan"
import { EpochMs, MINUTE_MS } from "models/time"
import PQueue from "p-queue"
import { ReminderContent, ScheduledReminder } from "services/notifications/ReminderScheduler"
import { Services } from "services/Services"
import { defineRecord } from "services/storage/StoredRecord"
import { CarProfileStore } from "stores/car/CarProfileStore"
import { CarStateStore } from "stores/car/CarStateStore"
import { PresenceStore } from "stores/car/PresenceStore"
import { ClockStore } from "stores/ClockStore"
import { DeviceStore } from "stores/DeviceStore"
import { NotificationPermissionStore } from "stores/NotificationPermissionStore"
import { PersistenceDependencies, persistStore } from "stores/persistStore"
import { SettingsStore } from "stores/SettingsStore"
import { formatClockTime } from "utils/formatTime"
import { translate } from "utils/i18n"
import { z } from "zod"

const REMINDER_RECORD = defineRecord({
    key: "cache/reminder",
    kind: "cache",
    schema: z.object({ status: reminderStatusSchema.prefault({}) }).prefault({})
})

interface ReminderStoreDependencies extends PersistenceDependencies, Pick<Services, "alertNotifier" | "reminderScheduler"> {
    clockStore: ClockStore
    deviceStore: DeviceStore
    notificationPermissionStore: NotificationPermissionStore
    presenceStore: PresenceStore
    profileStore: CarProfileStore
    settingsStore: SettingsStore
    signal: AbortSignal
    stateStore: CarStateStore
    vin: string
}

/** Makes the system's notifications for a car's charge match what `planReminder` decides. */
export class ReminderStore {
    status = REMINDER_RECORD.defaults.status
    hasSchedulingFailed = false
    private readonly queue = new PQueue({ concurrency: 1 })

    constructor(private readonly dependencies: ReminderStoreDependencies) {
        makeAutoObservable<this, "dependencies">(this, { dependencies: false, status: observableStruct })
    }

    /** When the car's schedule will stop the charge too early for a reminder. */
    get earlyStopAt(): EpochMs | null {
        const { completeAt, scheduledStopAt } = this.dependencies.stateStore

        return completeAt && scheduledStopAt && scheduledStopAt < calculateReminderTime(completeAt) ? scheduledStopAt : null
    }

    private get isSwitchedOn(): boolean {
        return this.dependencies.settingsStore.reminderOn && !this.dependencies.profileStore.hidden
    }

    private get isTimeSensitive(): boolean {
        return isReminderTimeSensitive(this.dependencies.stateStore.state?.chargeKw ?? null)
    }

    load(): Promise<void> {
        return persistStore(this, REMINDER_RECORD, this.dependencies)
    }

    start(): void {
        const { clockStore, deviceStore, notificationPermissionStore, presenceStore, profileStore, settingsStore, signal, stateStore } =
            this.dependencies

        // The system drops alarms on a force stop and when a permission changes, so each foreground schedules them again.
        reaction(
            () => [
                this.earlyStopAt,
                this.isSwitchedOn,
                this.isTimeSensitive,
                presenceStore.isReminderSilent,
                stateStore.completeAt,
                stateStore.hasReceivedBattery,
                profileStore.profile.nickname,
                settingsStore.units,
                clockStore.offsetMs,
                deviceStore.isForeground,
                notificationPermissionStore.isMissing
            ],
            () => this.enqueueUpdate(),
            { equals: compareStructural, fireImmediately: true, signal }
        )

        // An upcoming reminder changes only with the values above.
        stateStore.subscribe(() => (this.hasSchedulingFailed || (this.status.scheduledFor ?? 0) <= clockStore.getTime()) && this.enqueueUpdate())
    }

    flush(): Promise<void> {
        return this.queue.onIdle()
    }

    isAtNight(fireAt: EpochMs): boolean {
        const { state } = this.dependencies.stateStore

        return state !== null && isNightReminder(state, fireAt)
    }

    private enqueueUpdate(): void {
        this.queue.add(() =>
            this.updateReminder().then(
                () => this.setSchedulingFailed(false),
                () => this.setSchedulingFailed(true)
            )
        )
    }

    private async updateReminder(): Promise<void> {
        const { notificationPermissionStore, reminderScheduler, signal, stateStore, vin } = this.dependencies
        const [reminders, isGranted] = await Promise.all([reminderScheduler.listScheduled(), notificationPermissionStore.refreshPermission()])
        const pendingReminder = reminders.find((reminder) => reminder.vin === vin && reminder.kind === "charge")
        const isEnabled = isGranted && this.isSwitchedOn

        if (signal.aborted) {
            return
        }

        if (stateStore.hasReceivedBattery || !isEnabled) {
            await this.applyPlan(pendingReminder, isEnabled)
        } else if (pendingReminder) {
            await this.renewAlarm(pendingReminder)
        }
    }

    /** A cache write can fail, so a cached state neither sets nor cancels a reminder. It only renews one that it agrees with. */
    private async renewAlarm({ fireAt }: ScheduledReminder): Promise<void> {
        const { clockStore, stateStore } = this.dependencies
        const { completeAt } = stateStore

        if (completeAt !== null && Math.abs(clockStore.toDeviceTime(calculateReminderTime(completeAt)) - fireAt) < MINUTE_MS) {
            await this.scheduleReminder(completeAt)
        }
    }

    /** The status is stored last: a process end in between can repeat a reminder, but not lose it. */
    private async applyPlan(pendingReminder: ScheduledReminder | undefined, isEnabled: boolean): Promise<void> {
        const { clockStore, reminderScheduler, stateStore } = this.dependencies
        const readings = stateStore.state
        const completeAt = this.earlyStopAt === null ? stateStore.completeAt : null
        const situation = { now: clockStore.getTime(), isEnabled, readings, completeAt, isPending: pendingReminder !== undefined }
        const { notification, status } = planReminder(this.status, situation)

        if (notification) {
            await this.showNotification(notification)
        }

        // Scheduling replaces a pending reminder. Notifee can finish an earlier cancel after it, which would delete the new one.
        if (status.scheduledFor !== null && completeAt !== null) {
            await this.scheduleReminder(completeAt, status.scheduledFor)
        } else if (status.scheduledFor === null && pendingReminder) {
            await reminderScheduler.cancel(pendingReminder.id)
        }

        runInAction(() => (this.status = status))
    }

    /** A background refresh reads the position after the battery. Only a slow charge's notification can wait for it. */
    private async showNotification(notification: ReminderNotification): Promise<void> {
        const { alertNotifier, clockStore, presenceStore, profileStore, signal } = this.dependencies

        if (!this.isTimeSensitive) {
            await presenceStore.confirmPosition()
        }

        if (!signal.aborted) {
            await alertNotifier.show({ id: `${notification.type}-${profileStore.carId}`, ...this.createContent(notification, clockStore.getTime()) })
        }
    }

    private async scheduleReminder(completeAt: EpochMs, fireAt: EpochMs = calculateReminderTime(completeAt)): Promise<void> {
        const { clockStore, reminderScheduler, vin } = this.dependencies

        if (fireAt > clockStore.getTime()) {
            await reminderScheduler.schedule(
                vin,
                clockStore.toDeviceTime(fireAt),
                this.createContent({ type: "nearlyCharged", completeAt }, fireAt),
                "charge"
            )
        }
    }

    private createContent(notification: ReminderNotification, fireAt: EpochMs): ReminderContent {
        const { presenceStore, profileStore, settingsStore } = this.dependencies

        return {
            title: translate(`ReminderHeadline_${notification.type}`, { nickname: profileStore.profile.nickname }),
            body:
                notification.type === "charged"
                    ? translate("ReminderText_charged")
                    : translate("ReminderText_nearlyCharged", { time: formatClockTime(notification.completeAt, settingsStore.units) }),
            channel: presenceStore.isReminderSilent || this.isAtNight(fireAt) ? "silentReminders" : "reminders",
            linkUrl: buildLinkUrl({ destination: "charging", carId: profileStore.carId }),
            isTimeSensitive: this.isTimeSensitive
        }
    }

    private setSchedulingFailed(hasFailed: boolean): void {
        this.hasSchedulingFailed = hasFailed
    }
}
