import { makeAutoObservable, reaction } from "mobx"
import { defineRecord } from "services/storage/StoredRecord"
import { NotificationPermissionStore } from "stores/NotificationPermissionStore"
import { PersistenceDependencies, persistStore } from "stores/persistStore"
import { z } from "zod"

const SET_UP_RECORD = defineRecord({
    key: "reminderSettings",
    kind: "cache",
    schema: z.object({ isFinished: z.boolean().default(false) }).prefault({}),
    // Version 1 offered alarms after notifications were allowed, so an owner who saw the offer has answered both.
    migrations: [(data) => ({ isFinished: z.object({ hasOfferedExactAlarm: z.boolean() }).parse(data).hasOfferedExactAlarm })]
})

interface SetUpStoreDependencies extends PersistenceDependencies {
    notificationPermissionStore: NotificationPermissionStore
    signal: AbortSignal
}

/** The one step after an account's first sign-in, which asks for the permissions that the reminder needs. */
export class SetUpStore {
    isFinished = SET_UP_RECORD.defaults.isFinished

    constructor(private readonly dependencies: SetUpStoreDependencies) {
        makeAutoObservable<this, "dependencies">(this, { dependencies: false })
    }

    get isOpen(): boolean {
        return !this.isFinished && this.dependencies.notificationPermissionStore.permission !== null
    }

    load(): Promise<void> {
        return persistStore(this, SET_UP_RECORD, this.dependencies)
    }

    start(): void {
        const { notificationPermissionStore, signal } = this.dependencies

        reaction(
            () => notificationPermissionStore.permission,
            (permission) => permission?.isGranted && permission.isExactAlarmAllowed && this.finishSetUp(),
            { fireImmediately: true, signal }
        )
    }

    /** Asks for notifications, then for alarms. After an earlier refusal it opens the system settings, and the step waits for the return. */
    async requestPermissions(): Promise<void> {
        const { notificationPermissionStore } = this.dependencies

        if (notificationPermissionStore.isDenied) {
            return notificationPermissionStore.requestOrOpenSettings()
        }

        await notificationPermissionStore.requestOnce()
        this.finishSetUp()

        if (!notificationPermissionStore.isMissing && notificationPermissionStore.isExactAlarmMissing) {
            await notificationPermissionStore.openExactAlarmSettings()
        }
    }

    finishSetUp(): void {
        this.isFinished = true
    }
}
