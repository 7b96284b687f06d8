import { dailyTimeSchema, utcOffsetMinutesSchema } from "models/dailyTime"
import { z } from "zod"

/** Monday is 1. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7] as const
export type Weekday = (typeof WEEKDAYS)[number]

const MAX_TIMER_ID_LENGTH = 100

export const timerIdSchema = z.string().min(1).max(MAX_TIMER_ID_LENGTH)

/** `readyAt` is the departure time, not the start of the run. A one-off timer that another app created can have no weekday. */
export const climateTimerSchema = z.object({
    timerId: z.string(),
    readyAt: dailyTimeSchema,
    weekdays: z.array(z.literal(WEEKDAYS)).max(WEEKDAYS.length),
    isRepeating: z.boolean(),
    isOn: z.boolean()
})
export type ClimateTimer = z.infer<typeof climateTimerSchema>
export type ClimateTimerValues = Omit<ClimateTimer, "timerId">

/** Returns the valid weekdays of `days`, sorted and without repeats. */
export const normalizeWeekdays = (days: readonly number[]): Weekday[] => WEEKDAYS.filter((weekday) => days.includes(weekday))

/** Without a `timerId`, the timer is added. */
export const climateTimerParamsSchema = z
    .strictObject({
        ...climateTimerSchema.shape,
        timerId: timerIdSchema.optional(),
        weekdays: climateTimerSchema.shape.weekdays.min(1),
        utcOffsetMinutes: utcOffsetMinutesSchema
    })
    .refine(({ isRepeating, weekdays }) => isRepeating || normalizeWeekdays(weekdays).length <= 1, {
        path: ["weekdays"],
        error: "Expected exactly one weekday while isRepeating is false"
    })
export type ClimateTimerParams = z.infer<typeof climateTimerParamsSchema>

export const hasSameTimerValues = (left: ClimateTimerValues, right: ClimateTimerValues): boolean =>
    left.readyAt === right.readyAt &&
    left.isRepeating === right.isRepeating &&
    left.isOn === right.isOn &&
    WEEKDAYS.every((weekday) => left.weekdays.includes(weekday) === right.weekdays.includes(weekday))

/** Whether `timers` holds a timer with the id and the values of `expected`. */
export const includesTimer = (timers: ClimateTimer[], expected: ClimateTimer): boolean =>
    timers.some((timer) => timer.timerId === expected.timerId && hasSameTimerValues(timer, expected))

export const includesTimerId = (timers: ClimateTimer[], timerId: string): boolean => timers.some((timer) => timer.timerId === timerId)

export const isSameTimerList = (left: ClimateTimer[], right: ClimateTimer[]): boolean =>
    left.length === right.length && left.every((timer) => includesTimer(right, timer))
