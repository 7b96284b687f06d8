import { createCommand, matchError, signIn, startSignedIn } from "__tests__/support/backend"
import { TEST_LOGINS, TEST_VINS } from "dev/testLogins"
import { randomUUID } from "node:crypto"
import { setTimeout as sleep } from "node:timers/promises"

const VIN = TEST_VINS.parked

describe("a result query with waitMs", () => {
    const queryResult = async (behavior, waitMs, type = "lock", params = undefined) => {
        const { owner, control } = await startSignedIn()
        const command = createCommand(type, params)

        control.setCommandBehavior({ delayMs: 150, ...behavior })
        await owner.sendCommand(VIN, command)

        return owner.callApi("GET", `/cars/${VIN}/commands/${command.id}?waitMs=${waitMs}`)
    }

    it("is answered with the success that follows it", async () => {
        expect((await queryResult({}, 10_000)).body.status).toBe("confirmed")
    })

    it("is answered with the refusal that follows it", async () => {
        expect((await queryResult({ statuses: ["accepted", "delivered", "carError"] }, 10_000)).body.status).toBe("failed")
    })

    it("is answered with the delivery of a setting", async () => {
        expect((await queryResult({}, 10_000, "setChargeLimit", { targetPct: 70 })).body).toMatchObject({ status: "sent", isDelivered: true })
    })

    it("is answered with the unfinished result when waitMs has elapsed", async () => {
        expect(await queryResult({ statuses: ["accepted"] }, 50)).toMatchObject({ status: 200, body: { status: "sent" } })
    })

    it.each(["10001", "-1", "soon"])("refuses waitMs=%s", async (waitMs) => {
        const { owner } = await startSignedIn()

        expect(await owner.callApi("GET", `/cars/${VIN}/commands/${randomUUID()}?waitMs=${waitMs}`)).toMatchObject(matchError(400, "invalidRequest"))
    })
})

describe("the maker calls before a command", () => {
    const startWithCarList = async (options) => {
        const backend = await startSignedIn(options)

        await backend.owner.getCars()
        backend.control.calls.length = 0

        return backend
    }

    it("are none when the account's car list is recent", async () => {
        const { owner, control } = await startWithCarList()

        await owner.sendCommand(VIN, createCommand("lock"))

        expect(control.calls.map(({ target }) => target)).toEqual(["command"])
    })

    it("read a car list that has expired", async () => {
        const { owner, control } = await startWithCarList({ timings: { carListLifetimeMs: 1 } })

        await sleep(10)
        await owner.sendCommand(VIN, createCommand("lock"))

        expect(control.calls.map(({ target }) => target)).toEqual(["cars", "command"])
    })

    it("do not use another account's car list", async () => {
        const { serverUrl, control } = await startWithCarList()
        const otherOwner = await signIn(serverUrl, TEST_LOGINS.noCars)

        expect(await otherOwner.sendCommand(VIN, createCommand("lock"))).toMatchObject(matchError(404, "carNotFound"))
        expect(control.countCalls("command")).toBe(0)
    })
})
