import { makeAutoObservable, observableRef } from "mobx"
import { Credentials, Tokens } from "models/auth"
import pLimit from "p-limit"
import { ACCOUNT_KEY_PREFIX, AccountStore, getAccountKeyPrefix } from "stores/AccountStore"
import type { RootStore } from "stores/RootStore"
import { translate } from "utils/i18n"
import { logError } from "utils/logError"
import { z } from "zod"

const ACCOUNT_KEY = "account"

const accountSchema = z.object({ id: z.string(), email: z.string(), isSessionExpired: z.boolean() })
type Account = z.infer<typeof accountSchema>

/** Signs in and out. The account record is written last and removed first, so an interrupted transition leaves the app signed out. */
export class AuthStore {
    /** After a session expires, the account and its stored data stay until the next sign-in. */
    account: Account | null = null
    accountStore: AccountStore | null = null
    private readonly enqueue = pLimit(1)

    constructor(private readonly root: RootStore) {
        makeAutoObservable(this, { account: observableRef, accountStore: observableRef })
    }

    async load(): Promise<void> {
        const account = await this.root.storage.read(ACCOUNT_KEY, accountSchema)

        if (account === null) {
            // Keychain items outlive an uninstall, and the process may have ended during a sign-out.
            await Promise.all([this.root.vault.clear(), this.clearNotifications()]).catch(logError)
        } else if (account.isSessionExpired) {
            this.setAccount(account, null)
            await this.root.vault.clear().catch(logError)
        } else {
            await this.openAccount(account)
        }
    }

    /** Rejects with an `ApiError` when the server refuses `credentials` or cannot be reached. */
    async signIn(credentials: Credentials): Promise<void> {
        const { services, storage, vault } = this.root
        const tokens = await services.api.signIn(credentials)

        await this.enqueue(async () => {
            // An overlapping sign-in may have opened an account already.
            await this.closeAccount(this.account)?.flush()

            if (tokens.accountId !== this.account?.id) {
                const accountKeys = await storage.listKeys(ACCOUNT_KEY_PREFIX)

                await storage.remove(accountKeys.filter((key) => !key.startsWith(getAccountKeyPrefix(tokens.accountId))))
                await this.clearNotifications().catch(logError)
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
    signOut(): Promise<void> {
        const { services, storage, vault } = this.root
        const closedStore = this.closeAccount(null)

        return this.enqueue(async () => {
            const tokens = await vault.loadTokens().catch(() => null)

            if (tokens) {
                // The wipe does not wait for the revocation. Offline, the token is left to expire at the maker.
                Promise.allSettled([services.api.signOut(tokens.refreshToken)])
            }

            try {
                await closedStore?.flush()
                await storage.remove([ACCOUNT_KEY, ...(await storage.listKeys(ACCOUNT_KEY_PREFIX))])
            } finally {
                await Promise.all([vault.clear(), this.clearNotifications()])
            }
        }).catch(() => services.toaster.show({ type: "error", title: translate("SignOut_Failed") }))
    }

    /** Returns to Sign-in and keeps the stored data for the same account's next sign-in. */
    expireSession(): Promise<void> {
        const account = this.account && { ...this.account, isSessionExpired: true }
        const closedStore = this.closeAccount(account)

        return this.enqueue(async () => {
            if (closedStore) {
                await closedStore.flush()
                await this.root.storage.write(ACCOUNT_KEY, account)
                await this.root.vault.clear()
            }
        }).catch(logError)
    }

    private async openAccount(account: Account, newTokens?: Tokens): Promise<void> {
        const accountStore = new AccountStore(this.root, account.id)

        try {
            await accountStore.load()

            if (newTokens) {
                await this.root.vault.create(newTokens)
                await accountStore.lockSettingsStore.saveNewKey()
                await this.root.storage.write(ACCOUNT_KEY, account)
            }
        } catch (error) {
            accountStore.dispose()
            throw error
        }

        this.setAccount(account, accountStore)
        accountStore.start()
    }

    private closeAccount(remainingAccount: Account | null): AccountStore | null {
        const closedStore = this.accountStore

        closedStore?.dispose()
        this.root.services.toaster.hide()
        this.setAccount(remainingAccount, null)

        return closedStore
    }

    private setAccount(account: Account | null, accountStore: AccountStore | null): void {
        this.account = account
        this.accountStore = accountStore
    }

    private async clearNotifications(): Promise<void> {
        const { alertNotifier, reminderScheduler } = this.root.services
        const reminders = await reminderScheduler.listScheduled()

        await Promise.all([...reminders.map(({ id }) => reminderScheduler.cancel(id)), alertNotifier.dismissAll()])
    }
}
