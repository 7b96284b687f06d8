import { FakeStorage } from "dev/fakes/FakeStorage"
import { RecordStorage } from "services/storage/RecordStorage"
import { z } from "zod"

const createRecords = () => {
    const storage = new FakeStorage()
    const controller = new AbortController()

    return { storage, controller, records: new RecordStorage(storage, "first/", controller.signal) }
}

test("a record is stored under the prefix with its format version", async () => {
    const { storage, records } = createRecords()

    await records.write("count", 7)

    expect([...storage.items]).toEqual([["first/count", '{"version":1,"data":7}']])
})

test.each(["", "null", '{"version":1,"da', '{"version":1,"data":"seven"}', '{"version":2,"data":7}'])("the text %j reads as absent", async (text) => {
    const { storage, records } = createRecords()

    storage.items.set("first/count", text)

    expect(await records.read("count", z.number())).toBeNull()
})

test("a removal waits for an earlier slow write", async () => {
    const { storage, records } = createRecords()
    jest.spyOn(storage, "setItem").mockImplementation(
        (key, text) => new Promise((resolve) => setTimeout(() => resolve(storage.items.set(key, text))))
    )

    await Promise.all([records.write("count", 7), records.remove(["count"])])

    expect(storage.items.size).toBe(0)
})

test("a failed write does not block the next one", async () => {
    const { storage, records } = createRecords()
    jest.spyOn(storage, "setItem").mockRejectedValueOnce(new Error("Disk full"))

    const results = await Promise.allSettled([records.write("count", 7), records.write("count", 8)])

    expect(results.map(({ status }) => status)).toEqual(["rejected", "fulfilled"])
})

test("a write after the abort is ignored", async () => {
    const { storage, controller, records } = createRecords()

    controller.abort()
    await records.write("count", 7)

    expect(storage.items.size).toBe(0)
})
