import { addDays } from "date-fns/addDays"
import { DailyTime } from "models/dailyTime"
import { getNextTimeOfDay, setTimeOfDay } from "models/dailyWindow"
import { EpochMs, HOUR_MS, MINUTE_MS } from "models/time"
import { z } from "zod"

/** A car that is first seen this soon after the chosen time still gets that evening's reminder. */
const LATE_WINDOW_MS = 2 * HOUR_MS
/** Leaves time to plug in, and for a refresh to see the cable. */
const LATE_DELAY_MS = 20 * MINUTE_MS
/** A reminder this recent counts as the same evening's. */
const SAME_EVENING_MS = 12 * HOUR_MS

/** Both times are on the phone's clock, like the chosen time of day. */
export const plugInStatusSchema = z.object({
    scheduledFor: z.number().nullable().default(null),
    remindedAt: z.number().nullable().default(null)
})
export type PlugInStatus = z.infer<typeof plugInStatusSchema>

const calculateFireTime = ({ remindedAt, scheduledFor }: PlugInStatus, time: DailyTime, now: EpochMs): EpochMs => {
    const lastDay = setTimeOfDay(now, time) <= now ? now : addDays(now, -1)
    const lateWindowEnd = setTimeOfDay(lastDay, time) + LATE_WINDOW_MS
    const lateFireTime = Math.min(now + LATE_DELAY_MS, scheduledFor ?? Infinity)
    const isReminded = remindedAt !== null && now - remindedAt < SAME_EVENING_MS

    return !isReminded && lateFireTime - LATE_DELAY_MS < lateWindowEnd ? lateFireTime : getNextTimeOfDay(now, time)
}

/** Returns the status with the next reminder for `time`, or without a reminder if `time` is `null`. */
export const planPlugInReminder = (previous: PlugInStatus, time: DailyTime | null, now: EpochMs): PlugInStatus => {
    const hasFired = previous.scheduledFor !== null && previous.scheduledFor <= now
    const status = hasFired ? { scheduledFor: null, remindedAt: previous.scheduledFor } : previous

    return { ...status, scheduledFor: time === null ? null : calculateFireTime(status, time, now) }
}
