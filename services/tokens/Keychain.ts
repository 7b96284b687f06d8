/**
 * - `tokens`: the encrypted full tokens.
 * - `protectedKey`: their key. Reading it shows the system's biometric or passcode prompt; on Android, so does writing it.
 * - `unprotectedKey`: a copy of the key that needs no prompt.
 * - `backgroundTokens`: the read-only tokens, which need no prompt.
 * - `pendingWipe`: present from the start of a sign-out until its wipe has finished. It is here because the record storage may be what fails.
 */
export type KeychainItem = "tokens" | "protectedKey" | "unprotectedKey" | "backgroundTokens" | "pendingWipe"

/** Reading or writing `protectedKey` rejects while the app is in the background. */
export interface Keychain {
    /** Resolves `null` only when the item is absent. Rejects when the prompt is cancelled or the keystore fails. */
    read(item: KeychainItem): Promise<string | null>
    write(item: KeychainItem, value: string): Promise<void>
    remove(item: KeychainItem): Promise<void>
    isPasscodeSet(): Promise<boolean>
}
