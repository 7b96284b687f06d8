import { createCommand, matchError, requestSignIn, waitForAssertion, waitUntil } from "__tests__/support/backend"
import { startCluster, VIN } from "__tests__/support/cluster"

describe("refresh", () => {
    it("on two processes at once makes one maker call, whose tokens both return", async () => {
        const { control, first, second } = await startCluster()
        const [firstResponse, secondResponse] = await Promise.all([first.refreshTokens(), second.refreshTokens()])

        expect(secondResponse).toMatchObject({ status: 200, body: { expiresAt: firstResponse.body.expiresAt } })
        expect(control.countCalls("refresh")).toBe(1)
    })

    it("recovers a lost response after every process has restarted", async () => {
        const { first, second } = await startCluster()

        await first.refreshTokens()
        await Promise.all([first.restartServer(), second.restartServer()])

        expect((await second.refreshTokens()).status).toBe(200)
    })

    it("is completed by a stopping process whose client has disconnected", async () => {
        const { control, first, second } = await startCluster()
        const controller = new AbortController()

        control.addFault({ targets: ["refresh"], delayMs: 300, count: 1 })

        const response = fetch(`${first.serverUrl}/auth/refresh`, {
            method: "POST",
            headers: { "content-type": "application/json" },
            body: JSON.stringify({ refreshToken: first.tokens.refreshToken }),
            signal: controller.signal
        })

        await waitUntil(() => control.countCalls("refresh") === 1)
        controller.abort()
        await Promise.allSettled([response])
        await first.restartServer()

        expect((await second.refreshTokens()).status).toBe(200)
    })
})

describe("sign-out that the maker missed", () => {
    it("closes a live stream on another process", async () => {
        const { control, first, second } = await startCluster()
        const live = await second.openLiveStream(VIN)

        control.addFault({ targets: ["revoke"], response: "unavailable" })
        await first.signOut()

        expect((await live.closeEvent).code).toBe(4401)
    })

    it("holds in a process that started later", async () => {
        const { control, first, second } = await startCluster()

        control.addFault({ targets: ["revoke"], response: "unavailable" })
        await first.signOut()
        await Promise.all([first.restartServer(), second.restartServer()])

        expect(await second.getState(VIN)).toMatchObject(matchError(401, "invalidToken"))
    })
})

describe("limits", () => {
    it("count wrong passwords across processes", async () => {
        const { credentials, first, second } = await startCluster()
        const servers = [...Array(4).fill(first), ...Array(4).fill(second)]
        const responses = await Promise.all(servers.map(({ serverUrl }) => requestSignIn(serverUrl, { ...credentials, password: "wrong" })))

        expect(responses.filter(({ status }) => status === 401)).toHaveLength(5)
    })

    it("apply the maker's rate limit in every process", async () => {
        const { control, first, second } = await startCluster()

        control.addFault({ targets: ["odometer"], response: "rateLimit", count: 1 })
        await first.getState(VIN, "?groups=odometer")

        await waitForAssertion(async () => expect(await second.getCars()).toMatchObject(matchError(429, "makerRateLimited")))
    })
})

it("Redis receives no readable token, username, address, account id or VIN", async () => {
    const { control, redis, credentials, first } = await startCluster()
    const issueMakerToken = jest.spyOn(control.tokens, "issueToken")

    await requestSignIn(first.serverUrl, { ...credentials, password: "wrong" })
    await first.openLiveStream(VIN)
    await first.sendCommand(VIN, createCommand("unlock"))

    const { accountId, accessToken, refreshToken, background } = (await first.refreshTokens()).body
    const makerTokens = issueMakerToken.mock.results.map(({ value }) => value)

    await first.signOut()

    for (const secret of [
        ...makerTokens,
        accessToken,
        refreshToken,
        ...Object.values(background),
        ...Object.values(credentials),
        "127.0.0.1",
        accountId,
        VIN
    ]) {
        expect(redis.getSentText()).not.toContain(secret)
    }
})
