import { makeAutoObservable, observableRef } from "mobx"
import { Credentials, Tokens } from "models/auth"
import PQueue from "p-queue"
import { ACCOUNTS_KEY_PREFIX, getAccountKeyPrefix } from "services/storage/keyPrefixes"
import { UNREADABLE_KEY_PREFIX } from "services/storage/RecordStorage"
import { defineRecord } from "services/storage/StoredRecord"
import { AccountStore, AccountStoreDependencies } from "stores/account/AccountStore"
import { translate } from "utils/i18n"
import { createErrorLogger } from "utils/logging"
import { z } from "zod"

const logError = createErrorLogger("AuthStore")

const identitySchema = z.object({ id: z.string(), email: z.string(), isSessionExpired: z.boolean() })
type AccountIdentity = z.infer<typeof identitySchema>

const IDENTITY_RECORD = defineRecord({ key: "account", kind: "ownerData", schema: identitySchema.nullable().default(null) })

type AuthStoreDependencies = Omit<AccountStoreDependencies, "onSessionExpired">

/** Signs in and out. The identity is written last, so an interrupted sign-in leaves the app signed out. The next launch finishes an interrupted sign-out. */
export class AuthStore {
    /** After a session expires, the identity and the account's stored data stay until the next sign-in. */
    identity: AccountIdentity | null = null
    accountStore: AccountStore | null = null
    private readonly queue = new PQueue({ concurrency: 1 })

    constructor(private readonly dependencies: AuthStoreDependencies) {
        makeAutoObservable<this, "dependencies">(this, { dependencies: false, identity: observableRef, accountStore: observableRef })
    }

    async load(): Promise<void> {
        const { recordStorage, vault } = this.dependencies
        const [identity, isWipePending] = await Promise.all([recordStorage.read(IDENTITY_RECORD), this.isWipePending()])

        if (isWipePending) {
            await this.startRevocation().catch(logError)
            await this.wipeAccount().catch(logError)
        } else if (identity === null) {
            // Keychain items outlive an uninstall.
            await Promise.all([vault.clear(), this.clearNotifications()]).catch(logError)
        } else if (identity.isSessionExpired) {
            this.setAccount(identity, null)
            await vault.clear().catch(logError)
        } else {
            await this.openAccount(identity)
        }
    }

    /** Rejects with an `ApiError` when the server refuses `credentials` or cannot be reached. */
    async signIn(credentials: Credentials): Promise<void> {
        const { api, lifecycle, vault } = this.dependencies

        lifecycle.extendBackgroundTime()
        const tokens = await api.signIn(credentials)

        await this.queue.add(async () => {
            // An overlapping sign-in may have opened an account already.
            await this.closeAccount(this.identity)?.flush()

            if (await this.isWipePending()) {
                await this.wipeAccount()
            } else if (tokens.accountId !== this.identity?.id) {
                await this.removeOtherAccounts(tokens.accountId)
            }

            try {
                await this.openAccount({ id: tokens.accountId, email: credentials.email, isSessionExpired: false }, tokens)
            } catch (error) {
                await vault.clear().catch(logError)
                throw error
            }
        })
    }

    /** Wipes the account's tokens, data and notifications. It works offline. */
    async signOut(): Promise<void> {
        const { keychain, toaster } = this.dependencies
        const closedStore = this.closeAccount(null)

        try {
            await this.queue.add(async () => {
                await keychain.write("pendingWipe", "true").catch(logError)
                await this.startRevocation().catch(logError)
                await closedStore?.flush()
                await this.wipeAccount()
            })
        } catch {
            toaster.show({ type: "error", title: translate("SignOut_Failed") })
        }
    }

    /** Returns to Sign-in and keeps the stored data for the same account's next sign-in. */
    expireSession(): Promise<void> {
        const identity = this.identity && { ...this.identity, isSessionExpired: true }
        const closedStore = this.closeAccount(identity)

        return this.queue
            .add(async () => {
                if (closedStore) {
                    await closedStore.flush()
                    await this.dependencies.recordStorage.write(IDENTITY_RECORD, identity)
                    await this.dependencies.vault.clear()
                }
            })
            .catch(logError)
    }

    private async openAccount(identity: AccountIdentity, newTokens?: Tokens): Promise<void> {
        const { recordStorage, vault } = this.dependencies
        const accountStore = new AccountStore(identity.id, { ...this.dependencies, onSessionExpired: () => this.expireSession() })

        try {
            await accountStore.load()

            if (newTokens) {
                await vault.create(accountStore.lockSettingsStore.backgroundRefresh ? newTokens : { ...newTokens, background: undefined })
                await accountStore.tokenKeyStore.saveNewKey()
                await recordStorage.write(IDENTITY_RECORD, identity)
            }
        } catch (error) {
            accountStore.dispose()
            throw error
        }

        this.setAccount(identity, accountStore)
        accountStore.start()
    }

    private closeAccount(remainingIdentity: AccountIdentity | null): AccountStore | null {
        const closedStore = this.accountStore

        closedStore?.dispose()
        this.dependencies.toaster.hide()
        this.setAccount(remainingIdentity, null)

        return closedStore
    }

    private setAccount(identity: AccountIdentity | null, accountStore: AccountStore | null): void {
        this.identity = identity
        this.accountStore = accountStore
    }

    /** Does not wait for the response. Behind the lock, the background token alone ends the session. Offline, the session is left to expire. */
    private async startRevocation(): Promise<void> {
        const { api, lifecycle, vault } = this.dependencies
        const backgroundRefreshToken = await vault.loadBackgroundRefreshToken()
        const refreshToken = (await vault.loadFullTokens())?.refreshToken ?? backgroundRefreshToken

        if (refreshToken !== undefined) {
            lifecycle.extendBackgroundTime()
            api.signOut(refreshToken, backgroundRefreshToken).catch(logError)
        }
    }

    private async isWipePending(): Promise<boolean> {
        return (await this.dependencies.keychain.read("pendingWipe")) !== null
    }

    /** An expired session leaves its data on the phone, which a different account must not inherit. */
    private async removeOtherAccounts(accountId: string): Promise<void> {
        const { recordStorage, settingsStore } = this.dependencies
        const accountKeys = await recordStorage.listKeys(ACCOUNTS_KEY_PREFIX)

        if (this.identity) {
            settingsStore.resetAccountSwitches()
        }

        await recordStorage.remove(accountKeys.filter((key) => !key.startsWith(getAccountKeyPrefix(accountId))))
        await this.clearNotifications().catch(logError)
    }

    private async wipeAccount(): Promise<void> {
        const { keychain, recordStorage, settingsStore, vault } = this.dependencies

        settingsStore.resetAccountSwitches()

        try {
            const accountKeys = await recordStorage.listKeys(ACCOUNTS_KEY_PREFIX)
            const unreadableIdentityKeys = await recordStorage.listKeys(`${UNREADABLE_KEY_PREFIX}${IDENTITY_RECORD.key}/`)

            await recordStorage.remove([IDENTITY_RECORD.key, ...unreadableIdentityKeys, ...accountKeys])
        } finally {
            await Promise.all([vault.clear(), this.clearNotifications()])
        }

        await keychain.remove("pendingWipe")
    }

    private async clearNotifications(): Promise<void> {
        const { alertNotifier, bluetooth, countdownDisplay, refreshScheduler, reminderScheduler } = this.dependencies

        bluetooth.setCarDevices([])
        refreshScheduler.scheduleRefresh(null)
        const [reminders, countdownCarIds] = await Promise.all([reminderScheduler.listScheduled(), countdownDisplay.listCarIds()])

        await Promise.all([
            ...reminders.map(({ id }) => reminderScheduler.cancel(id)),
            ...countdownCarIds.map((carId) => countdownDisplay.end(carId)),
            alertNotifier.dismissAll()
        ])
    }
}
