import { SignInLimiter } from "server/rateLimits/SignInLimiter"
import { ServerError } from "server/ServerError"
import { MemoryState } from "server/sharedState/MemoryState"

test.each([
    [100, "one account from many addresses", (index) => ({ username: "owner@example.com", address: `address${index}` })],
    [200, "many accounts from one address", (index) => ({ username: `owner${index}@example.com`, address: "address" })]
])("the maker receives at most %i wrong passwords for %s", async (expectedCount, _description, getAttempt) => {
    const limiter = new SignInLimiter(new MemoryState(), Buffer.alloc(32))
    const signIn = jest.fn().mockRejectedValue(new ServerError("invalidCredentials", "Rejected"))

    for (let index = 0; index < 250; index++) {
        const { username, address } = getAttempt(index)

        await expect(limiter.runAttempt(username, address, Infinity, signIn)).rejects.toThrow()
    }

    expect(signIn).toHaveBeenCalledTimes(expectedCount)
})
