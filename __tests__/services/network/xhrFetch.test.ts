import { DeviceEventEmitter, Networking } from "react-native"
import XMLHttpRequest from "react-native/Libraries/Network/XMLHttpRequest"
import { xhrFetch } from "services/network/xhrFetch"

const REQUEST_ID = 1
const REQUEST_URL = "https://ursa.test/cars"

globalThis.XMLHttpRequest = XMLHttpRequest
const sendNativeRequest = jest.spyOn(Networking, "sendRequest").mockImplementation((...parameters) => parameters.at(-2)(REQUEST_ID))

const sendRequest = (signal = new AbortController().signal) =>
    xhrFetch(REQUEST_URL, { method: "POST", headers: { Authorization: "Bearer token" }, body: "{}", signal })

const emitResponse = (status, headers, text) => {
    DeviceEventEmitter.emit("didReceiveNetworkResponse", [REQUEST_ID, status, headers, REQUEST_URL])
    DeviceEventEmitter.emit("didReceiveNetworkData", [REQUEST_ID, text])
    DeviceEventEmitter.emit("didCompleteNetworkResponse", [REQUEST_ID, null, false])
}

// No test advances the timers, so each one fails if the request depends on a timer.
jest.useFakeTimers({ doNotFake: ["nextTick", "queueMicrotask"] })

test("sends the method, URL, headers and body", () => {
    sendRequest()

    expect(sendNativeRequest.mock.lastCall).toEqual(expect.arrayContaining(["POST", REQUEST_URL, { authorization: "Bearer token" }, "{}"]))
})

test("resolves the response's status, headers and body", async () => {
    const request = sendRequest()
    emitResponse(429, { "Content-Type": "text/plain", "Retry-After": "120" }, "Too many requests")
    const response = await request

    expect(response.status).toBe(429)
    expect(response.headers.get("Retry-After")).toBe("120")
    expect(await response.text()).toBe("Too many requests")
})

test("resolves a response without a body", async () => {
    const request = sendRequest()
    emitResponse(204, {}, "")

    expect((await request).ok).toBe(true)
})

test.each([
    ["failed", false],
    ["timed out", true]
])("rejects when the connection has %s", async (expectedMessage, isTimeout) => {
    const request = sendRequest()
    DeviceEventEmitter.emit("didCompleteNetworkResponse", [REQUEST_ID, "Native error", isTimeout])

    await expect(request).rejects.toThrow(expectedMessage)
})

test("rejects when the signal aborts", async () => {
    const controller = new AbortController()
    const request = sendRequest(controller.signal)
    controller.abort()

    await expect(request).rejects.toThrow("aborted")
})
