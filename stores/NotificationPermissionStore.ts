import { makeAutoObservable, observableStruct, reaction, runInAction } from "mobx"
import { NotificationPermission } from "services/notifications/ReminderScheduler"
import { Services } from "services/Services"
import { defineRecord } from "services/storage/StoredRecord"
import { DeviceStore } from "stores/DeviceStore"
import { PersistenceDependencies, persistStore } from "stores/persistStore"
import { createErrorLogger } from "utils/logging"
import { z } from "zod"

const logError = createErrorLogger("NotificationPermissionStore")

const PERMISSION_RECORD = defineRecord({
    key: "notificationPermission",
    kind: "cache",
    schema: z.object({ hasRequested: z.boolean().default(false) }).prefault({})
})

interface NotificationPermissionStoreDependencies extends PersistenceDependencies, Pick<Services, "refreshScheduler" | "reminderScheduler"> {
    deviceStore: DeviceStore
    signal: AbortSignal
}

/** What the system allows Ursa: notifications, exact alarms and background refresh. */
export class NotificationPermissionStore {
    /** Android reports "denied" before the first request too, so the app records whether it has asked. */
    hasRequested = PERMISSION_RECORD.defaults.hasRequested
    permission: NotificationPermission | null = null
    isBackgroundRefreshAllowed = true
    private pendingRequest: Promise<void> | null = null

    constructor(private readonly dependencies: NotificationPermissionStoreDependencies) {
        makeAutoObservable<this, "dependencies">(this, { dependencies: false, permission: observableStruct })
    }

    get isMissing(): boolean {
        return this.permission?.isGranted === false
    }

    get isDenied(): boolean {
        return this.isMissing && this.hasRequested
    }

    get isExactAlarmMissing(): boolean {
        return this.permission?.isExactAlarmAllowed === false
    }

    async load(): Promise<void> {
        const { deviceStore, signal } = this.dependencies

        await persistStore(this, PERMISSION_RECORD, this.dependencies)

        reaction(
            () => deviceStore.isForeground,
            (isForeground) => isForeground && Promise.all([this.refreshPermission(), this.refreshBackgroundPermission()]).catch(logError),
            { fireImmediately: true, signal }
        )
    }

    /** Reads the permission, which the owner can change in the system settings at any time. Resolves whether it is granted. */
    async refreshPermission(): Promise<boolean> {
        const permission = await this.dependencies.reminderScheduler.permission()

        runInAction(() => {
            this.permission = permission
            this.hasRequested ||= permission.isGranted
        })

        return permission.isGranted
    }

    /** Shows the system's prompt if the owner has never seen it. */
    async requestOnce(): Promise<void> {
        if (!this.hasRequested) {
            await (this.pendingRequest ??= this.requestPermission())
        }
    }

    /** The system prompts only once; after that, only its settings can grant the permission. */
    requestOrOpenSettings(): Promise<void> {
        return this.hasRequested ? this.dependencies.reminderScheduler.openNotificationSettings() : this.requestOnce()
    }

    openExactAlarmSettings(): Promise<void> {
        return this.dependencies.reminderScheduler.openExactAlarmSettings()
    }

    openBackgroundRefreshSettings(): Promise<void> {
        return this.dependencies.refreshScheduler.openRefreshSettings()
    }

    private async refreshBackgroundPermission(): Promise<void> {
        const isAllowed = await this.dependencies.refreshScheduler.isRefreshAllowed()

        runInAction(() => (this.isBackgroundRefreshAllowed = isAllowed))
    }

    private async requestPermission(): Promise<void> {
        const { deviceStore, reminderScheduler } = this.dependencies

        try {
            await deviceStore.runSystemPrompt(() => reminderScheduler.requestPermission())
            await this.refreshPermission()
        } finally {
            runInAction(() => (this.hasRequested = true))
        }
    }
}
