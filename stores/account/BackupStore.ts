import { makeAutoObservable, observableRef } from "mobx"
import { OpenFileResult } from "services/files/FileService"
import { BackupFileError, MAX_BACKUP_MEGABYTES, parseBackup, serializeBackup } from "stores/account/backup/backupFile"
import { createBackup } from "stores/account/backup/createBackup"
import { restoreBackup, RestoreSummary } from "stores/account/backup/restoreBackup"
import { OwnerDataDependencies } from "stores/account/backup/storedCars"
import { ExportStatus, FileTransferStore } from "stores/account/FileTransferStore"
import { i18n } from "utils/i18n"
import { createErrorLogger } from "utils/logging"

const logError = createErrorLogger("BackupStore")

const BYTES_PER_MEGABYTE = 1_000_000

/** Only `interrupted`, a failure of the phone's storage, can have changed anything. */
type RestoreError = BackupFileError | "tooLarge" | "notText" | "unreadable" | "interrupted"

export type RestoreResult = { summary: RestoreSummary } | { error: RestoreError }

interface BackupStoreDependencies extends OwnerDataDependencies {
    fileTransferStore: FileTransferStore
}

/** Saves the owner's data to a file, and merges such a file back. */
export class BackupStore {
    restoreResult: RestoreResult | null = null

    constructor(private readonly dependencies: BackupStoreDependencies) {
        makeAutoObservable<this, "dependencies">(this, { dependencies: false, restoreResult: observableRef })
    }

    saveBackup(): Promise<ExportStatus> {
        return this.dependencies.fileTransferStore.exportFile("backup", async () => {
            const backup = await createBackup(this.dependencies)
            const name = `ursa-backup-${i18n.strftime(new Date(backup.createdAt), "%Y-%m-%d")}.json`

            return { name, mimeType: "application/json", text: serializeBackup(backup) }
        })
    }

    async restoreFromFile(): Promise<void> {
        this.clearRestoreResult()

        const result = await this.dependencies.fileTransferStore.importFile(MAX_BACKUP_MEGABYTES * BYTES_PER_MEGABYTE, (file) => this.applyFile(file))

        if (result !== "cancelled") {
            this.setRestoreResult(result === "failed" ? { error: "unreadable" } : result)
        }
    }

    clearRestoreResult(): void {
        this.restoreResult = null
    }

    private async applyFile(file: OpenFileResult): Promise<RestoreResult | "cancelled"> {
        if (file.status !== "opened") {
            return file.status === "cancelled" ? "cancelled" : { error: file.status }
        }

        const parsed = parseBackup(file.text)

        if ("error" in parsed) {
            return parsed
        }

        try {
            return { summary: await this.dependencies.carListStore.runWithFixedList(() => restoreBackup(parsed.backup, this.dependencies)) }
        } catch (error) {
            logError(error)

            return { error: "interrupted" }
        }
    }

    private setRestoreResult(result: RestoreResult): void {
        this.restoreResult = result
    }
}
