import { advanceTime, createPhone, setForeground, startApp } from "__tests__/support/phone"

const US_UNITS = { distance: "mi", pressure: "psi", temperature: "fahrenheit", clock: "12h" }

test("the intro is unseen on a fresh install and stays seen after a restart", async () => {
    const phone = createPhone()
    const { settingsStore } = await startApp(phone)
    expect(settingsStore.introSeen).toBe(false)

    settingsStore.markIntroSeen()
    await advanceTime()

    expect((await startApp(phone)).settingsStore.introSeen).toBe(true)
})

test("each unit follows the region until the owner chooses it", async () => {
    const phone = createPhone()
    const { settingsStore } = await startApp(phone)
    settingsStore.setUnit("pressure", "kPa")

    await setForeground(phone, false)
    jest.spyOn(phone.region, "getDefaultUnits").mockReturnValue(US_UNITS)
    await setForeground(phone, true)

    expect(settingsStore.units).toEqual({ ...US_UNITS, pressure: "kPa" })
})

test("a setting that the stored record lacks gets its default, and the stored settings stay", async () => {
    const phone = createPhone()
    phone.storage.items.set("settings", JSON.stringify({ version: 1, data: { liveUpdates: true, chosenUnits: { distance: "mi" } } }))

    const { settingsStore } = await startApp(phone)

    expect(settingsStore).toMatchObject({ reminderOn: true, liveUpdates: true, chosenUnits: { distance: "mi" } })
})

test("an alert type that the stored record lacks is on, and the stored types stay", async () => {
    const phone = createPhone()
    phone.storage.items.set("settings", JSON.stringify({ version: 1, data: { isAlertOnByType: { unsecured: false } } }))

    const { settingsStore } = await startApp(phone)

    expect(settingsStore.isAlertOnByType).toMatchObject({ lowTyre: true, unsecured: false })
})
