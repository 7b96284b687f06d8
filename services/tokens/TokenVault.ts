import { Tokens } from "models/auth"
import PQueue from "p-queue"
import { Keychain, KeychainItem } from "services/tokens/Keychain"
import { decryptTokens, encryptTokens, generateKey } from "services/tokens/tokenCipher"

type KeyItem = Extract<KeychainItem, "protectedKey" | "unprotectedKey">

/** `keyMissing`: the keystore deletes the protected key when the passcode is removed. */
type PromptOutcome = "passed" | "failed" | "keyMissing"

/**
 * Keeps the token pair encrypted in the keychain. Only its key is behind the biometric prompt, so a token rotation never prompts.
 * Once read, the key stays in memory until the process ends or the vault is cleared.
 */
export class TokenVault {
    private key: string | null = null
    private tokens: Tokens | null = null
    /** Identifies the current sign-in, which can end while a prompt is open. */
    private clearCount = 0
    /** Orders access to the keychain, so that no write completes after `clear`. */
    private readonly queue = new PQueue({ concurrency: 1 })

    constructor(private readonly keychain: Keychain) {}

    get isKeyLoaded(): boolean {
        return this.key !== null
    }

    /** Stores `tokens` under a new key, which the caller must then save with `saveKey`. */
    async create(tokens: Tokens): Promise<void> {
        await this.clear()
        this.key = generateKey()
        await this.saveTokens(tokens)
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
        return this.keychain.remove(item)
    }

    /** Never prompts. Resolves `null` when the tokens or their key are not available. */
    loadTokens(): Promise<Tokens | null> {
        return this.queue.add(async () => {
            if (this.tokens === null) {
                const [key, ciphertext] = await Promise.all([this.loadKey(), this.keychain.read("tokens")])

                this.tokens = key && ciphertext ? decryptTokens(ciphertext, key) : null
            }

            return this.tokens
        })
    }

    /** If the write fails, the tokens still serve this process: the previous refresh token is already spent. */
    saveTokens(tokens: Tokens): Promise<void> {
        return this.queue.add(async () => {
            this.tokens = tokens
            await this.keychain.write("tokens", encryptTokens(tokens, await this.requireKey()))
        })
    }

    clear(): Promise<void> {
        return this.queue.add(async () => {
            this.clearCount += 1
            this.key = null
            this.tokens = null
            await Promise.all([this.keychain.remove("tokens"), this.keychain.remove("protectedKey"), this.keychain.remove("unprotectedKey")])
        })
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
