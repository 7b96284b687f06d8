import { EpochMs, MINUTE_MS } from "models/time"

const MINUTES_AFTER_LEAVING = [2, 5, 10]
const MINUTES_BEFORE_REMINDER = [10, 2]

export interface CarWakeUpSituation {
    /** Whether a charge and its completion time have been seen. */
    isChargeSeen: boolean
    reminderAt: EpochMs | null
    /** When the car will have been unlocked or open for long enough to alert. */
    alertDueAt: EpochMs | null
}

export interface WakeUpSituation {
    now: EpochMs
    /** When the owner last left the app or the car. */
    leftAt: EpochMs | null
    cars: CarWakeUpSituation[]
}

const listWakeUpTimes = ({ alertDueAt, isChargeSeen, reminderAt }: CarWakeUpSituation, leftAt: EpochMs | null): EpochMs[] => [
    ...(leftAt === null || isChargeSeen ? [] : MINUTES_AFTER_LEAVING.map((minutes) => leftAt + minutes * MINUTE_MS)),
    ...(reminderAt === null ? [] : MINUTES_BEFORE_REMINDER.map((minutes) => reminderAt - minutes * MINUTE_MS)),
    ...(alertDueAt === null ? [] : [alertDueAt])
]

/** Decides when to ask the system for the next background refresh. Returns `null` when its periodic ones are enough. */
export const planWakeUp = ({ cars, leftAt, now }: WakeUpSituation): EpochMs | null => {
    const futureTimes = cars.flatMap((car) => listWakeUpTimes(car, leftAt)).filter((time) => time > now)

    return futureTimes.length === 0 ? null : Math.min(...futureTimes)
}
