import { KeyValueStorage } from "services/storage/KeyValueStorage"

export class FakeStorage implements KeyValueStorage {
    readonly items = new Map<string, string>()

    async getItem(key: string): Promise<string | null> {
        return this.items.get(key) ?? null
    }

    async setItem(key: string, value: string): Promise<void> {
        this.items.set(key, value)
    }

    async removeMany(keys: string[]): Promise<void> {
        keys.forEach((key) => this.items.delete(key))
    }

    async getAllKeys(): Promise<string[]> {
        return [...this.items.keys()]
    }
}
