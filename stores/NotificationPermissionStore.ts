import { makeAutoObservable, observableStruct, runInAction, when } from "mobx"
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

interface NotificationPermissionStoreDependencies extends PersistenceDependencies, Pick<Services, "reminderScheduler"> {
    deviceStore: DeviceStore
}

export class NotificationPermissionStore {
    /** Android reports "denied" before the first request too, so the app records whether it has asked. */
    hasRequested = PERMISSION_RECORD.defaults.hasRequested
    permission: NotificationPermission | null = null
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
        return this.permission?.isGranted === true && !this.permission.isExactAlarmAllowed
    }

    load(): Promise<void> {
        return persistStore(this, PERMISSION_RECORD, this.dependencies)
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

    /** Calls `requestOnce` when the observable `isNeeded` holds, until `signal` aborts. */
    requestWhen(isNeeded: () => boolean, signal: AbortSignal): void {
        when(
            () => this.isMissing && isNeeded(),
            () => this.requestOnce().catch(logError),
            { signal }
        )
    }

    /** The system prompts only once; after that, only its settings can grant the permission. */
    requestOrOpenSettings(): Promise<void> {
        return this.hasRequested ? this.dependencies.reminderScheduler.openNotificationSettings() : this.requestOnce()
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
