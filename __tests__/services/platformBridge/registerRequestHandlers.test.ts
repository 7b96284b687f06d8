import { platformBridge, queueNativeRequest } from "__tests__/support/device/platformBridge"
import { registerRequestHandlers } from "services/platformBridge/registerRequestHandlers"

const registerHandlers = () => {
    const urls = []

    registerRequestHandlers({ handleLink: (url) => urls.push(url), handleCarLeft: async () => "Snow: 64%" })

    return urls
}

test("delivers the links from before and after the start, once each", () => {
    queueNativeRequest({ type: "link", url: "ursa://heat" })
    const urls = registerHandlers()

    queueNativeRequest({ type: "link", url: "ursa://lock" })

    expect(urls).toEqual(["ursa://heat", "ursa://lock"])
})

test("skips an unknown request", () => {
    queueNativeRequest({ type: "unlock" })
    queueNativeRequest({ type: "link", url: "ursa://lock" })

    expect(registerHandlers()).toEqual(["ursa://lock"])
})

test("answers the intent that started the process", async () => {
    queueNativeRequest({ type: "refreshCar", requestId: "request-1" })

    registerHandlers()
    await new Promise(setImmediate)

    expect(platformBridge.finishRequest).toHaveBeenCalledTimes(1)
    expect(platformBridge.finishRequest).toHaveBeenCalledWith("request-1", "Snow: 64%")
})
