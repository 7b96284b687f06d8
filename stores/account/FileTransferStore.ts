import { makeAutoObservable, when } from "mobx"
import { OpenFileResult, TextFile } from "services/files/FileService"
import { Services } from "services/Services"
import { ToastMessage } from "services/toast/Toaster"
import { VisibilityStore } from "stores/account/VisibilityStore"
import { DeviceStore } from "stores/DeviceStore"
import { translate } from "utils/i18n"
import { createErrorLogger } from "utils/logging"

const logError = createErrorLogger("FileTransferStore")

type ExportType = "backup" | "csv"
type TransferType = ExportType | "restore"

export type ExportStatus = "saved" | "cancelled" | "failed"

interface FileTransferStoreDependencies extends Pick<Services, "files" | "toaster"> {
    deviceStore: DeviceStore
    signal: AbortSignal
    visibilityStore: VisibilityStore
}

/**
 * Moves one file at a time in or out of the app, and starts no transfer behind the lock.
 * Android's picker is another activity, under which the app can lock.
 */
export class FileTransferStore {
    activeTransfer: TransferType | null = null

    constructor(private readonly dependencies: FileTransferStoreDependencies) {
        makeAutoObservable<this, "dependencies">(this, { dependencies: false })
    }

    start(): void {
        this.dependencies.files.removeTemporaryFiles().catch(logError)
    }

    /** A toast reports the outcome once the owner can see it. */
    async exportFile(type: ExportType, createFile: () => Promise<TextFile>): Promise<ExportStatus> {
        const { files } = this.dependencies

        const status = await this.runTransfer(type, async () => {
            const file = await createFile()

            return this.isOwnerPresent() ? this.runPicker(() => files.saveFile(file)) : "cancelled"
        })

        if (status === "saved") {
            this.showWhenVisible({ type: "success", title: translate(`File_Saved_${type}`) })
        } else if (status === "failed") {
            this.showWhenVisible({ type: "error", title: translate("File_SaveFailed"), detail: translate("File_SaveFailedHint") })
        }

        return status
    }

    /** Calls `applyFile` once the app is unlocked again. */
    importFile<Result>(maxByteCount: number, applyFile: (file: OpenFileResult) => Promise<Result>): Promise<Result | "cancelled" | "failed"> {
        const { files, signal, visibilityStore } = this.dependencies

        return this.runTransfer("restore", async () => {
            const file = await this.runPicker(() => files.openFile(maxByteCount))

            await when(() => visibilityStore.isVisible, { signal })

            return applyFile(file)
        })
    }

    private async runTransfer<Result>(type: TransferType, transfer: () => Promise<Result>): Promise<Result | "cancelled" | "failed"> {
        if (this.activeTransfer !== null || !this.isOwnerPresent()) {
            return "cancelled"
        }

        this.setActiveTransfer(type)

        try {
            return await transfer()
        } catch (error) {
            logError(error)

            return "failed"
        } finally {
            this.setActiveTransfer(null)
        }
    }

    /** Android delivers a picker's result before the app returns to the foreground, which is when the lock decides whether to close. */
    private runPicker<Result>(showPicker: () => Promise<Result>): Promise<Result> {
        const { deviceStore, signal } = this.dependencies

        return deviceStore.runSystemPrompt(showPicker).finally(() => when(() => deviceStore.isForeground, { signal }))
    }

    private isOwnerPresent(): boolean {
        return this.dependencies.visibilityStore.isVisible && !this.dependencies.signal.aborted
    }

    private showWhenVisible(message: ToastMessage): void {
        const { signal, toaster, visibilityStore } = this.dependencies

        when(
            () => visibilityStore.isVisible,
            () => toaster.show(message),
            { signal }
        )
    }

    private setActiveTransfer(type: TransferType | null): void {
        this.activeTransfer = type
    }
}
