import { makeAutoObservable, runInAction } from "mobx"
import { RecordStorage } from "services/storage/RecordStorage"
import { defineRecord } from "services/storage/StoredRecord"
import { z } from "zod"

const LOCK_SETTINGS_RECORD = defineRecord({
    key: "lockSettings",
    kind: "ownerData",
    schema: z
        .object({
            biometricLock: z.boolean().default(true),
            backgroundRefresh: z.boolean().default(false),
            watchActions: z.boolean().default(false),
            isOptInOfferDismissed: z.boolean().default(false)
        })
        .prefault({})
})
export type LockSettings = typeof LOCK_SETTINGS_RECORD.defaults

export const LOCK_OPT_INS = ["backgroundRefresh", "watchActions"] as const
export type LockOptIn = (typeof LOCK_OPT_INS)[number]

interface LockSettingsStoreDependencies {
    recordStorage: RecordStorage
}

/** The biometric lock's settings. Only `TokenKeyStore` changes them, because each change moves the token key. */
export class LockSettingsStore implements LockSettings {
    biometricLock = LOCK_SETTINGS_RECORD.defaults.biometricLock
    backgroundRefresh = LOCK_SETTINGS_RECORD.defaults.backgroundRefresh
    watchActions = LOCK_SETTINGS_RECORD.defaults.watchActions
    isOptInOfferDismissed = LOCK_SETTINGS_RECORD.defaults.isOptInOfferDismissed

    constructor(private readonly dependencies: LockSettingsStoreDependencies) {
        makeAutoObservable<this, "dependencies">(this, { dependencies: false })
    }

    get needsUnprotectedKey(): boolean {
        return !this.biometricLock || this.backgroundRefresh || this.watchActions
    }

    get areWatchActionsAllowed(): boolean {
        return !this.biometricLock || this.watchActions
    }

    get shouldOfferOptIns(): boolean {
        return this.biometricLock && !this.isOptInOfferDismissed
    }

    async load(): Promise<void> {
        const settings = await this.dependencies.recordStorage.read(LOCK_SETTINGS_RECORD)

        runInAction(() => Object.assign(this, settings))
    }

    /** Applies `changes` only once they are stored, because the next launch looks for the key where the stored settings say. */
    async saveSettings(changes: Partial<LockSettings>): Promise<void> {
        await this.dependencies.recordStorage.write(LOCK_SETTINGS_RECORD, { ...LOCK_SETTINGS_RECORD.schema.parse(this), ...changes })

        runInAction(() => Object.assign(this, changes))
    }
}
