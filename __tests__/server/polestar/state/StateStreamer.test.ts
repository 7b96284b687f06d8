import { waitForAssertion } from "__tests__/support/backend"
import { STATE_GROUPS } from "models/carState"
import { once, setMaxListeners } from "node:events"
import { DEFAULT_TIMINGS } from "server/limits"
import { StateStreamer } from "server/polestar/state/StateStreamer"
import { ServerError } from "server/ServerError"

const TIMINGS = { ...DEFAULT_TIMINGS, makerCallTimeoutMs: 50, resubscribeDelayMs: 5 }
const GROUPS_WITHOUT_BATTERY = STATE_GROUPS.filter((group) => group !== "battery")

let controller

/** Streams from a maker that treats the battery's subscriptions as `batteryBehaviors` lists, repeating the last, and serves all other groups. */
const startStreaming = (batteryBehaviors) => {
    const announcements = []
    const batterySignals = []
    const grpc = {
        async *callMethod(method, _request, { signal }) {
            const isBattery = method.name === "GetBattery"
            const behavior = isBattery ? (batteryBehaviors[batterySignals.push(signal) - 1] ?? batteryBehaviors.at(-1)) : "stream"

            if (behavior === "rejectToken") {
                throw new ServerError("invalidToken", "The maker rejected the access token")
            }

            if (behavior !== "ignore") {
                yield {}
            }

            if (behavior !== "end") {
                await once(signal, "abort")
            }
        }
    }
    const listener = { onConnect: jest.fn(), onUpdate: jest.fn(), onStreamingGroups: (groups) => announcements.push(groups) }

    controller = new AbortController()
    setMaxListeners(0, controller.signal)
    const streaming = new StateStreamer(grpc, TIMINGS).streamState({}, "YSMTEST0000000001", listener, controller.signal)

    return { announcements, batterySignals, streaming }
}

afterEach(() => controller.abort())

it("cancels a resubscription that gets no first message", async () => {
    const { batterySignals } = startStreaming(["end", "ignore", "stream"])

    await waitForAssertion(() => expect(batterySignals[1]?.reason).toMatchObject({ code: "makerTimeout" }))
})

it("announces a group's interruption and its recovery", async () => {
    const { announcements } = startStreaming(["end", "ignore", "stream"])

    await waitForAssertion(() => expect(announcements).toEqual([GROUPS_WITHOUT_BATTERY, STATE_GROUPS]))
})

it("continues with the other groups while one keeps rejecting the token", async () => {
    const { announcements, batterySignals, streaming } = startStreaming(["rejectToken"])

    await waitForAssertion(() => expect(batterySignals.length).toBeGreaterThan(3))
    controller.abort()

    await expect(streaming).resolves.toBeUndefined()
    expect(announcements).toEqual([GROUPS_WITHOUT_BATTERY])
})
