import { defineRecord, parseRecord, serializeRecord } from "services/storage/StoredRecord"
import { z } from "zod"

const STEPS_RECORD = defineRecord({
    key: "steps",
    kind: "ownerData",
    schema: z.array(z.string()).default([]),
    migrations: [(steps) => [...steps, "1 to 2"], (steps) => [...steps, "2 to 3"]]
})

test.each([
    { version: 1, expectedSteps: ["1 to 2", "2 to 3"] },
    { version: 2, expectedSteps: ["2 to 3"] },
    { version: 3, expectedSteps: [] }
])("version $version runs the migrations $expectedSteps in order", ({ version, expectedSteps }) => {
    expect(parseRecord(STEPS_RECORD, JSON.stringify({ version, data: [] }))).toEqual(expectedSteps)
})

test("a record is written with the version that follows its last migration", () => {
    expect(serializeRecord(STEPS_RECORD, [])).toBe('{"version":3,"data":[]}')
})

test("a later version is rejected", () => {
    expect(() => parseRecord(STEPS_RECORD, '{"version":4,"data":[]}')).toThrow("version 4 is newer than the supported version 3")
})

test("migrated data is validated", () => {
    expect(() => parseRecord(STEPS_RECORD, '{"version":1,"data":[7]}')).toThrow(z.ZodError)
})
