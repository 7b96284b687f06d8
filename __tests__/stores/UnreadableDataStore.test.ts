import { CHARGING } from "__tests__/support/carState"
import { createPhone, restartSignedIn, startApp, startHeadless, startSignedIn, syncReadings } from "__tests__/support/phone"
import { CAR_A } from "dev/fakes/cannedData"

describe.each([
    { title: "has an unknown version", text: '{"version":99,"data":{}}' },
    { title: "fails its schema", text: '{"version":1,"data":{"nickname":7,"activeSession":7}}' }
])("a car's record that $title", ({ text }) => {
    test.each(["preferences", "recentCharges"])("in %s is kept through later changes, with a notice", async (key) => {
        const { phone } = await startSignedIn()
        phone.storage.items.set(`accounts/account-1/cars/${CAR_A.vin}/${key}`, text)
        const app = await restartSignedIn(phone)

        app.car.profileStore.setNickname("Bear")
        await syncReadings(app, CHARGING)

        expect([...phone.storage.items.values()]).toContain(text)
        expect(app.root.unreadableDataStore.isNoticeVisible).toBe(true)
    })
})

test("the notice from a headless start is shown at the next launch", async () => {
    const { phone } = await startSignedIn()
    phone.storage.items.set("settings", "{")
    await startHeadless(phone).refreshInBackground()

    const { unreadableDataStore } = await startApp(phone)

    expect(unreadableDataStore.isNoticeVisible).toBe(true)
})

test("a dismissed notice does not return at the next launch", async () => {
    const phone = createPhone()
    phone.storage.items.set("settings", "{")
    const { unreadableDataStore } = await startApp(phone)

    await unreadableDataStore.dismissNotice()

    expect((await startApp(phone)).unreadableDataStore.isNoticeVisible).toBe(false)
})
