export interface TextFile {
    name: string
    mimeType: string
    text: string
}

export type OpenFileResult = { status: "opened"; text: string } | { status: "cancelled" | "tooLarge" | "notText" }

/** UTF-8 files outside the app, through the system's pickers. A failed read or write rejects. Calls must not overlap. */
export interface FileService {
    saveFile(file: TextFile): Promise<"saved" | "cancelled">
    /** A file of more than `maxByteCount` is not read. */
    openFile(maxByteCount: number): Promise<OpenFileResult>
    /** Removes what `saveFile` left behind when the process ended under its picker. */
    removeTemporaryFiles(): Promise<void>
}
