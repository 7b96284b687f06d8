import { MINUTE_MS } from "models/time"
import { ApiErrorCode } from "services/api/ApiError"
import { formatDuration } from "utils/formatTime"
import { translate } from "utils/i18n"

const RATE_LIMIT_CODES: ApiErrorCode[] = ["makerRateLimited", "tooManyCommands", "tooManyRequests", "tooManySignInAttempts"]

/** The text of a rate limit says how long it lasts, rounded up to minutes. */
export const describeError = (code: ApiErrorCode, retryAfterMs = 0): string => {
    const reason = translate(`Error_${code}`)

    if (!RATE_LIMIT_CODES.includes(code)) {
        return reason
    }

    const duration = formatDuration(Math.ceil(retryAfterMs / MINUTE_MS) * MINUTE_MS)

    return translate(retryAfterMs > 0 ? "RateLimit_RetryIn" : "RateLimit_RetryLater", { reason, duration })
}
