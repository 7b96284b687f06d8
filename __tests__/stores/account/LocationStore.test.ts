import { advanceTime, startSignedIn } from "__tests__/support/phone"

test("a refresh does not ask for permission", async () => {
    const { phone, account } = await startSignedIn()

    await account.locationStore.refreshUserPosition()

    expect(phone.location.isGranted).toBe(false)
    expect(account.locationStore.userPosition).toBeNull()
})

test("the owner's position is neither sent nor stored", async () => {
    const { phone, api, account } = await startSignedIn()

    await account.locationStore.locateUser()
    await advanceTime()

    expect(account.locationStore.userPosition).toEqual(phone.location.position)
    expect(JSON.stringify([api.calls, ...phone.storage.items])).not.toContain(String(phone.location.position.lat))
})

test.each([
    ["a denied permission", { isGrantedOnRequest: false }],
    ["a failed request", { requestPermission: () => Promise.reject(new Error("No activity")) }]
])("%s resolves as not granted", async (_cause, locationChanges) => {
    const { phone, account } = await startSignedIn()
    Object.assign(phone.location, locationChanges)

    expect(await account.locationStore.locateUser()).toBe(false)
})

test("a missing fix is explained", async () => {
    const { phone, account } = await startSignedIn()
    jest.spyOn(phone.location, "getPosition").mockRejectedValue(new Error("Timeout"))

    await account.locationStore.locateUser()

    expect(phone.recorded.toasts).toMatchObject([{ title: "Your phone could not find its position." }])
})

test("a maps app that cannot be opened is reported", async () => {
    const { phone, account } = await startSignedIn()
    jest.spyOn(phone.mapsApp, "openDirections").mockRejectedValue(new Error("No handler"))

    await account.locationStore.openDirections({ lat: 51, lon: -2, name: "Harbour", travelMode: "driving" })

    expect(phone.recorded.toasts).toMatchObject([{ title: "No maps app could be opened." }])
})
