import { keepLocalCopy, pick, saveDocuments } from "@react-native-documents/picker"
import ReactNativeBlobUtil from "react-native-blob-util"
import { deviceFileService } from "services/files/deviceFileService"

jest.mock("@react-native-documents/picker", () => ({
    errorCodes: { OPERATION_CANCELED: "OPERATION_CANCELED" },
    isErrorWithCode: (error) => "code" in error,
    keepLocalCopy: jest.fn(),
    pick: jest.fn(),
    saveDocuments: jest.fn()
}))
jest.mock("react-native-blob-util", () => ({
    fs: { dirs: { CacheDir: "/app cache" }, exists: async () => true, readFile: jest.fn(), stat: jest.fn(), unlink: jest.fn(), writeFile: jest.fn() }
}))

const { fs } = ReactNativeBlobUtil
const FILE = { name: "charges.csv", mimeType: "text/csv", text: "Start" }
const CANCELLATION = { code: "OPERATION_CANCELED" }
const MAX_BYTE_COUNT = 100

beforeEach(() => {
    jest.clearAllMocks()
    saveDocuments.mockResolvedValue([{ error: null }])
    pick.mockResolvedValue([{ uri: "content://downloads/1", size: null }])
    keepLocalCopy.mockResolvedValue([{ status: "success", localUri: "file:///app%20cache/unique/import" }])
    fs.stat.mockResolvedValue({ size: 2 })
    fs.readFile.mockResolvedValue("{}")
    fs.unlink.mockResolvedValue()
})

describe("saveFile", () => {
    test("passes the picker a percent-encoded URI", async () => {
        await deviceFileService.saveFile(FILE)

        expect(saveDocuments).toHaveBeenCalledWith(expect.objectContaining({ sourceUris: ["file:///app%20cache/export/charges.csv"] }))
    })

    test("removes the temporary file after a cancellation", async () => {
        saveDocuments.mockRejectedValue(CANCELLATION)

        expect(await deviceFileService.saveFile(FILE)).toBe("cancelled")
        expect(fs.unlink).toHaveBeenCalledWith("/app cache/export")
    })

    test("rejects when the result carries an error", async () => {
        saveDocuments.mockResolvedValue([{ error: "No output stream" }])

        await expect(deviceFileService.saveFile(FILE)).rejects.toThrow("No output stream")
    })
})

describe("openFile", () => {
    test("removes the directory of the local copy", async () => {
        await deviceFileService.openFile(MAX_BYTE_COUNT)

        expect(fs.unlink).toHaveBeenCalledWith("/app cache/unique")
    })

    test("does not copy a file whose reported size is too large", async () => {
        pick.mockResolvedValue([{ uri: "content://downloads/1", size: MAX_BYTE_COUNT + 1 }])

        expect(await deviceFileService.openFile(MAX_BYTE_COUNT)).toEqual({ status: "tooLarge" })
        expect(keepLocalCopy).not.toHaveBeenCalled()
    })

    test("does not read a copy that is too large", async () => {
        fs.stat.mockResolvedValue({ size: MAX_BYTE_COUNT + 1 })

        expect(await deviceFileService.openFile(MAX_BYTE_COUNT)).toEqual({ status: "tooLarge" })
        expect(fs.readFile).not.toHaveBeenCalled()
    })

    test("opens an empty file that Android refuses to copy", async () => {
        pick.mockResolvedValue([{ uri: "content://downloads/1", size: 0 }])
        keepLocalCopy.mockResolvedValue([{ status: "error", copyError: "No data was copied" }])

        expect(await deviceFileService.openFile(MAX_BYTE_COUNT)).toEqual({ status: "opened", text: "" })
    })

    test("reports a file that iOS cannot decode", async () => {
        fs.readFile.mockResolvedValue(undefined)

        expect(await deviceFileService.openFile(MAX_BYTE_COUNT)).toEqual({ status: "notText" })
    })

    test("resolves a cancellation", async () => {
        pick.mockRejectedValue(CANCELLATION)

        expect(await deviceFileService.openFile(MAX_BYTE_COUNT)).toEqual({ status: "cancelled" })
    })
})
