import { makeAutoObservable, runInAction } from "mobx"
import PQueue from "p-queue"
import { RecordStorage } from "services/storage/RecordStorage"
import { defineRecord } from "services/storage/StoredRecord"
import { z } from "zod"

/** In version 1, `backgroundRefresh` was an opt-in that kept an unprotected copy of the key. */
const turnOnBackgroundRefresh = (data: unknown): unknown => {
    const { biometricLock, backgroundRefresh, watchActions } = z
        .object({ biometricLock: z.boolean(), backgroundRefresh: z.boolean(), watchActions: z.boolean() })
        .parse(data)

    return {
        biometricLock,
        watchActions,
        backgroundRefresh: true,
        isBackgroundRefreshNoticeVisible: !backgroundRefresh,
        isKeyExposed: !biometricLock || backgroundRefresh || watchActions
    }
}

const LOCK_SETTINGS_RECORD = defineRecord({
    key: "lockSettings",
    kind: "ownerData",
    schema: z
        .object({
            biometricLock: z.boolean().default(true),
            watchActions: z.boolean().default(false),
            backgroundRefresh: z.boolean().default(true),
            isBackgroundRefreshNoticeVisible: z.boolean().default(false),
            /** Whether the current token key has ever had an unprotected copy. */
            isKeyExposed: z.boolean().default(false)
        })
        .prefault({}),
    migrations: [turnOnBackgroundRefresh]
})
export type LockSettings = typeof LOCK_SETTINGS_RECORD.defaults

interface LockSettingsStoreDependencies {
    recordStorage: RecordStorage
}

/** The settings that decide which tokens need the prompt. Only `TokenKeyStore` and `BackgroundRefreshStore` change them, with the keychain. */
export class LockSettingsStore implements LockSettings {
    biometricLock = LOCK_SETTINGS_RECORD.defaults.biometricLock
    watchActions = LOCK_SETTINGS_RECORD.defaults.watchActions
    backgroundRefresh = LOCK_SETTINGS_RECORD.defaults.backgroundRefresh
    isBackgroundRefreshNoticeVisible = LOCK_SETTINGS_RECORD.defaults.isBackgroundRefreshNoticeVisible
    isKeyExposed = LOCK_SETTINGS_RECORD.defaults.isKeyExposed
    private readonly queue = new PQueue({ concurrency: 1 })

    constructor(private readonly dependencies: LockSettingsStoreDependencies) {
        makeAutoObservable<this, "dependencies">(this, { dependencies: false })
    }

    get needsUnprotectedKey(): boolean {
        return !this.biometricLock || this.watchActions
    }

    /** A watch request cannot show the phone's prompt. */
    get areWatchActionsAllowed(): boolean {
        return this.needsUnprotectedKey
    }

    async load(): Promise<void> {
        const settings = await this.dependencies.recordStorage.read(LOCK_SETTINGS_RECORD)

        runInAction(() => Object.assign(this, settings))
    }

    /** Applies `changes` only once they are stored, because the next launch looks for the key where the stored settings say. */
    saveSettings(changes: Partial<LockSettings>): Promise<void> {
        return this.queue.add(async () => {
            await this.dependencies.recordStorage.write(LOCK_SETTINGS_RECORD, { ...LOCK_SETTINGS_RECORD.schema.parse(this), ...changes })

            runInAction(() => Object.assign(this, changes))
        })
    }
}
