import { ServerError } from "server/ServerError"

/** Rejects with `makerTimeout` after `timeoutMs`, and aborts the signal that `task` receives. A task that ignores the signal continues. */
export const withTimeout = <Result>(timeoutMs: number, task: (signal: AbortSignal) => Promise<Result>): Promise<Result> =>
    new Promise((resolve, reject) => {
        const controller = new AbortController()
        const timer = setTimeout(() => {
            reject(new ServerError("makerTimeout", `The maker did not answer within ${timeoutMs} ms`))
            controller.abort()
        }, timeoutMs)

        task(controller.signal)
            .then(resolve, reject)
            .finally(() => clearTimeout(timer))
    })
