import { nativeAndroidWidget } from "__tests__/support/device/nativeAndroidWidget"
import { nativeWatchConnectivity } from "__tests__/support/device/nativeWatchConnectivity"
import { describeOnPlatform } from "__tests__/support/device/platform"
import { emitNativeEvent, platformBridge } from "__tests__/support/device/platformBridge"
import notifee, { EventType } from "@notifee/react-native"
import { AppRegistry, DeviceEventEmitter } from "react-native"
import { TextWidget } from "react-native-android-widget"
import BackgroundFetch from "react-native-background-fetch"
import { registerBackgroundHandlers } from "services/registerBackgroundHandlers"
import { deviceWatchLink } from "services/watch/deviceWatchLink"

jest.mock("@notifee/react-native", () => ({
    EventType: { DISMISSED: 0, PRESS: 1, DELIVERED: 3 },
    getInitialNotification: jest.fn(async () => null),
    onBackgroundEvent: jest.fn(),
    onForegroundEvent: jest.fn()
}))
jest.mock("@react-native-async-storage/async-storage", () => ({ getItem: async () => null }))
jest.mock("react-native-background-fetch", () => ({ configure: jest.fn(async () => 2), finish: jest.fn(), registerHeadlessTask: jest.fn() }))
jest.mock("react-native-bootsplash", () => ({}))

const REQUEST_JSON = '{"type":"lock"}'
const REPLY = { requestId: "1", status: "sent", message: "Locking…" }

const registerHeadlessTask = jest.spyOn(AppRegistry, "registerHeadlessTask").mockReturnValue(undefined)
const handlers = {
    refresh: jest.fn(async () => undefined),
    handleCarLeft: jest.fn(async () => "Refreshed"),
    handleDismissal: jest.fn(async () => undefined),
    handleLink: jest.fn(),
    handleWatchRequest: jest.fn(async (_requestJson, sendReply) => sendReply(REPLY)),
    renderWidget: () => <TextWidget text="Widget" />
}

const runHeadlessTask = (taskName, taskData = {}) => {
    const [, getTask] = registerHeadlessTask.mock.calls.find(([registeredName]) => registeredName === taskName)

    return getTask()(taskData)
}

beforeEach(() => {
    jest.clearAllMocks()
    DeviceEventEmitter.removeAllListeners()
    platformBridge.isPhoneSceneForeground.mockReturnValue(true)
    registerBackgroundHandlers(handlers)
})

describe("a notification", () => {
    const detail = { notification: { data: { linkUrl: "ursa://charging?car=1" } } }

    const emitEvent = (type, methodName = "onBackgroundEvent") => notifee[methodName].mock.lastCall[0]({ type, detail })

    test.each(["onBackgroundEvent", "onForegroundEvent"])("opens its link on a tap through %s", async (methodName) => {
        await emitEvent(EventType.PRESS, methodName)

        expect(handlers.handleLink).toHaveBeenCalledWith("ursa://charging?car=1")
    })

    test("opens its link when the tap started the process", async () => {
        notifee.getInitialNotification.mockResolvedValueOnce(detail)

        registerBackgroundHandlers(handlers)
        await new Promise(setImmediate)

        expect(handlers.handleLink).toHaveBeenCalledWith("ursa://charging?car=1")
    })

    test("reports its dismissal", async () => {
        await emitEvent(EventType.DISMISSED)

        expect(handlers.handleDismissal).toHaveBeenCalledTimes(1)
    })

    test("does nothing on delivery", async () => {
        await emitEvent(EventType.DELIVERED)

        expect(handlers.handleDismissal).not.toHaveBeenCalled()
        expect(handlers.handleLink).not.toHaveBeenCalled()
    })
})

describe("periodic refresh", () => {
    const getFetchArguments = () => {
        const [config, onEvent, onTimeout] = BackgroundFetch.configure.mock.lastCall

        return { config, onEvent, onTimeout }
    }

    test("continues after the app is closed and after a reboot", () => {
        expect(getFetchArguments().config).toMatchObject({ enableHeadless: true, startOnBoot: true, stopOnTerminate: false })
    })

    test("finishes the task only after the refresh", async () => {
        const task = getFetchArguments().onEvent("task")

        expect(handlers.refresh).toHaveBeenCalledTimes(1)
        expect(BackgroundFetch.finish).not.toHaveBeenCalled()
        await task
        expect(BackgroundFetch.finish).toHaveBeenCalledWith("task")
    })

    test("extends the background time for the refresh", async () => {
        await getFetchArguments().onEvent("task")

        expect(platformBridge.extendBackgroundTime).toHaveBeenCalledTimes(1)
    })

    test("finishes the task on the system's timeout", () => {
        getFetchArguments().onTimeout("task")

        expect(BackgroundFetch.finish).toHaveBeenCalledWith("task")
    })
})

describeOnPlatform("android", () => {
    const runHeadlessFetch = (event) => BackgroundFetch.registerHeadlessTask.mock.lastCall[0](event)

    test("refreshes in the headless fetch task", async () => {
        await runHeadlessFetch({ taskId: "task", timeout: false })

        expect(handlers.refresh).toHaveBeenCalledTimes(1)
        expect(BackgroundFetch.finish).toHaveBeenCalledWith("task")
    })

    test("finishes a timed-out headless fetch task without a refresh", async () => {
        await runHeadlessFetch({ taskId: "task", timeout: true })

        expect(handlers.refresh).not.toHaveBeenCalled()
        expect(BackgroundFetch.finish).toHaveBeenCalledWith("task")
    })

    test("handles the car's Bluetooth disconnection", async () => {
        await runHeadlessTask("UrsaCarLeft")

        expect(handlers.handleCarLeft).toHaveBeenCalledTimes(1)
    })

    test("refreshes at Android Auto's request", async () => {
        await runHeadlessTask("UrsaRefresh")

        expect(handlers.refresh).toHaveBeenCalledTimes(1)
    })

    test("passes a watch's request to the handler", async () => {
        await runHeadlessTask("UrsaWatchRequest", { nodeId: "node", requestJson: REQUEST_JSON })

        expect(handlers.handleWatchRequest).toHaveBeenCalledWith(REQUEST_JSON, expect.any(Function))
    })

    test("replies to the watch that sent the request", async () => {
        await runHeadlessTask("UrsaWatchRequest", { nodeId: "node", requestJson: REQUEST_JSON })

        expect(platformBridge.sendWatchReply).toHaveBeenCalledTimes(1)
        expect(platformBridge.sendWatchReply).toHaveBeenCalledWith("node", JSON.stringify(REPLY))
    })

    test("leaves the keep-alive task pending", async () => {
        expect(await Promise.race([runHeadlessTask("UrsaKeepAlive"), Promise.resolve("pending")])).toBe("pending")
    })

    test("draws a widget at the system's request", async () => {
        await runHeadlessTask("RNWidgetBackgroundTask", { widgetAction: "WIDGET_ADDED", widgetName: "SmallWidget", widgetId: 7 })

        expect(nativeAndroidWidget.drawWidgetById).toHaveBeenCalledWith(expect.anything(), "SmallWidget", 7)
    })
})

describeOnPlatform("ios", () => {
    const emitWatchMessage = (payload) => DeviceEventEmitter.emit("WatchReceiveMessage", payload)

    test("refreshes at CarPlay's request", () => {
        emitNativeEvent("refreshRequested")

        expect(handlers.refresh).toHaveBeenCalledTimes(1)
    })

    test("does not refresh on a scene event", () => {
        emitNativeEvent("phoneSceneBackground")
        emitNativeEvent("phoneSceneActive")

        expect(handlers.refresh).not.toHaveBeenCalled()
    })

    test("passes a watch's request to the handler", () => {
        emitWatchMessage({ id: "message", request: REQUEST_JSON })

        expect(handlers.handleWatchRequest).toHaveBeenCalledWith(REQUEST_JSON, expect.any(Function))
    })

    test("replies to the watch's message", () => {
        emitWatchMessage({ id: "message", request: REQUEST_JSON })

        expect(nativeWatchConnectivity.replyToMessageWithId).toHaveBeenCalledTimes(1)
        expect(nativeWatchConnectivity.replyToMessageWithId).toHaveBeenCalledWith("message", { reply: JSON.stringify(REPLY) })
    })

    test("extends the background time for a watch's request", () => {
        emitWatchMessage({ id: "message", request: REQUEST_JSON })

        expect(platformBridge.extendBackgroundTime).toHaveBeenCalledTimes(1)
    })

    test("handles a request that has no reply handler", async () => {
        emitWatchMessage({ request: REQUEST_JSON })

        await expect(handlers.handleWatchRequest.mock.results[0].value).resolves.toBeUndefined()
    })

    test("ignores a message without a request", () => {
        emitWatchMessage({ id: "message" })

        expect(handlers.handleWatchRequest).not.toHaveBeenCalled()
    })

    test.each(["WatchInstallStatusChanged", "WatchReachabilityChanged"])("sends the latest snapshot again on %s", (eventName) => {
        deviceWatchLink.sendSnapshot("{}")

        DeviceEventEmitter.emit(eventName, {})

        expect(nativeWatchConnectivity.updateApplicationContext).toHaveBeenCalledTimes(2)
        expect(nativeWatchConnectivity.updateApplicationContext).toHaveBeenLastCalledWith({ snapshot: "{}" })
    })
})
