import { makeAutoObservable, observableStruct, runInAction, when } from "mobx"
import { NotificationPermission } from "services/notifications/ReminderScheduler"
import type { RootStore } from "stores/RootStore"
import { logError } from "utils/logError"
import { z } from "zod"

const permissionRequestSchema = z.object({ hasRequested: z.boolean() })

export class NotificationPermissionStore {
    /** Android reports "denied" before the first request too, so the app records whether it has asked. */
    hasRequested = false
    permission: NotificationPermission | null = null
    private pendingRequest: Promise<void> | null = null

    constructor(private readonly root: RootStore) {
        makeAutoObservable(this, { permission: observableStruct })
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
        return this.root.persistence.persistProperties(this, "notificationPermission", permissionRequestSchema)
    }

    /** Reads the permission, which the owner can change in the system settings at any time. Resolves whether it is granted. */
    async refresh(): Promise<boolean> {
        const permission = await this.root.services.reminderScheduler.permission()

        runInAction(() => {
            this.permission = permission
            this.hasRequested ||= permission.isGranted
        })

        return permission.isGranted
    }

    /** Shows the system's prompt if the owner has never seen it. */
    async requestOnce(): Promise<void> {
        if (!this.hasRequested) {
            await (this.pendingRequest ??= this.request())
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
        return this.hasRequested ? this.root.services.reminderScheduler.openNotificationSettings() : this.requestOnce()
    }

    private async request(): Promise<void> {
        const { deviceStore, services } = this.root

        try {
            await deviceStore.runSystemPrompt(() => services.reminderScheduler.requestPermission())
            await this.refresh()
        } finally {
            runInAction(() => {
                this.hasRequested = true
            })
        }
    }
}
