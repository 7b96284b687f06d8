import Config from "react-native-config"
import { createNativeViews } from "services/createNativeViews"

// Empty, so that any call to Mapbox before the first render fails the test.
jest.mock("@rnmapbox/maps", () => ({}))
jest.mock("react-native-config", () => ({}))
jest.mock("react-native-video", () => "Video")

test.each([undefined, "", "  "])("has no map when MAPBOX_ACCESS_TOKEN is %j", (accessToken) => {
    Config.MAPBOX_ACCESS_TOKEN = accessToken

    expect(createNativeViews().MapView).toBeNull()
})

test("has a map when MAPBOX_ACCESS_TOKEN is set", () => {
    Config.MAPBOX_ACCESS_TOKEN = "pk.test"

    expect(createNativeViews().MapView).not.toBeNull()
})
