import { waitForAssertion } from "__tests__/support/backend"
import { MINUTE_MS } from "models/time"
import { randomUUID } from "node:crypto"
import { createKey } from "server/sharedState/SharedState"

/** `connect` returns `{state, otherState}`: two processes' views of one shared state. */
export const testSharedStateContract = (connect) => {
    let state, otherState, key

    beforeEach(async () => {
        const views = await connect()

        state = views.state
        otherState = views.otherState
        key = createKey("test", randomUUID())
    })

    afterEach(() => Promise.all([state.close(), otherState.close()]))

    describe("value", () => {
        it("is read by another process", async () => {
            await state.setValue(key, "é🔑", MINUTE_MS)

            expect(await otherState.getValue(key)).toBe("é🔑")
        })

        it("is deleted by another process", async () => {
            await state.setValue(key, "value", MINUTE_MS)
            await otherState.deleteValue(key)

            expect(await state.getValue(key)).toBeUndefined()
        })

        it("expires", async () => {
            await state.setValue(key, "value", 10)

            await waitForAssertion(async () => expect(await state.getValue(key)).toBeUndefined())
        })
    })

    describe("claim", () => {
        it("succeeds for one of several concurrent callers", async () => {
            const results = await Promise.all([state, otherState, state, otherState].map((view) => view.claimKey(key, "value", MINUTE_MS)))

            expect(results.filter(Boolean)).toHaveLength(1)
        })

        it("leaves the value unchanged when it fails", async () => {
            await state.claimKey(key, "first", MINUTE_MS)
            await otherState.claimKey(key, "second", MINUTE_MS)

            expect(await state.getValue(key)).toBe("first")
        })

        it("expires", async () => {
            await state.claimKey(key, "first", 10)

            await waitForAssertion(async () => expect(await otherState.claimKey(key, "second", MINUTE_MS)).toBe(true))
        })

        it("is released with its own value", async () => {
            await state.claimKey(key, "first", MINUTE_MS)
            await state.releaseKey(key, "first")

            expect(await otherState.claimKey(key, "second", MINUTE_MS)).toBe(true)
        })

        it("reports whether a release freed it", async () => {
            await state.claimKey(key, "first", MINUTE_MS)

            expect(await state.releaseKey(key, "second")).toBe(false)
            expect(await state.releaseKey(key, "first")).toBe(true)
        })

        it("is not released with another value", async () => {
            await state.claimKey(key, "first", MINUTE_MS)
            await otherState.releaseKey(key, "second")

            expect(await state.getValue(key)).toBe("first")
        })
    })

    describe("counter", () => {
        it("gives each concurrent caller a count of its own", async () => {
            const counters = await Promise.all([state, otherState, state].map((view) => view.addToCounter(key, 1, MINUTE_MS)))

            expect(counters.map(({ count }) => count).sort()).toEqual([1, 2, 3])
        })

        it("keeps the window of its first increment", async () => {
            await state.addToCounter(key, 1, MINUTE_MS)

            const { remainingMs } = await state.addToCounter(key, 1, 10 * MINUTE_MS)

            expect(Math.round(remainingMs / MINUTE_MS)).toBe(1)
        })

        it("restarts when its window ends", async () => {
            await state.addToCounter(key, 5, 10)

            await waitForAssertion(async () => expect((await state.addToCounter(key, 1, MINUTE_MS)).count).toBe(1))
        })

        it("does not fall below 0", async () => {
            await state.addToCounter(key, -1, MINUTE_MS)

            expect((await state.addToCounter(key, 1, MINUTE_MS)).count).toBe(1)
        })
    })

    describe("event", () => {
        const recordMessages = (view) => {
            const messages = []

            return { messages, unsubscribe: view.subscribe(key, (message) => messages.push(message)) }
        }

        it("reaches another process in order", async () => {
            const { messages } = recordMessages(otherState)

            state.publishEvent(key, "first")
            state.publishEvent("otherTopic", "unrelated")
            state.publishEvent(key, "second")

            await waitForAssertion(() => expect(messages).toEqual(["first", "second"]))
        })

        it("reaches its own process once", async () => {
            const { messages } = recordMessages(state)

            state.publishEvent(key, "message")
            await state.getValue(key)

            expect(messages).toEqual(["message"])
        })

        it("does not reach an ended subscription", () => {
            const { messages, unsubscribe } = recordMessages(state)

            unsubscribe()
            state.publishEvent(key, "message")

            expect(messages).toEqual([])
        })
    })

    it("has a start time that is not in the future", async () => {
        expect(await state.getStartTime()).toBeLessThanOrEqual(Date.now())
    })
}
