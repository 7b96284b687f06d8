import { CarReadings } from "models/carState"
import { calculateReminderTime, hasReachedLimit, isChargeIdle, isRapidCharging } from "models/chargeTiming"
import { EpochMs, MINUTE_MS } from "models/time"
import { z } from "zod"

const MIN_REMINDER_INTERVAL_MS = 15 * MINUTE_MS
/** A charging car reports about every 5 minutes, so its latest reading can still say "charging" this long after the estimated end. */
const MAX_OVERRUN_MS = 5 * MINUTE_MS
/** A reminder that the system still holds this long after its time has an inexact or dropped alarm. */
const MAX_DELIVERY_DELAY_MS = MINUTE_MS
/** A longer estimate at the limit suggests that the limit was raised since Ursa read it. */
const MAX_TOP_UP_MS = 30 * MINUTE_MS
const NIGHT_END_HOUR = 6

/** What the owner has been told about one car's charge. */
export const reminderStatusSchema = z.object({
    /** The time of the reminder that was handed to the system. */
    scheduledFor: z.number().nullable().default(null),
    remindedAt: z.number().nullable().default(null),
    /** Whether a reminder was set and has not been delivered. It outlasts a pause in the charge. */
    isUndelivered: z.boolean().default(false)
})
export type ReminderStatus = z.infer<typeof reminderStatusSchema>

const INITIAL_STATUS = reminderStatusSchema.parse({})

export interface ReminderSituation {
    now: EpochMs
    isEnabled: boolean
    readings: CarReadings | null
    completeAt: EpochMs | null
    /** Whether the system holds a reminder for the car that it has not shown. */
    isPending: boolean
}

export type ReminderNotification = { type: "nearlyCharged"; completeAt: EpochMs } | { type: "charged" }

export interface ReminderPlan {
    /** The system is to hold a reminder for `status.scheduledFor`, or none if that is `null`. */
    status: ReminderStatus
    /** To be shown at once. */
    notification?: ReminderNotification
}

/** Whether a notification at `time` is for an AC charge between midnight and 06:00, which is no reason to wake the owner. */
export const isNightReminder = ({ chargingType }: CarReadings, time: EpochMs): boolean =>
    chargingType === "ac" && new Date(time).getHours() < NIGHT_END_HOUR

const createDeliveredStatus = (remindedAt: EpochMs | null): ReminderStatus => ({ ...INITIAL_STATUS, remindedAt })

/** A full car draws power again to balance its cells or to heat, with an estimate that can keep moving. */
const isToppingUp = (readings: CarReadings, remainingMs: number): boolean =>
    hasReachedLimit(readings) && !isRapidCharging(readings) && remainingMs <= MAX_TOP_UP_MS

/** Decides how the owner is told, once, that a charge ends. */
export const planReminder = (previous: ReminderStatus, { completeAt, isEnabled, isPending, now, readings }: ReminderSituation): ReminderPlan => {
    const delayMs = now - (previous.scheduledFor ?? Infinity)
    const status = delayMs >= 0 && !isPending ? createDeliveredStatus(previous.scheduledFor) : { ...previous, scheduledFor: null }

    if (readings === null || readings.chargeState === "disconnected") {
        return { status: INITIAL_STATUS }
    }

    if (!isEnabled) {
        return { status: createDeliveredStatus(status.remindedAt) }
    }

    // The system is about to show it.
    if (isPending && delayMs >= 0 && delayMs < MAX_DELIVERY_DELAY_MS) {
        return { status: previous }
    }

    if (completeAt === null) {
        const hasEndedUnannounced = status.isUndelivered && isChargeIdle(readings) && hasReachedLimit(readings)

        return hasEndedUnannounced ? { status: createDeliveredStatus(now), notification: { type: "charged" } } : { status }
    }

    const fireAt = calculateReminderTime(completeAt)
    const isTopUp = !status.isUndelivered && isToppingUp(readings, completeAt - now)

    if (status.remindedAt !== null && (fireAt - status.remindedAt < MIN_REMINDER_INTERVAL_MS || isTopUp)) {
        return { status: createDeliveredStatus(status.remindedAt) }
    }

    if (fireAt > now) {
        return { status: { ...status, scheduledFor: fireAt, isUndelivered: true } }
    }

    return now - completeAt <= MAX_OVERRUN_MS
        ? { status: createDeliveredStatus(now), notification: { type: "nearlyCharged", completeAt } }
        : { status }
}
