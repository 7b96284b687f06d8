import { launchSignedIn, openTab, pressButton } from "__tests__/support/renderApp"

test("check 11: Navigate on a charger's pin opens the maps app with that destination", async () => {
    const { phone } = await launchSignedIn()
    await openTab("Location")

    await pressButton("Pin: Harbour Car Park")
    await pressButton("Navigate")

    expect(phone.recorded.destinations).toEqual([{ name: "Harbour Car Park", lat: 51.4572, lon: -2.5879, travelMode: "driving" }])
})
