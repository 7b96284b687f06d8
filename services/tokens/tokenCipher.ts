import { gcm } from "@noble/ciphers/aes.js"
import { bytesToHex, hexToBytes, managedNonce, randomBytes, utf8ToBytes } from "@noble/ciphers/utils.js"
import { Tokens, tokensSchema } from "models/auth"

const KEY_BYTE_COUNT = 32

const createCipher = managedNonce(gcm)

export const generateKey = (): string => bytesToHex(randomBytes(KEY_BYTE_COUNT))

export const encryptTokens = (tokens: Tokens, key: string): string =>
    bytesToHex(createCipher(hexToBytes(key)).encrypt(utf8ToBytes(JSON.stringify(tokens))))

/** Returns `null` when `ciphertext` is damaged or belongs to another key. */
export const decryptTokens = (ciphertext: string, key: string): Tokens | null => {
    try {
        const bytes = createCipher(hexToBytes(key)).decrypt(hexToBytes(ciphertext))

        // Tokens are ASCII, and React Native provides no TextDecoder.
        return tokensSchema.parse(JSON.parse(String.fromCharCode(...bytes)))
    } catch {
        return null
    }
}
