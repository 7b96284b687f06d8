import { testSharedStateContract } from "__tests__/support/sharedStateContract"
import { MINUTE_MS } from "models/time"
import { MAX_NAMESPACE_SIZE, MemoryState } from "server/sharedState/MemoryState"

testSharedStateContract(() => {
    const state = new MemoryState()

    return { state, otherState: state }
})

describe("a full namespace", () => {
    const fillNamespace = async (state) => {
        for (const key of ["flood:1", "flood:2", "flood:3"]) {
            await state.setValue(key, "x".repeat(MAX_NAMESPACE_SIZE / 3), MINUTE_MS)
        }
    }

    it("evicts its oldest value", async () => {
        const state = new MemoryState()

        await fillNamespace(state)

        expect(await state.claimKey("flood:1", "value", MINUTE_MS)).toBe(true)
    })

    it("evicts nothing from another namespace", async () => {
        const state = new MemoryState()

        await state.setValue("endedSession:1", "ended", MINUTE_MS)
        await fillNamespace(state)

        expect(await state.getValue("endedSession:1")).toBe("ended")
    })
})
