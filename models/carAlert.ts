import { CAR_PROBLEMS, CarProblem, isProblemShown } from "models/carProblem"
import { CarState, StateGroup } from "models/carState"
import { getReportedAt, isPluggedIn, isStale } from "models/carStatus"
import { isRapidCharging } from "models/chargeTiming"
import { EpochMs, HOUR_MS, MINUTE_MS } from "models/time"
import { z } from "zod"

/** Ends a rapid charge whose unplugging and drive were both missed. */
const MAX_RAPID_CHARGE_MS = 2 * HOUR_MS

export const ALERT_TYPES = ["chargeStopped", "chargeFault", "scheduleTooShort", "unsecured", "lowTyre"] as const
export type AlertType = (typeof ALERT_TYPES)[number]

interface AlertRule {
    /** The group whose reading shows the problem. */
    group: StateGroup
    /** The groups that can rule the alert out, which are read before it is raised. The odometer shows a drive that Ursa missed. */
    contextGroups: StateGroup[]
    delayMs: number
    endsWithStay: boolean
}

export const ALERT_RULES: Record<AlertType, AlertRule> = {
    chargeStopped: { group: "battery", contextGroups: ["chargeLimit", "odometer"], delayMs: 0, endsWithStay: true },
    chargeFault: { group: "battery", contextGroups: ["odometer"], delayMs: 0, endsWithStay: true },
    scheduleTooShort: { group: "battery", contextGroups: ["odometer"], delayMs: 0, endsWithStay: true },
    unsecured: { group: "exterior", contextGroups: ["odometer", "availability"], delayMs: 10 * MINUTE_MS, endsWithStay: true },
    lowTyre: { group: "health", contextGroups: [], delayMs: 0, endsWithStay: false }
}

/** One occurrence of a problem. */
const eventSchema = z.object({ since: z.number(), alertedAt: z.number().nullable(), isDelayRestarted: z.boolean().optional() })
type ProblemEvent = z.infer<typeof eventSchema>

/** The events in progress for one car, so that each raises one alert. */
export const alertStatusSchema = z.object({
    eventByProblemId: z.record(z.string(), eventSchema.optional()).default({}),
    /** The time of the latest reading that showed the car to have moved. */
    stayStartedAt: z.number().default(0),
    /** When Ursa last saw a rapid charge on the present connection. */
    rapidChargeSeenAt: z.number().nullable().default(null)
})
export type AlertStatus = z.infer<typeof alertStatusSchema>

export const getReadingTime = (type: AlertType, state: CarState): EpochMs => getReportedAt(state, ALERT_RULES[type].group) ?? 0

/** A car also reports that it is in use while someone sits in it at a charger. */
const isOnDrive = (state: CarState): boolean => state.isDriving === true && !isPluggedIn(state)

const trackStayStart = (stayStartedAt: EpochMs, previousState: CarState, state: CarState): EpochMs => {
    const hasOdometerRisen = (state.odometerKm ?? 0) > (previousState.odometerKm ?? Infinity)
    const odometerTime = hasOdometerRisen ? getReportedAt(state, "odometer") : null
    const driveTime = isOnDrive(previousState) || isOnDrive(state) ? getReportedAt(state, "availability") : null

    return Math.max(stayStartedAt, odometerTime ?? 0, driveTime ?? 0)
}

const trackRapidCharge = (seenAt: EpochMs | null, state: CarState, now: EpochMs): EpochMs | null => {
    if (isRapidCharging(state) && !isStale(getReadingTime("chargeStopped", state), now)) {
        return now
    }

    // A fault has an alert of its own.
    return state.chargeState === "disconnected" || state.chargeState === "fault" || state.chargingType === "ac" ? null : seenAt
}

/** Starts and ends the events that `state` shows. */
export const trackEvents = (status: AlertStatus, previousState: CarState | undefined, state: CarState, now: EpochMs): AlertStatus => {
    const stayStartedAt = trackStayStart(status.stayStartedAt, previousState ?? state, state)
    const rapidChargeSeenAt = trackRapidCharge(status.rapidChargeSeenAt, state, now)
    const wasRapidCharging =
        rapidChargeSeenAt !== null && rapidChargeSeenAt >= Math.max(stayStartedAt, getReadingTime("chargeStopped", state) - MAX_RAPID_CHARGE_MS)

    const trackEvent = (problem: CarProblem): ProblemEvent | undefined => {
        const event = status.eventByProblemId[problem.id]
        const isShown = isProblemShown(problem, state, wasRapidCharging)
        const reportedAt = getReadingTime(problem.type, state)
        const previousReportedAt = previousState ? getReadingTime(problem.type, previousState) : 0

        // An unknown reading neither counts towards an alert nor ends an event that has raised one.
        if (!isShown) {
            return isShown === null && event?.alertedAt !== null ? event : undefined
        }

        if (event === undefined) {
            const isFirstTyreReading = problem.type === "lowTyre" && previousReportedAt === 0

            // A tyre that is low at sign-in is not new.
            return { since: reportedAt, alertedAt: isFirstTyreReading ? now : null }
        }

        const isOfEarlierStay = event.alertedAt !== null && event.alertedAt < Math.min(stayStartedAt, reportedAt)

        if (isOfEarlierStay && ALERT_RULES[problem.type].endsWithStay) {
            return { since: reportedAt, alertedAt: null }
        }

        // The car may have been locked during a long gap between two readings.
        return isStale(previousReportedAt, reportedAt) ? { ...event, since: reportedAt } : event
    }

    return {
        eventByProblemId: Object.fromEntries(CAR_PROBLEMS.map((problem) => [problem.id, trackEvent(problem)])),
        stayStartedAt,
        rapidChargeSeenAt
    }
}

/** Returns `Infinity` for a problem that has no event, or whose event has raised its alert. */
const getDueTime = ({ eventByProblemId, stayStartedAt }: AlertStatus, { id, type }: CarProblem): EpochMs => {
    const event = eventByProblemId[id]
    const { delayMs } = ALERT_RULES[type]

    if (event?.alertedAt !== null) {
        return Infinity
    }

    return delayMs === 0 ? 0 : Math.max(event.since, stayStartedAt) + delayMs
}

export const listProblems = (type: AlertType): CarProblem[] => CAR_PROBLEMS.filter((problem) => problem.type === type)

export const getNextDueTime = (status: AlertStatus, problems: CarProblem[]): EpochMs | null => {
    const dueAt = Math.min(...problems.map((problem) => getDueTime(status, problem)))

    return dueAt === Infinity ? null : dueAt
}

/** Returns those of `problems` that an alert would report now, however old their reading is. */
export const listDueProblems = (status: AlertStatus, problems: CarProblem[], now: EpochMs): CarProblem[] =>
    problems.filter((problem) => getDueTime(status, problem) <= now)

const replaceEvents = (status: AlertStatus, problems: CarProblem[], event: ProblemEvent): AlertStatus => ({
    ...status,
    eventByProblemId: { ...status.eventByProblemId, ...Object.fromEntries(problems.map(({ id }) => [id, event])) }
})

export const markAlerted = (status: AlertStatus, problems: CarProblem[], now: EpochMs): AlertStatus =>
    replaceEvents(status, problems, { since: now, alertedAt: now })

/**
 * An odometer report that is older than the exterior's cannot rule out that the car has just arrived, so the delay of `problems`
 * restarts at the exterior's report. It restarts once for each alert, so that an odometer that never reports suppresses none.
 */
export const restartUnconfirmedDelay = (status: AlertStatus, problems: CarProblem[], state: CarState): AlertStatus => {
    const reportedAt = getReadingTime("unsecured", state)
    const isStayConfirmed = (getReportedAt(state, "odometer") ?? 0) >= reportedAt
    const isRestarted = problems.some(({ id }) => status.eventByProblemId[id]?.isDelayRestarted)

    return isStayConfirmed || isRestarted ? status : replaceEvents(status, problems, { since: reportedAt, alertedAt: null, isDelayRestarted: true })
}

/** Whether a displayed alert of `type` still applies. That of a stopped charge outlasts its event, which `MAX_RAPID_CHARGE_MS` ends. */
export const isAlertValid = (type: AlertType, status: AlertStatus, state: CarState): boolean =>
    listProblems(type).some((problem) =>
        type === "chargeStopped" ? isProblemShown(problem, state, true) !== false : typeof status.eventByProblemId[problem.id]?.alertedAt === "number"
    )
