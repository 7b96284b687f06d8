import { ServerError } from "server/ServerError"
import { BackgroundTasks } from "server/sharedState/BackgroundTasks"

const OUTAGE_ERROR = new ServerError("serviceUnavailable", "Outage")

describe("BackgroundTasks", () => {
    it("repeats a write until it succeeds, also while closing", async () => {
        const tasks = new BackgroundTasks()
        const writeState = jest.fn().mockRejectedValueOnce(OUTAGE_ERROR).mockRejectedValueOnce(OUTAGE_ERROR).mockResolvedValue(undefined)

        await tasks.writeWithRetry(writeState)
        await tasks.close(Date.now() + 10_000)

        expect(writeState).toHaveBeenCalledTimes(3)
    })

    it("rejects with an error that is no outage", async () => {
        await expect(new BackgroundTasks().writeWithRetry(() => Promise.reject(new TypeError()))).rejects.toThrow(TypeError)
    })

    it("closes at the deadline although a task is pending", async () => {
        const tasks = new BackgroundTasks()

        tasks.trackTask(new Promise(() => undefined))

        await expect(tasks.close(Date.now() + 10)).resolves.toBeUndefined()
    })
})
