import { CarState, StateGroup } from "models/carState"
import { getOpenParts, getReportedAt, isStale } from "models/carStatus"
import { EpochMs, HOUR_MS, MINUTE_MS } from "models/time"
import { isTyreLow, Wheel, WHEELS } from "models/tyres"
import { z } from "zod"

const UNSECURED_DELAY_MS = 10 * MINUTE_MS
/** Long enough for a background refresh to fall inside it. */
const MAX_READING_AGE_MS = HOUR_MS

export const ALERT_TYPES = ["chargeFault", "unsecured", "lowTyre"] as const
export type AlertType = (typeof ALERT_TYPES)[number]

export type CarAlert = { type: "chargeFault" } | { type: "unsecured" } | { type: "lowTyre"; wheel: Wheel }

/** The events in progress for one car, so that each raises one alert. */
export const alertStatusSchema = z.object({
    isChargeFaultNotified: z.boolean(),
    /** `null` until the first tyre reading, in which a low tyre is not new. */
    knownLowWheels: z.array(z.enum(WHEELS)).nullable(),
    unsecured: z.object({ since: z.number(), lastReportedAt: z.number(), isNotified: z.boolean() }).nullable()
})
export type AlertStatus = z.infer<typeof alertStatusSchema>

export const INITIAL_ALERT_STATUS: AlertStatus = { isChargeFaultNotified: false, knownLowWheels: null, unsecured: null }

interface AlertEvaluation {
    status: AlertStatus
    alerts: CarAlert[]
}

export const isUnsecuredAlertDue = ({ unsecured }: Pick<AlertStatus, "unsecured">, now: EpochMs): boolean =>
    unsecured !== null && !unsecured.isNotified && now - unsecured.since >= UNSECURED_DELAY_MS

/** Tracks since when the car has been parked and unlocked or open. */
const trackUnsecured = (previous: AlertStatus["unsecured"], state: CarState): AlertStatus["unsecured"] => {
    const isUnsecured = state.locked === false || getOpenParts(state).length > 0

    if (state.isDriving || (state.locked && !isUnsecured)) {
        return null
    }

    // An unknown reading neither counts towards an alert nor ends an event that has raised one.
    if (!isUnsecured || state.isDriving === null) {
        return previous?.isNotified ? previous : null
    }

    const reportedAt = Math.max(getReportedAt(state, "exterior") ?? 0, getReportedAt(state, "availability") ?? 0)
    // The car may have been locked during a long gap between two readings.
    const isContinuous = previous !== null && !isStale(previous.lastReportedAt, reportedAt)

    return { since: isContinuous ? previous.since : reportedAt, lastReportedAt: reportedAt, isNotified: previous?.isNotified ?? false }
}

/** A wheel stays in the list while its warning is `unknown`, so a sensor that drops out does not repeat the alert. */
const trackLowWheels = (knownWheels: Wheel[] | null, { tyres }: CarState, isReadingFresh: boolean): Wheel[] | null => {
    if (tyres === null) {
        return knownWheels
    }

    return WHEELS.filter((wheel) =>
        knownWheels?.includes(wheel)
            ? isTyreLow(tyres[wheel]) || tyres[wheel].warning === "unknown"
            : isTyreLow(tyres[wheel]) && (isReadingFresh || knownWheels === null)
    )
}

/** An alert needs a fresh reading: one that has just been received (`receivedGroups`) and that the car reported within the last hour. */
export const evaluateAlerts = (previous: AlertStatus, state: CarState, receivedGroups: StateGroup[], now: EpochMs): AlertEvaluation => {
    const isFresh = (group: StateGroup): boolean => receivedGroups.includes(group) && now - (getReportedAt(state, group) ?? 0) <= MAX_READING_AGE_MS
    const alerts: CarAlert[] = []

    const hasChargeFault = state.chargeState === "fault"
    const isChargeFaultNotified = previous.isChargeFaultNotified ? hasChargeFault || state.chargeState === null : hasChargeFault && isFresh("battery")
    if (isChargeFaultNotified && !previous.isChargeFaultNotified) {
        alerts.push({ type: "chargeFault" })
    }

    const unsecured = trackUnsecured(previous.unsecured, state)
    if (unsecured && isUnsecuredAlertDue({ unsecured }, now) && isFresh("exterior") && receivedGroups.includes("availability")) {
        unsecured.isNotified = true
        alerts.push({ type: "unsecured" })
    }

    const knownLowWheels = trackLowWheels(previous.knownLowWheels, state, isFresh("health"))
    for (const wheel of knownLowWheels ?? []) {
        if (previous.knownLowWheels !== null && !previous.knownLowWheels.includes(wheel)) {
            alerts.push({ type: "lowTyre", wheel })
        }
    }

    return { status: { isChargeFaultNotified, knownLowWheels, unsecured }, alerts }
}
