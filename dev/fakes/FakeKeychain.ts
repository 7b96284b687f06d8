import { AppLifecycle } from "services/lifecycle/AppLifecycle"
import { KeyValueStorage } from "services/storage/KeyValueStorage"
import { Keychain, KeychainItem } from "services/tokens/Keychain"

export class FakeKeychain implements Keychain {
    hasPasscode = false
    isPromptAccepted = true
    promptCount = 0

    constructor(
        readonly storage: KeyValueStorage,
        private readonly lifecycle: Pick<AppLifecycle, "isForeground"> = { isForeground: () => true }
    ) {}

    async read(item: KeychainItem): Promise<string | null> {
        this.assertAccessible(item)
        const value = await this.storage.getItem(item)

        if (item === "protectedKey" && value !== null) {
            this.promptCount += 1

            if (!this.isPromptAccepted) {
                throw new Error("The prompt was cancelled")
            }
        }

        return value
    }

    async write(item: KeychainItem, value: string): Promise<void> {
        this.assertAccessible(item)

        if (item === "protectedKey" && !this.hasPasscode) {
            throw new Error("protectedKey needs a device passcode")
        }

        await this.storage.setItem(item, value)
    }

    remove(item: KeychainItem): Promise<void> {
        return this.storage.removeMany([item])
    }

    async isPasscodeSet(): Promise<boolean> {
        return this.hasPasscode
    }

    private assertAccessible(item: KeychainItem): void {
        if (item === "protectedKey" && !this.lifecycle.isForeground()) {
            throw new Error("protectedKey is not accessible in the background")
        }
    }
}
