import { ServerError } from "server/ServerError"
import { ChainStore } from "server/session/ChainStore"
import { BackgroundTasks } from "server/sharedState/BackgroundTasks"
import { MemoryState } from "server/sharedState/MemoryState"

const FIRST_LINK = {
    accountId: "account",
    sessionId: "session",
    tokenId: "secret",
    generation: 1,
    minFullGeneration: 0,
    makerAccessToken: "access",
    makerRefreshToken: "refresh",
    expiresAt: 0,
    refreshedAt: 0
}

it("a retried write does not replace the link of a later refresh", async () => {
    const state = new MemoryState()
    const tasks = new BackgroundTasks()
    const chains = new ChainStore(state, tasks)

    // The lock is released, and only the reply is lost.
    jest.spyOn(state, "releaseKey").mockImplementationOnce(async (key) => {
        await state.deleteValue(key)
        throw new ServerError("serviceUnavailable", "Outage")
    })
    await chains.updateLink(FIRST_LINK, async () => FIRST_LINK)
    await chains.updateLink(FIRST_LINK, async () => ({ ...FIRST_LINK, generation: 2 }))
    await tasks.close(Date.now() + 10_000)

    expect(await chains.updateLink(FIRST_LINK, async (storedLink) => storedLink)).toMatchObject({ generation: 2 })
})
