import { CarState } from "models/carState"
import { getReportedAt } from "models/carStatus"
import { CarKnowledge, getActivity } from "models/freshness"
import { EpochMs, MINUTE_MS } from "models/time"
import { z } from "zod"

/** The phone can miss the end of a charge. A report this long after its completion time, or with a level this much lower, belongs to the next one. */
const MAX_OVERRUN_MS = 30 * MINUTE_MS
const MAX_LEVEL_DROP_PCT = 2

/** A countdown that was started, and the latest values of its charge. */
export const countdownStatusSchema = z.object({
    startedAt: z.number(),
    completeAt: z.number(),
    batteryPct: z.number().nullable(),
    isDismissed: z.boolean()
})
export type CountdownStatus = z.infer<typeof countdownStatusSchema>

export interface CountdownSituation {
    now: EpochMs
    knowledge: CarKnowledge
    isDisplayed: boolean
    /** Whether a read in flight may show that the car is where the reminder is silent. */
    isAwaitingPosition: boolean
    /** When the system ends the stored countdown. One that is missing before then was dismissed; one still displayed after it takes no updates. */
    expiresAt: EpochMs
}

export type CountdownPlan = { action: "start" | "update"; status: CountdownStatus } | { action: "end" | "none"; status: CountdownStatus | null }

const isSameCharge = ({ batteryPct, completeAt }: CountdownStatus, state: CarState): boolean =>
    state.chargeState !== "disconnected" &&
    (getReportedAt(state, "battery") ?? 0) <= completeAt + MAX_OVERRUN_MS &&
    (batteryPct === null || state.batteryPct === null || state.batteryPct >= batteryPct - MAX_LEVEL_DROP_PCT)

/** Decides what happens to one car's countdown, and the status to store afterwards. */
export const planCountdown = (
    stored: CountdownStatus | null,
    { expiresAt, isAwaitingPosition, isDisplayed, knowledge, now }: CountdownSituation
): CountdownPlan => {
    const { completeAt, state } = knowledge
    const { batteryPct } = state
    const { isCurrent, motion } = getActivity(knowledge, now)

    if (stored && !isDisplayed && (stored.isDismissed || now < expiresAt) && isSameCharge(stored, state)) {
        return { action: "none", status: { ...stored, completeAt: completeAt ?? stored.completeAt, batteryPct, isDismissed: true } }
    }

    if (motion === "charging" && completeAt !== null) {
        const status = { startedAt: now, completeAt, batteryPct, isDismissed: false }

        if (stored && isDisplayed && now < expiresAt) {
            return { action: "update", status: { ...status, startedAt: stored.startedAt } }
        }

        if (isCurrent && completeAt > now && !isAwaitingPosition) {
            return { action: "start", status }
        }
    }

    return { action: isDisplayed ? "end" : "none", status: null }
}
