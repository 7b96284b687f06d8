import { compareStructural, makeAutoObservable, observableStruct, reaction } from "mobx"
import { buildLinkUrl } from "models/appLink"
import { getReportedAt, isPluggedIn } from "models/carStatus"
import { DailyTime } from "models/dailyTime"
import { planPlugInReminder, plugInStatusSchema } from "models/plugInReminder"
import { SavedLocation } from "models/savedLocation"
import { EpochMs, HOUR_MS } from "models/time"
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
import { formatPercent } from "utils/formatMeasurement"
import { formatTime } from "utils/formatTime"
import { translate } from "utils/i18n"
import { createErrorLogger } from "utils/logging"
import { z } from "zod"

const logError = createErrorLogger("PlugInReminderStore")

/** Android delivers an inexact alarm up to this late. */
const MAX_ALARM_DELAY_MS = HOUR_MS

const PLUG_IN_REMINDER_RECORD = defineRecord({
    key: "cache/plugInReminder",
    kind: "cache",
    schema: z.object({ status: plugInStatusSchema.prefault({}) }).prefault({})
})

interface PlugInReminderStoreDependencies extends PersistenceDependencies, Pick<Services, "reminderScheduler"> {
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

/** Keeps the next reminder to plug in scheduled while a car is low and unplugged at a saved location that asks for it. */
export class PlugInReminderStore {
    status = PLUG_IN_REMINDER_RECORD.defaults.status
    private readonly queue = new PQueue({ concurrency: 1 })

    constructor(private readonly dependencies: PlugInReminderStoreDependencies) {
        makeAutoObservable<this, "dependencies">(this, { dependencies: false, status: observableStruct })
    }

    /** The saved location whose reminder no reading rules out. */
    private get location(): SavedLocation | null {
        const { presenceStore, profileStore, stateStore } = this.dependencies
        const { lastLocation } = presenceStore
        const { state } = stateStore

        if (!lastLocation?.plugInReminder.isOn || profileStore.hidden || state === null || isPluggedIn(state)) {
            return null
        }

        return (state.batteryPct ?? 0) < lastLocation.plugInReminder.belowPct ? lastLocation : null
    }

    /** The battery report that a reminder quotes. It is `null` while the cable, the level or the position is uncertain. */
    private get confirmedReport(): { batteryPct: number; reportedAt: EpochMs } | null {
        const { presenceStore, stateStore } = this.dependencies
        const { state } = stateStore

        if (presenceStore.currentLocation === null || state?.chargeState !== "disconnected" || state.batteryPct === null) {
            return null
        }

        return { batteryPct: state.batteryPct, reportedAt: getReportedAt(state, "battery") ?? Date.parse(state.updatedAt) }
    }

    load(): Promise<void> {
        return persistStore(this, PLUG_IN_REMINDER_RECORD, this.dependencies)
    }

    start(): void {
        const { deviceStore, notificationPermissionStore, profileStore, settingsStore, signal, stateStore } = this.dependencies

        // Each foreground renews the alarm, which a force stop or a permission change may have dropped.
        reaction(
            () =>
                this.location && [
                    this.location,
                    this.confirmedReport,
                    stateStore.hasReceivedBattery,
                    profileStore.profile.nickname,
                    settingsStore.units,
                    deviceStore.isForeground,
                    notificationPermissionStore.isMissing
                ],
            () => this.queue.add(() => this.updateReminder()).catch(logError),
            { equals: compareStructural, fireImmediately: true, signal }
        )
    }

    flush(): Promise<void> {
        return this.queue.onIdle()
    }

    private async updateReminder(): Promise<void> {
        const { reminderScheduler, signal, stateStore, vin } = this.dependencies
        const pendingReminder = (await reminderScheduler.listScheduled()).find((reminder) => reminder.vin === vin && reminder.kind === "plugIn")
        const { location } = this

        if (signal.aborted) {
            return
        }

        // A cached state may predate a cable, so it renews a reminder but sets none.
        const canSchedule = pendingReminder ? !this.isAwaitingDelivery(pendingReminder) : stateStore.hasReceivedBattery

        if (location === null) {
            await this.cancelReminder(pendingReminder)
        } else if (canSchedule) {
            await this.scheduleReminder(location)
        }
    }

    private async cancelReminder(pendingReminder: ScheduledReminder | undefined): Promise<void> {
        this.planReminder(null)

        if (pendingReminder) {
            await this.dependencies.reminderScheduler.cancel(pendingReminder.id)
        }
    }

    /** Without `confirmedReport`, a pending reminder stays as it is. */
    private async scheduleReminder({ name, plugInReminder }: SavedLocation): Promise<void> {
        const { profileStore, recordStorage, reminderScheduler, settingsStore, signal, vin } = this.dependencies
        const report = this.confirmedReport
        const fireAt = report && this.planReminder(plugInReminder.time)

        if (report === null || fireAt === null) {
            return
        }

        const { carId, nickname } = profileStore.profile
        const time = formatTime(report.reportedAt, fireAt, settingsStore.units)
        const content: ReminderContent = {
            title: translate("PlugIn_Headline", { nickname }),
            body: translate("PlugIn_Text", { name, level: formatPercent(report.batteryPct), time }),
            channel: "plugInReminders",
            linkUrl: buildLinkUrl({ destination: "charging", carId }),
            isTimeSensitive: false
        }

        // The status is stored first, so a restart cannot add a late reminder to one that has fired.
        await recordStorage.flush()

        if (!signal.aborted) {
            await reminderScheduler.schedule(vin, fireAt, content, "plugIn")
        }
    }

    private planReminder(time: DailyTime | null): EpochMs | null {
        this.status = planPlugInReminder(this.status, time, this.getDeviceTime())

        return this.status.scheduledFor
    }

    private isAwaitingDelivery({ fireAt }: ScheduledReminder): boolean {
        const delayMs = this.getDeviceTime() - fireAt

        return delayMs >= 0 && delayMs < MAX_ALARM_DELAY_MS
    }

    private getDeviceTime(): EpochMs {
        const { clockStore } = this.dependencies

        return clockStore.toDeviceTime(clockStore.getTime())
    }
}
