import { gcm } from "@noble/ciphers/aes.js"
import { bytesToHex, hexToBytes, managedNonce, randomBytes, utf8ToBytes } from "@noble/ciphers/utils.js"
import { tokensSchema } from "models/auth"
import { z } from "zod"

const KEY_BYTE_COUNT = 32
const CIPHERTEXT_SEPARATOR = ","

export const storedTokensSchema = tokensSchema.pick({ accessToken: true, refreshToken: true, expiresAt: true })
export type StoredTokens = z.infer<typeof storedTokensSchema>

/** `backgroundRefreshToken` is present from turning Background refresh off until the next refresh. */
const fullTokensSchema = storedTokensSchema.extend({ backgroundRefreshToken: z.string().optional() })
export type FullTokens = z.infer<typeof fullTokensSchema>

const createCipher = managedNonce(gcm)

export const generateKey = (): string => bytesToHex(randomBytes(KEY_BYTE_COUNT))

/** Each of `keys` decrypts the result on its own. */
export const encryptTokens = (tokens: FullTokens, keys: string[]): string => {
    const plaintext = utf8ToBytes(JSON.stringify(fullTokensSchema.parse(tokens)))

    return keys.map((key) => bytesToHex(createCipher(hexToBytes(key)).encrypt(plaintext))).join(CIPHERTEXT_SEPARATOR)
}

const decryptCiphertext = (ciphertext: string, key: string): FullTokens | null => {
    try {
        const bytes = createCipher(hexToBytes(key)).decrypt(hexToBytes(ciphertext))

        // Tokens are ASCII, and React Native provides no TextDecoder.
        return fullTokensSchema.parse(JSON.parse(String.fromCharCode(...bytes)))
    } catch {
        return null
    }
}

/** Returns `null` when `encryptedTokens` is damaged or belongs to other keys. */
export const decryptTokens = (encryptedTokens: string, key: string): FullTokens | null =>
    encryptedTokens
        .split(CIPHERTEXT_SEPARATOR)
        .map((ciphertext) => decryptCiphertext(ciphertext, key))
        .find((tokens) => tokens !== null) ?? null
