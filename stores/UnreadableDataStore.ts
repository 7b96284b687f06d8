import { makeAutoObservable, runInAction } from "mobx"
import { RecordStorage } from "services/storage/RecordStorage"
import { defineRecord } from "services/storage/StoredRecord"
import { createErrorLogger } from "utils/logging"
import { z } from "zod"

const logError = createErrorLogger("UnreadableDataStore")

const NOTICE_RECORD = defineRecord({ key: "unreadableDataNotice", kind: "cache", schema: z.boolean().default(false) })

interface UnreadableDataStoreDependencies {
    recordStorage: RecordStorage
}

/** The notice that owner data was set aside. It is stored, because that can happen in a process without a screen. */
export class UnreadableDataStore {
    isNoticeVisible = NOTICE_RECORD.defaults

    constructor(private readonly dependencies: UnreadableDataStoreDependencies) {
        makeAutoObservable<this, "dependencies">(this, { dependencies: false })
    }

    async load(): Promise<void> {
        const wasNoticeVisible = await this.dependencies.recordStorage.read(NOTICE_RECORD)

        // Other records load at the same time, and one of them may have called `showNotice`.
        runInAction(() => (this.isNoticeVisible ||= wasNoticeVisible))
    }

    showNotice(): Promise<void> {
        return this.setNoticeVisible(true)
    }

    dismissNotice(): Promise<void> {
        return this.setNoticeVisible(false)
    }

    private setNoticeVisible(isVisible: boolean): Promise<void> {
        this.isNoticeVisible = isVisible

        return this.dependencies.recordStorage.write(NOTICE_RECORD, isVisible).catch(logError)
    }
}
