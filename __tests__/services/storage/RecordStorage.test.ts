import { FakeStorage } from "dev/fakes/FakeStorage"
import { RecordStorage } from "services/storage/RecordStorage"
import { defineRecord } from "services/storage/StoredRecord"
import { z } from "zod"

const COUNT_RECORD = defineRecord({ key: "count", kind: "ownerData", schema: z.number().default(0) })

const createRecords = () => {
    const storage = new FakeStorage()
    const controller = new AbortController()
    const onUnreadableData = jest.fn()
    const records = new RecordStorage({ storage, signal: controller.signal, onUnreadableData }).createScope("first/")

    return { storage, controller, onUnreadableData, records }
}

test("a record is stored under the prefix with its format version", async () => {
    const { storage, records } = createRecords()

    await records.write(COUNT_RECORD, 7)

    expect(Object.fromEntries(storage.items)).toEqual({ "first/count": '{"version":1,"data":7}' })
})

describe.each(["", "null", '{"version":1}', '{"version":1,"da', '{"version":1,"data":"seven"}', '{"version":2,"data":7}'])(
    "the unreadable text %j",
    (text) => {
        test("reads as the defaults", async () => {
            const { storage, records } = createRecords()
            storage.items.set("first/count", text)

            expect(await records.read(COUNT_RECORD)).toBe(0)
        })

        test("of owner data survives the next write", async () => {
            const { storage, records } = createRecords()
            storage.items.set("first/count", text)

            await records.read(COUNT_RECORD)
            await records.write(COUNT_RECORD, 8)

            expect([...storage.items.values()]).toContain(text)
        })
    }
)

test("unreadable owner data is reported once", async () => {
    const { storage, onUnreadableData, records } = createRecords()
    storage.items.set("first/count", "{")

    await records.read(COUNT_RECORD)
    await records.read(COUNT_RECORD)

    expect(onUnreadableData).toHaveBeenCalledTimes(1)
})

test("an unreadable cache entry is not reported", async () => {
    const { storage, onUnreadableData, records } = createRecords()
    storage.items.set("first/count", "{")

    await records.read({ ...COUNT_RECORD, kind: "cache" })

    expect(onUnreadableData).not.toHaveBeenCalled()
})

test("unreadable owner data that cannot be copied stays under its key, and the read rejects", async () => {
    const { storage, records } = createRecords()
    storage.items.set("first/count", "{")
    jest.spyOn(storage, "setItem").mockRejectedValue(new Error("Disk full"))

    await expect(records.read(COUNT_RECORD)).rejects.toThrow("Disk full")
    expect(storage.items.get("first/count")).toBe("{")
})

test("a removal waits for an earlier slow write", async () => {
    const { storage, records } = createRecords()
    jest.spyOn(storage, "setItem").mockImplementation(
        (key, text) => new Promise((resolve) => setTimeout(() => resolve(storage.items.set(key, text))))
    )

    await Promise.all([records.write(COUNT_RECORD, 7), records.remove(["count"])])

    expect(storage.items.size).toBe(0)
})

test("a failed write does not block the next one", async () => {
    const { storage, records } = createRecords()
    jest.spyOn(storage, "setItem").mockRejectedValueOnce(new Error("Disk full"))

    await expect(records.write(COUNT_RECORD, 7)).rejects.toThrow("Disk full")
    await records.write(COUNT_RECORD, 8)

    expect(await records.read(COUNT_RECORD)).toBe(8)
})

test("a write after the abort is ignored", async () => {
    const { storage, controller, records } = createRecords()

    controller.abort()
    await records.write(COUNT_RECORD, 7)

    expect(storage.items.size).toBe(0)
})

test("a removal after the abort is ignored", async () => {
    const { storage, controller, records } = createRecords()
    await records.write(COUNT_RECORD, 7)

    controller.abort()
    await records.remove(["count"])

    expect(storage.items.has("first/count")).toBe(true)
})
