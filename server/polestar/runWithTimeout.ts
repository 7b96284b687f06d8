import { ServerError } from "server/ServerError"

export const createTimeoutError = (timeoutMs: number): ServerError =>
    new ServerError("makerTimeout", `The maker did not answer within ${timeoutMs} ms`)

/** Rejects with `makerTimeout` after `timeoutMs`, and aborts the signal that `runTask` receives. A task that ignores the signal continues. */
export const runWithTimeout = <Result>(timeoutMs: number, runTask: (signal: AbortSignal) => Promise<Result>): Promise<Result> =>
    new Promise((resolve, reject) => {
        const controller = new AbortController()
        const timer = setTimeout(() => {
            const error = createTimeoutError(timeoutMs)

            reject(error)
            controller.abort(error)
        }, timeoutMs)

        runTask(controller.signal)
            .then(resolve, reject)
            .finally(() => clearTimeout(timer))
    })
