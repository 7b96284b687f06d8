import { getISODay } from "date-fns/getISODay"
import { CarReadings } from "models/carState"
import { ClimateTimer, ClimateTimerValues, hasSameTimerValues, includesTimerId, Weekday } from "models/climateTimer"
import { DailyTime } from "models/dailyTime"
import { getNextTimeOfDay } from "models/dailyWindow"
import { EpochMs } from "models/time"

export interface ClimateTimerEntry {
    /** The timer as it will be once the car has accepted `pendingChange`. */
    timer: ClimateTimer
    /** The timer as it is in the car now. */
    activeTimer: ClimateTimer | undefined
    pendingChange: "add" | "edit" | "delete" | null
}

/** Returns the active and the pending timers as one list, sorted by time of day. */
export const listTimerEntries = ({ climateTimers, pendingClimateTimers }: Partial<CarReadings>): ClimateTimerEntry[] => {
    const activeTimers = climateTimers ?? []
    const futureTimers = pendingClimateTimers ?? activeTimers
    const keptEntries = futureTimers.map((timer): ClimateTimerEntry => {
        const activeTimer = activeTimers.find(({ timerId }) => timerId === timer.timerId)

        if (activeTimer === undefined) {
            return { timer, activeTimer, pendingChange: "add" }
        }

        return { timer, activeTimer, pendingChange: hasSameTimerValues(timer, activeTimer) ? null : "edit" }
    })
    const deletedEntries = activeTimers
        .filter(({ timerId }) => !includesTimerId(futureTimers, timerId))
        .map((timer): ClimateTimerEntry => ({ timer, activeTimer: timer, pendingChange: "delete" }))

    return [...keptEntries, ...deletedEntries].sort((left, right) => left.timer.readyAt.localeCompare(right.timer.readyAt))
}

const getWeekday = (time: EpochMs): Weekday => getISODay(time) as Weekday

/** Returns the first `readyAt` after `now` on one of `weekdays`, or on any day if that list is empty. */
export const getNextOccurrence = ({ readyAt, weekdays }: Pick<ClimateTimerValues, "readyAt" | "weekdays">, now: EpochMs): EpochMs => {
    let time = getNextTimeOfDay(now, readyAt)

    while (weekdays.length > 0 && !weekdays.includes(getWeekday(time))) {
        time = getNextTimeOfDay(time, readyAt)
    }

    return time
}

/** Returns today's weekday if `readyAt` is still to come, and otherwise tomorrow's. */
export const getNextWeekday = (readyAt: DailyTime, now: EpochMs): Weekday => getWeekday(getNextTimeOfDay(now, readyAt))

/** The weekday of a one-off timer that is off may have passed, and one from another app may have none. */
export const getOneOffWeekday = ({ isOn, isRepeating, weekdays }: ClimateTimerValues): Weekday | undefined =>
    isOn && !isRepeating ? weekdays[0] : undefined
