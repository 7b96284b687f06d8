import { NativeModules } from "react-native"
import Config from "react-native-config"
import { getBackendUrl } from "services/config/backendUrl"

jest.mock("react-native-config", () => ({}))

const setBundleUrl = (scriptURL) => jest.spyOn(NativeModules.SourceCode, "getConstants").mockReturnValue({ scriptURL })

afterEach(() => jest.restoreAllMocks())

describe("in a release build", () => {
    beforeEach(() => {
        jest.replaceProperty(globalThis, "__DEV__", false)
    })

    test.each([
        ["https://ursa.example.com", "https://ursa.example.com"],
        ["  https://ursa.example.com/ \r", "https://ursa.example.com"],
        ["HTTPS://Ursa.Example.com:8443/Api//", "https://ursa.example.com:8443/Api"]
    ])("normalizes %j to %s", (value, expectedUrl) => {
        Config.BACKEND_URL = value

        expect(getBackendUrl()).toBe(expectedUrl)
    })

    test("rejects HTTP", () => {
        Config.BACKEND_URL = "http://ursa.example.com"

        expect(getBackendUrl).toThrow("BACKEND_URL in .env must use HTTPS")
    })

    test.each([undefined, "", "ursa.example.com", "https://", "https://ursa example.com", "https://example.com?key=1", "https://user@example.com"])(
        "rejects %j and names the expected form",
        (value) => {
            Config.BACKEND_URL = value

            expect(getBackendUrl).toThrow("BACKEND_URL in .env must have the form")
        }
    )
})

describe("in a debug build", () => {
    test("accepts HTTP", () => {
        Config.BACKEND_URL = "http://localhost:5000"

        expect(getBackendUrl()).toBe("http://localhost:5000")
    })

    test.each(["localhost", "10.0.2.2", "[::1]"])("defaults to port 4000 on the bundle's host %s", (hostname) => {
        Config.BACKEND_URL = undefined
        setBundleUrl(`http://${hostname}:8081/index.bundle?platform=android`)

        expect(getBackendUrl()).toBe(`http://${hostname}:4000`)
    })

    test("names the cause when BACKEND_URL is blank and the bundle is a file", () => {
        Config.BACKEND_URL = " "
        setBundleUrl("file:///Ursa.app/main.jsbundle")

        expect(getBackendUrl).toThrow("not loaded from Metro")
    })
})
