import { describeOnPlatform } from "__tests__/support/device/platform"
import { Linking } from "react-native"
import { deviceMapsApp } from "services/map/deviceMapsApp"

const openDirections = async (destination = {}) => {
    await deviceMapsApp.openDirections({ lat: 51.5, lon: -0.12, name: "Castle Street", travelMode: "driving", ...destination })

    return Linking.openURL.mock.lastCall[0]
}

test("writes a longitude near 0 without an exponent", async () => {
    expect(await openDirections({ lon: 1e-7 })).toContain("51.500000,0.000000")
})

test("rejects when no maps app is installed", async () => {
    Linking.openURL.mockRejectedValueOnce(new Error("No Activity found"))

    await expect(openDirections()).rejects.toThrow("No Activity found")
})

describeOnPlatform("ios", () => {
    test.each([
        ["driving", "d"],
        ["walking", "w"]
    ])("opens %s directions in Apple Maps", async (travelMode, expectedFlag) => {
        expect(await openDirections({ travelMode })).toBe(`https://maps.apple.com/?daddr=51.500000,-0.120000&dirflg=${expectedFlag}`)
    })
})

describeOnPlatform("android", () => {
    test("opens a labelled geo URI", async () => {
        expect(await openDirections()).toBe("geo:0,0?q=51.500000,-0.120000(Castle%20Street)")
    })

    test("encodes URI delimiters in the name", async () => {
        expect(await openDirections({ name: "P&R (Süd) #2" })).toContain("(P%26R%20%28S%C3%BCd%29%20%232)")
    })
})
