import { ChargeSession, chargeSessionSchema, getFirstSample } from "models/chargeSession"
import { RecordStorage } from "services/storage/RecordStorage"
import { defineRecord, StoredRecord } from "services/storage/StoredRecord"
import { z } from "zod"

export const MAX_SESSION_COUNT = 500
const PAGE_SIZE = 20
const FULL_PAGE_COUNT = MAX_SESSION_COUNT / PAGE_SIZE

const pageSchema = z.array(chargeSessionSchema).default([])

/** One car's finished charges, stored in pages so that adding one does not read or rewrite the rest. Calls must not overlap. */
export class ChargeArchive {
    private readonly keyPrefix: string

    constructor(
        private readonly storage: RecordStorage,
        vin: string
    ) {
        this.keyPrefix = `chargeHistory/${vin}/`
    }

    /** Returns the sessions, oldest first. */
    async readAll(): Promise<ChargeSession[]> {
        const pageIndexes = await this.listPageIndexes()
        const pages = await Promise.all(pageIndexes.map((pageIndex) => this.readPage(pageIndex)))

        return pages.flat().slice(-MAX_SESSION_COUNT)
    }

    /** Appending the latest session again has no effect, so an interrupted append can be repeated. */
    async append(session: ChargeSession): Promise<void> {
        const lastPageIndex = (await this.listPageIndexes()).at(-1) ?? 0
        const lastPage = await this.readPage(lastPageIndex)
        const earlierSessions = lastPage.filter((stored) => getFirstSample(stored).time !== getFirstSample(session).time)
        const isPageFull = earlierSessions.length === PAGE_SIZE
        const pageIndex = isPageFull ? lastPageIndex + 1 : lastPageIndex
        const page = isPageFull ? [session] : [...earlierSessions, session]

        await this.storage.write(this.getPageRecord(pageIndex), page)

        if (pageIndex >= FULL_PAGE_COUNT) {
            await this.trimPage(pageIndex - FULL_PAGE_COUNT, PAGE_SIZE - page.length)
        }
    }

    async clear(): Promise<void> {
        await this.storage.remove(await this.storage.listKeys(this.keyPrefix))
    }

    private async trimPage(pageIndex: number, keptSessionCount: number): Promise<void> {
        if (keptSessionCount === 0) {
            await this.storage.remove([this.keyPrefix + pageIndex])
        } else {
            await this.storage.write(this.getPageRecord(pageIndex), (await this.readPage(pageIndex)).slice(-keptSessionCount))
        }
    }

    private readPage(pageIndex: number): Promise<ChargeSession[]> {
        return this.storage.read(this.getPageRecord(pageIndex))
    }

    private getPageRecord(pageIndex: number): StoredRecord<ChargeSession[]> {
        return defineRecord({ key: this.keyPrefix + pageIndex, kind: "ownerData", schema: pageSchema })
    }

    private async listPageIndexes(): Promise<number[]> {
        const keys = await this.storage.listKeys(this.keyPrefix)

        return keys.map((key) => Number(key.slice(this.keyPrefix.length))).sort((first, second) => first - second)
    }
}
