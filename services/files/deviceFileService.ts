import { errorCodes, isErrorWithCode, keepLocalCopy, pick, saveDocuments } from "@react-native-documents/picker"
import ReactNativeBlobUtil from "react-native-blob-util"
import { FileService } from "services/files/FileService"
import { createErrorLogger } from "utils/logging"

const logError = createErrorLogger("deviceFileService")

const { fs } = ReactNativeBlobUtil

const FILE_SCHEME = "file://"

const getExportDirectory = (): string => `${fs.dirs.CacheDir}/export`

/** The pickers reject when the owner cancels. */
const ignoreCancellation = (error: unknown): null => {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
        return null
    }

    throw error
}

const removeTemporaryFiles = async (): Promise<void> => {
    if (await fs.exists(getExportDirectory())) {
        await fs.unlink(getExportDirectory())
    }
}

const saveFile: FileService["saveFile"] = async ({ name, mimeType, text }) => {
    // iOS suggests the source file's name, and Android `fileName`.
    const path = `${getExportDirectory()}/${name}`

    try {
        await fs.writeFile(path, text, "utf8")

        const options = { sourceUris: [FILE_SCHEME + encodeURI(path)], fileName: name, mimeType, copy: true }
        const results = await saveDocuments(options).catch(ignoreCancellation)

        if (results?.[0].error) {
            throw new Error(`saveDocuments failed for ${name}: ${results[0].error}`)
        }

        return results === null ? "cancelled" : "saved"
    } finally {
        await removeTemporaryFiles().catch(logError)
    }
}

const openFile: FileService["openFile"] = async (maxByteCount) => {
    // Android's providers report unreliable types, so the picker accepts every file.
    const results = await pick().catch(ignoreCancellation)

    if (results === null) {
        return { status: "cancelled" }
    }

    const [{ uri, size }] = results

    if (size !== null && size > maxByteCount) {
        return { status: "tooLarge" }
    }

    const [copy] = await keepLocalCopy({ files: [{ uri, fileName: "import" }], destination: "cachesDirectory" })

    if (copy.status === "error") {
        // Android refuses to copy an empty file.
        if (size === 0) {
            return { status: "opened", text: "" }
        }

        throw new Error(`keepLocalCopy failed: ${copy.copyError}`)
    }

    const path = decodeURIComponent(copy.localUri.slice(FILE_SCHEME.length))

    try {
        // A provider need not report `size`.
        if ((await fs.stat(path)).size > maxByteCount) {
            return { status: "tooLarge" }
        }

        // iOS resolves nothing for bytes that are not UTF-8.
        const text: unknown = await fs.readFile(path, "utf8")

        return typeof text === "string" ? { status: "opened", text } : { status: "notText" }
    } finally {
        // `keepLocalCopy` creates a directory for each call.
        await fs.unlink(path.slice(0, path.lastIndexOf("/"))).catch(logError)
    }
}

export const deviceFileService: FileService = { saveFile, openFile, removeTemporaryFiles }
