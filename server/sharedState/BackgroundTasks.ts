import { EpochMs } from "models/time"
import { setTimeout as sleep } from "node:timers/promises"
import { ignoreOutage } from "server/sharedState/SharedState"

const WRITE_RETRY_DELAY_MS = 250

const attemptWrite = (writeState: () => Promise<void>): Promise<true | undefined> => writeState().then(() => true as const, ignoreOutage)

/** Work that can outlast its request, and whose result exists only in this process until the shared state has it. */
export class BackgroundTasks {
    private readonly pendingTasks = new Set<Promise<unknown>>()
    private isClosed = false

    /** Makes `close` wait for `task`. */
    trackTask<Result>(task: Promise<Result>): Promise<Result> {
        this.pendingTasks.add(task)

        return task.finally(() => this.pendingTasks.delete(task))
    }

    /** Resolves after the first attempt. During an outage, `writeState` is repeated until it succeeds, so it must be idempotent. */
    async writeWithRetry(writeState: () => Promise<void>): Promise<void> {
        const firstAttempt = attemptWrite(writeState)

        // The caller receives the first attempt's error, and nobody waits for a later one.
        this.trackTask(this.retryWrite(writeState, firstAttempt)).catch(() => undefined)
        await firstAttempt
    }

    /** Waits until `deadline` for the tasks, including those that they start, and then ends the retries. */
    async close(deadline: EpochMs): Promise<void> {
        while (this.pendingTasks.size > 0 && Date.now() < deadline) {
            await Promise.race([Promise.allSettled(this.pendingTasks), sleep(deadline - Date.now(), undefined, { ref: false })])
        }

        this.isClosed = true
    }

    private async retryWrite(writeState: () => Promise<void>, firstAttempt: Promise<true | undefined>): Promise<void> {
        let isWritten = await firstAttempt

        while (!isWritten && !this.isClosed) {
            await sleep(WRITE_RETRY_DELAY_MS)
            isWritten = await attemptWrite(writeState)
        }
    }
}
