import { EventEmitter } from "node:events"
import { DEFAULT_TIMINGS } from "server/limits"
import { LiveConnection } from "server/routes/LiveConnection"

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

describe("LiveConnection", () => {
    it("sends a heartbeat per interval to a phone that answers each ping", () => {
        const sentMessages = []
        const socket = Object.assign(new EventEmitter(), {
            send: (text) => sentMessages.push(JSON.parse(text)),
            terminate: jest.fn(),
            ping: () => socket.emit("pong")
        })

        new LiveConnection(socket, DEFAULT_TIMINGS)
        jest.advanceTimersByTime(3 * DEFAULT_TIMINGS.heartbeatIntervalMs)

        expect(sentMessages).toEqual([{ type: "heartbeat" }, { type: "heartbeat" }, { type: "heartbeat" }])
    })
})
