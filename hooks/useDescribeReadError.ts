import { useAccountStore, useStore } from "hooks/useStore"
import { ApiErrorCode } from "services/api/ApiError"
import { describeError } from "services/api/describeError"

/** Returns a function that describes a failed read. In an `observer`, the remaining time of a rate limit counts down. */
export const useDescribeReadError = (): ((code: ApiErrorCode) => string) => {
    const { clockStore } = useStore()
    const { apiSession } = useAccountStore()

    // `now` is the observable, but it can be a tick behind.
    return (code) => describeError(code, apiSession.rateLimit.endsAt - Math.max(clockStore.now, clockStore.getTime()))
}
