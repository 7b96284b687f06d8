export const NIGHT_SCHEDULE = { isOn: true, start: "23:30", stop: "06:15" }

export const WORKDAY_VALUES = { readyAt: "07:30", weekdays: [1, 2, 3, 4, 5], isRepeating: true, isOn: true }
export const WORKDAY_TIMER = { timerId: "workday", ...WORKDAY_VALUES }
export const SUNDAY_TIMER = { timerId: "sunday", readyAt: "00:00", weekdays: [7], isRepeating: false, isOn: false }

/** Returns the `params` that a phone at UTC+1 sends for a schedule or a timer. */
export const addUtcOffset = (values) => ({ ...values, utcOffsetMinutes: 60 })
