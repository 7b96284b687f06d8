import { ApiError } from "services/api/ApiError"

/** Throws once `accountSignal` has aborted, so that a late response has no effect after sign-out. */
export const assertSessionActive = (accountSignal: AbortSignal): void => {
    if (accountSignal.aborted) {
        throw new ApiError("sessionEnded")
    }
}
