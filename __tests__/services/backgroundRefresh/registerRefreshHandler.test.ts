import { describeOnPlatform } from "__tests__/support/device/platform"
import { emitNativeEvent, platformBridge } from "__tests__/support/device/platformBridge"
import { AppRegistry } from "react-native"
import BackgroundFetch from "react-native-background-fetch"
import { registerRefreshHandler } from "services/backgroundRefresh/registerRefreshHandler"

jest.mock("react-native-background-fetch", () => ({ configure: jest.fn(async () => 2), registerHeadlessTask: jest.fn() }))
jest.mock("react-native-bootsplash", () => ({}))
jest.spyOn(AppRegistry, "registerHeadlessTask").mockReturnValue(undefined)

describe("a background launch", () => {
    beforeEach(() => {
        jest.clearAllMocks()
        platformBridge.isPhoneSceneForeground.mockReturnValue(false)
        registerRefreshHandler(jest.fn())
    })

    describeOnPlatform("ios", () => {
        test("configures the listener that receives the fetch event", () => {
            expect(BackgroundFetch.configure).toHaveBeenCalledTimes(1)
        })
    })

    describeOnPlatform("android", () => {
        test("registers the headless task", () => {
            expect(BackgroundFetch.registerHeadlessTask).toHaveBeenCalledTimes(1)
        })

        test("does not reconfigure the running job", () => {
            expect(BackgroundFetch.configure).not.toHaveBeenCalled()
        })

        test("configures the job on the first foreground only", () => {
            emitNativeEvent("phoneSceneActive")
            emitNativeEvent("phoneSceneBackground")
            emitNativeEvent("phoneSceneActive")

            expect(BackgroundFetch.configure).toHaveBeenCalledTimes(1)
        })
    })
})

describeOnPlatform("ios", () => {
    const leaveApp = () => {
        const refresh = jest.fn()

        jest.useFakeTimers()
        jest.clearAllMocks()
        registerRefreshHandler(refresh)
        emitNativeEvent("phoneSceneBackground")

        return refresh
    }

    test("leaving the app makes one more read, within the background time that it holds", () => {
        const refresh = leaveApp()

        jest.advanceTimersByTime(20_000)

        expect(platformBridge.extendBackgroundTime).toHaveBeenCalledTimes(1)
        expect(refresh).toHaveBeenCalledTimes(1)
    })

    test("returning to the app cancels that read", () => {
        const refresh = leaveApp()

        emitNativeEvent("phoneSceneActive")
        jest.advanceTimersByTime(20_000)

        expect(refresh).not.toHaveBeenCalled()
    })
})
