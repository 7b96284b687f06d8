import { useSelectedCar, useStore } from "hooks/useStore"
import { ClimateTimerValues, Weekday, WEEKDAYS } from "models/climateTimer"
import { getNextWeekday, getOneOffWeekday } from "models/climateTimerList"
import { DailyTime } from "models/dailyTime"
import { useState } from "react"

const DEFAULT_READY_AT = "07:30"
const DEFAULT_WEEKDAYS: Weekday[] = [1, 2, 3, 4, 5]

interface TimerDraft {
    values: ClimateTimerValues
    setReadyAt: (readyAt: DailyTime) => void
    setIsRepeating: (isRepeating: boolean) => void
    pressWeekday: (weekday: Weekday) => void
}

/** The editor's unsaved timer, which is always on. Until a day is chosen, a one-off is due at the next occurrence of its time. */
export const useTimerDraft = (initialTimer: ClimateTimerValues | undefined): TimerDraft => {
    const { clockStore } = useStore()
    const { capabilities } = useSelectedCar().profile
    const [readyAt, setReadyAt] = useState(initialTimer?.readyAt ?? DEFAULT_READY_AT)
    const [isRepeating, setIsRepeating] = useState(initialTimer?.isRepeating ?? capabilities.canAddRepeatingTimer !== false)
    const [weeklyDays, setWeeklyDays] = useState(initialTimer?.isRepeating ? initialTimer.weekdays : DEFAULT_WEEKDAYS)
    const [oneOffDay, setOneOffDay] = useState(initialTimer && getOneOffWeekday(initialTimer))

    const toggleWeeklyDay = (weekday: Weekday): void =>
        setWeeklyDays((days) => WEEKDAYS.filter((day) => (day === weekday ? !days.includes(day) : days.includes(day))))

    return {
        values: { readyAt, isRepeating, isOn: true, weekdays: isRepeating ? weeklyDays : [oneOffDay ?? getNextWeekday(readyAt, clockStore.now)] },
        setReadyAt,
        setIsRepeating,
        pressWeekday: isRepeating ? toggleWeeklyDay : setOneOffDay
    }
}
