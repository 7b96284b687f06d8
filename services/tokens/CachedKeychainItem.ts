import { Keychain, KeychainItem } from "services/tokens/Keychain"

/** A keychain item with a copy in memory, which serves the process even while the keychain refuses to store it. Calls must not overlap. */
export class CachedKeychainItem {
    /** `undefined` until the first read or change; `null` for an absent item. */
    private value: string | null | undefined = undefined
    private isDirty = false

    constructor(
        private readonly keychain: Keychain,
        private readonly item: KeychainItem
    ) {}

    async readValue(): Promise<string | null> {
        if (this.value === undefined) {
            this.value = await this.keychain.read(this.item)
        }

        return this.value
    }

    /** Changes only the copy in memory. */
    setValue(value: string | null): void {
        this.value = value
        this.isDirty = true
    }

    /** Stores a changed value. After a rejection, the next call tries again. */
    async flush(): Promise<void> {
        if (this.isDirty) {
            await (this.value ? this.keychain.write(this.item, this.value) : this.keychain.remove(this.item))
            this.isDirty = false
        }
    }
}
