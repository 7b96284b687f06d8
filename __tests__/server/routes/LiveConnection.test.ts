import { EventEmitter } from "node:events"
import { DEFAULT_TIMINGS } from "server/limits"
import { LiveConnection } from "server/routes/LiveConnection"

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

describe("LiveConnection", () => {
    it("sends a heartbeat per interval to a phone that answers each ping", () => {
        const socket = Object.assign(new EventEmitter(), { send: jest.fn(), terminate: jest.fn(), ping: () => socket.emit("pong") })

        new LiveConnection(socket, DEFAULT_TIMINGS)
        jest.advanceTimersByTime(3 * DEFAULT_TIMINGS.heartbeatIntervalMs)

        expect(socket.send.mock.calls).toEqual(Array(3).fill(['{"type":"heartbeat"}']))
    })
})
