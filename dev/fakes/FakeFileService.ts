import { FileService, OpenFileResult, TextFile } from "services/files/FileService"

export class FakeFileService implements FileService {
    /** Oldest first. `openFile` picks the last one. */
    readonly savedFiles: TextFile[] = []
    /** Stands for the owner's time in a picker. Resolves `false` to cancel. */
    showPicker = async (): Promise<boolean> => true

    async saveFile(file: TextFile): Promise<"saved" | "cancelled"> {
        if (!(await this.showPicker())) {
            return "cancelled"
        }

        this.savedFiles.push(file)

        return "saved"
    }

    async openFile(maxByteCount: number): Promise<OpenFileResult> {
        const file = this.savedFiles.at(-1)

        if (!(await this.showPicker()) || file === undefined) {
            return { status: "cancelled" }
        }

        return file.text.length > maxByteCount ? { status: "tooLarge" } : { status: "opened", text: file.text }
    }

    async removeTemporaryFiles(): Promise<void> {
        // The fake creates none.
    }
}
