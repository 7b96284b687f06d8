import { countMinutesBetween, DailyTime, dailyTimeSchema, utcOffsetMinutesSchema } from "models/dailyTime"
import { z } from "zod"

/** One daily window, which can cross midnight. A schedule that was never set is off, from "00:00" to "00:00". */
export const chargeScheduleSchema = z.object({ isOn: z.boolean(), start: dailyTimeSchema, stop: dailyTimeSchema })
export type ChargeSchedule = z.infer<typeof chargeScheduleSchema>

/** What a car does with a window of equal times is unknown. */
export const chargeScheduleParamsSchema = z
    .strictObject({ ...chargeScheduleSchema.shape, utcOffsetMinutes: utcOffsetMinutesSchema })
    .refine(({ isOn, start, stop }) => !isOn || start !== stop, { path: ["stop"], error: "Expected a time other than start while isOn is true" })

export const isSameSchedule = (left: ChargeSchedule, right: ChargeSchedule): boolean =>
    left.isOn === right.isOn && left.start === right.start && left.stop === right.stop

/** The window includes `start` and excludes `stop`. */
export const isWithinWindow = ({ start, stop }: ChargeSchedule, time: DailyTime): boolean =>
    countMinutesBetween(start, time) < countMinutesBetween(start, stop)
