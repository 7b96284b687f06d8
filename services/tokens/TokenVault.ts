import { Tokens } from "models/auth"
import PQueue from "p-queue"
import { CachedKeychainItem } from "services/tokens/CachedKeychainItem"
import { Keychain, KeychainItem } from "services/tokens/Keychain"
import { decryptTokens, encryptTokens, FullTokens, generateKey, StoredTokens, storedTokensSchema } from "services/tokens/tokenCipher"
import { parseJson } from "utils/parseJson"

type KeyItem = Extract<KeychainItem, "protectedKey" | "unprotectedKey">

/** `keyMissing`: the keystore deletes the protected key when the passcode is removed. */
type PromptOutcome = "passed" | "failed" | "keyMissing"

/**
 * Keeps both token pairs in the keychain. The full pair is encrypted, and only its key is behind the biometric prompt, so a rotation never prompts.
 * Once read, the key stays in memory until the process ends or the vault is cleared.
 *
 * When a method that changes tokens rejects, the change still holds for this process, and `flush` tries to store it again.
 */
export class TokenVault {
    private key: string | null = null
    private fullTokens: FullTokens | null = null
    private readonly fullItem: CachedKeychainItem
    private readonly backgroundItem: CachedKeychainItem
    /** Identifies the current sign-in, which can end while a prompt is open. */
    private clearCount = 0
    /** Orders access to the keychain, so that no write completes after `clear`. */
    private readonly queue = new PQueue({ concurrency: 1 })

    constructor(private readonly keychain: Keychain) {
        this.fullItem = new CachedKeychainItem(keychain, "tokens")
        this.backgroundItem = new CachedKeychainItem(keychain, "backgroundTokens")
    }

    /** Stores `tokens` under a new key, which the caller must then save with `saveKey`. */
    async create(tokens: Tokens): Promise<void> {
        await this.clear()
        this.key = generateKey()
        await this.saveFullTokens(tokens)
    }

    /** Shows the system's prompt. A prompt that outlasts its sign-in has `failed`. */
    async loadProtectedKey(): Promise<PromptOutcome> {
        const { clearCount } = this

        try {
            const key = await this.keychain.read("protectedKey")

            if (clearCount !== this.clearCount) {
                return "failed"
            }

            this.key ??= key

            return key === null ? "keyMissing" : "passed"
        } catch {
            return "failed"
        }
    }

    saveKey(item: KeyItem): Promise<void> {
        return this.queue.add(async () => this.keychain.write(item, await this.requireKey()))
    }

    removeKey(item: KeyItem): Promise<void> {
        return this.queue.add(() => this.keychain.remove(item))
    }

    /** Encrypts the full tokens with a new protected key. Both keys decrypt them in between, so an interruption loses nothing. */
    replaceProtectedKey(): Promise<void> {
        return this.queue.add(async () => {
            const [oldKey, newKey] = [await this.requireKey(), generateKey()]
            const tokens = await this.readFullTokens()

            if (tokens) {
                this.setFullTokens(tokens, [oldKey, newKey])
                await this.fullItem.flush()
                await this.keychain.write("protectedKey", newKey)
                this.key = newKey
                this.setFullTokens(tokens, [newKey])
                await this.fullItem.flush()
            }
        })
    }

    /** Never prompts. Resolves `null` when the tokens or their key are not available. */
    loadFullTokens(): Promise<FullTokens | null> {
        return this.queue.add(() => this.readFullTokens())
    }

    /** The full tokens that the next launch would find. After a failed write they are older than those of `loadFullTokens`. */
    loadStoredFullTokens(): Promise<FullTokens | null> {
        return this.queue.add(() => this.readStoredFullTokens())
    }

    loadBackgroundTokens(): Promise<StoredTokens | null> {
        return this.queue.add(() => this.readBackgroundTokens())
    }

    /** The refresh token of the background pair, or of the pair that `retireBackgroundTokens` removed. */
    async loadBackgroundRefreshToken(): Promise<string | undefined> {
        return (await this.loadBackgroundTokens())?.refreshToken ?? (await this.loadFullTokens())?.backgroundRefreshToken
    }

    /** Also saves `tokens.background`, if present. */
    saveFullTokens(tokens: Tokens): Promise<void> {
        return this.queue.add(async () => {
            this.setFullTokens(storedTokensSchema.parse(tokens), [await this.requireKey()])

            if (tokens.background) {
                this.setBackgroundTokens({ ...tokens.background, expiresAt: tokens.expiresAt })
            }

            await this.flushItems()
        })
    }

    saveBackgroundTokens(tokens: StoredTokens | null): Promise<void> {
        return this.queue.add(() => {
            this.setBackgroundTokens(tokens)

            return this.flushItems()
        })
    }

    /** Removes the background pair. Its refresh token may hold the only live maker token, so it joins the full tokens, which must be available. */
    retireBackgroundTokens(): Promise<void> {
        return this.queue.add(async () => {
            const backgroundTokens = await this.readBackgroundTokens()
            const fullTokens = await this.readFullTokens()

            if (backgroundTokens && fullTokens) {
                this.setFullTokens({ ...fullTokens, backgroundRefreshToken: backgroundTokens.refreshToken }, [await this.requireKey()])
                this.setBackgroundTokens(null)
                await this.flushItems()
            }
        })
    }

    flush(): Promise<void> {
        return this.queue.add(() => this.flushItems())
    }

    clear(): Promise<void> {
        return this.queue.add(async () => {
            this.clearCount += 1
            this.key = null
            this.fullTokens = null
            this.fullItem.setValue(null)
            this.backgroundItem.setValue(null)
            await Promise.all([
                this.fullItem.flush(),
                this.backgroundItem.flush(),
                this.keychain.remove("protectedKey"),
                this.keychain.remove("unprotectedKey")
            ])
        })
    }

    /** The full item is first: it can restore the background pair, and the reverse is impossible. */
    private async flushItems(): Promise<void> {
        await this.fullItem.flush()
        await this.backgroundItem.flush()
    }

    private setFullTokens(tokens: FullTokens, keys: string[]): void {
        this.fullTokens = tokens
        this.fullItem.setValue(encryptTokens(tokens, keys))
    }

    private setBackgroundTokens(tokens: StoredTokens | null): void {
        this.backgroundItem.setValue(tokens && JSON.stringify(storedTokensSchema.parse(tokens)))
    }

    private async readFullTokens(): Promise<FullTokens | null> {
        return (this.fullTokens ??= await this.readStoredFullTokens())
    }

    private async readStoredFullTokens(): Promise<FullTokens | null> {
        const key = await this.loadKey()
        const encryptedTokens = key && (await this.keychain.read("tokens"))

        return key && encryptedTokens ? decryptTokens(encryptedTokens, key) : null
    }

    private async readBackgroundTokens(): Promise<StoredTokens | null> {
        const json = await this.backgroundItem.readValue()

        return json === null ? null : parseJson(json, storedTokensSchema)
    }

    private async loadKey(): Promise<string | null> {
        const key = this.key ?? (await this.keychain.read("unprotectedKey"))

        // `loadProtectedKey` may have finished during the read.
        return (this.key ??= key)
    }

    private async requireKey(): Promise<string> {
        const key = await this.loadKey()

        if (key === null) {
            throw new Error("The token key is neither in memory nor in the unprotectedKey item")
        }

        return key
    }
}
