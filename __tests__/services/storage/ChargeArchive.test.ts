import { createSession } from "__tests__/support/carState"
import { CAR_A, CAR_B } from "dev/fakes/cannedData"
import { FakeStorage } from "dev/fakes/FakeStorage"
import { ChargeArchive } from "services/storage/ChargeArchive"
import { RecordStorage } from "services/storage/RecordStorage"

const createSessions = (sessionCount) => Array.from({ length: sessionCount }, (_value, index) => createSession(index))

const createArchive = async (sessionCount) => {
    const storage = new FakeStorage()
    const records = new RecordStorage({ storage, signal: new AbortController().signal, onUnreadableData: jest.fn() })
    const archive = new ChargeArchive(records, CAR_A.vin)

    for (const session of createSessions(sessionCount)) {
        await archive.append(session)
    }

    return { storage, records, archive }
}

test.each([21, 500, 501, 520, 545])("after %d sessions, only the latest 500 are stored and read", async (sessionCount) => {
    const { storage, archive } = await createArchive(sessionCount)
    const expectedSessions = createSessions(sessionCount).slice(-500)

    expect(await archive.readAll()).toEqual(expectedSessions)
    expect([...storage.items.values()].flatMap((text) => JSON.parse(text).data)).toEqual(expectedSessions)
})

test("an append to a full archive reads and writes two pages", async () => {
    const { storage, archive } = await createArchive(505)
    const getItem = jest.spyOn(storage, "getItem")
    const setItem = jest.spyOn(storage, "setItem")

    await archive.append(createSession(505))

    expect(getItem).toHaveBeenCalledTimes(2)
    expect(setItem).toHaveBeenCalledTimes(2)
})

test.each([1, 20, 21, 501])("repeating append number %d changes nothing", async (sessionCount) => {
    const { archive } = await createArchive(sessionCount)

    await archive.append(createSession(sessionCount - 1))

    expect(await archive.readAll()).toEqual(createSessions(sessionCount).slice(-500))
})

test("a corrupt page loses only its own sessions", async () => {
    const { storage, archive } = await createArchive(25)

    storage.items.set(`chargeHistory/${CAR_A.vin}/0`, "{")

    expect(await archive.readAll()).toEqual(createSessions(25).slice(20))
})

test("clearing one car's archive keeps the other car's", async () => {
    const { records, archive } = await createArchive(25)
    const otherArchive = new ChargeArchive(records, CAR_B.vin)
    await otherArchive.append(createSession(1))

    await archive.clear()

    expect(await archive.readAll()).toEqual([])
    expect(await otherArchive.readAll()).toEqual([createSession(1)])
})

test("an append does not overwrite a last page of an unknown version", async () => {
    const { storage, archive } = await createArchive(0)
    const laterText = '{"version":2,"data":[]}'
    storage.items.set(`chargeHistory/${CAR_A.vin}/0`, laterText)

    await archive.append(createSession(1))

    expect([...storage.items.values()]).toContain(laterText)
})
