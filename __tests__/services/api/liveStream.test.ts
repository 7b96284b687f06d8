import { createUpdate } from "__tests__/support/carState"
import { CAR_A } from "dev/fakes/cannedData"
import { createHttpApi } from "services/api/httpApi"

const openStream = () => {
    const socket = { send: jest.fn(), close: jest.fn() }
    const WebSocketClass = jest.fn(() => socket)
    const closeCodes = []
    const listener = { onState: jest.fn(), onCommandResult: jest.fn(), onClose: ({ code }) => closeCodes.push(code) }
    const controller = new AbortController()
    const opening = createHttpApi("https://ursa.test", WebSocketClass).openLiveStream("token-1", CAR_A.vin, listener, controller.signal)
    const receiveMessage = (message) => socket.onmessage?.({ data: JSON.stringify(message) })

    return { socket, WebSocketClass, listener, closeCodes, controller, opening, receiveMessage }
}

const openReadyStream = async () => {
    const stream = openStream()

    stream.socket.onopen()
    stream.receiveMessage({ type: "ready" })
    await stream.opening

    return stream
}

beforeEach(() => jest.useFakeTimers())

test("the token travels in the first message and not in the URL", async () => {
    const { socket, WebSocketClass } = await openReadyStream()

    expect(WebSocketClass).toHaveBeenCalledWith(`wss://ursa.test/cars/${CAR_A.vin}/live`)
    expect(socket.send).toHaveBeenNthCalledWith(1, '{"type":"auth","accessToken":"token-1"}')
})

test("a malformed message is skipped", async () => {
    const { listener, receiveMessage } = await openReadyStream()
    const state = createUpdate({ batteryPct: 65 })

    receiveMessage({ type: "state", state: { ...state, updatedAt: "yesterday" } })
    receiveMessage({ type: "state", state })

    expect(listener.onState).toHaveBeenCalledTimes(1)
    expect(listener.onState).toHaveBeenCalledWith(state)
})

test.each([
    [4401, "invalidToken"],
    [1006, "noConnection"]
])("close code %d before the ready message rejects with %s", async (closeCode, code) => {
    const { socket, opening, closeCodes } = openStream()

    socket.onclose({ code: closeCode })

    await expect(opening).rejects.toMatchObject({ code })
    expect(closeCodes).toEqual([])
})

test("a server that is not ready within 15 s times out", async () => {
    const { opening } = openStream()

    jest.advanceTimersByTime(15_000)

    await expect(opening).rejects.toMatchObject({ code: "timeout" })
})

test("an error that is followed by a close is reported once", async () => {
    const { socket, closeCodes } = await openReadyStream()

    socket.onerror()
    socket.onclose({ code: 1006 })

    expect(closeCodes).toEqual(["noConnection"])
})

test("a connection is dead only after two missed heartbeats", async () => {
    const { closeCodes, receiveMessage } = await openReadyStream()

    jest.advanceTimersByTime(30_000)
    receiveMessage({ type: "heartbeat" })
    jest.advanceTimersByTime(30_000)
    expect(closeCodes).toEqual([])

    jest.advanceTimersByTime(10_000)
    expect(closeCodes).toEqual(["timeout"])
})

test("an abort closes the socket", async () => {
    const { socket, controller } = await openReadyStream()

    controller.abort()

    expect(socket.close).toHaveBeenCalled()
})

test("the listener is not called after an abort", async () => {
    const { socket, listener, closeCodes, controller, receiveMessage } = await openReadyStream()

    controller.abort()
    receiveMessage({ type: "state", state: createUpdate({ batteryPct: 65 }) })
    socket.onclose({ code: 1000 })

    expect(listener.onState).not.toHaveBeenCalled()
    expect(closeCodes).toEqual([])
})

test("a socket that opens after an abort gets no token", async () => {
    const { socket, controller, opening } = openStream()

    controller.abort()
    socket.onopen()

    await expect(opening).rejects.toMatchObject({ code: "noConnection" })
    expect(socket.send).not.toHaveBeenCalled()
})
