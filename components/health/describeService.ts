import { CarState } from "models/carState"
import { getReportedAt } from "models/carStatus"
import { DAY_MS, EpochMs } from "models/time"
import { Units } from "models/units"
import { Figure, getDistanceFigure, joinFigure } from "utils/formatMeasurement"
import { translate } from "utils/i18n"

interface ServiceDescription {
    label: string
    figure: Figure
    /** The distance, when `figure` is the days. */
    detail: string | null
    /** The short form: "service in 41 days". */
    summary: string
}

interface Countdown {
    /** Negative when the service is overdue. */
    remaining: number
    figure: Figure
}

/** The days run on while a parked car is silent, and the distance does not. */
const listCountdowns = (state: CarState, now: EpochMs, units: Units): Countdown[] => {
    const { daysToService, kmToService } = state
    const countdowns: Countdown[] = []

    if (daysToService !== null) {
        const remaining = daysToService - Math.trunc((now - (getReportedAt(state, "health") ?? now)) / DAY_MS)
        const dayCount = Math.abs(remaining)

        countdowns.push({ remaining, figure: { value: String(dayCount), unit: translate(dayCount === 1 ? "Service_Day" : "Service_Days") } })
    }

    if (kmToService !== null) {
        countdowns.push({ remaining: kmToService, figure: getDistanceFigure(Math.abs(kmToService), units) })
    }

    return countdowns
}

/** The service is due when either countdown ends. Returns `null` if the car reports neither. */
export const describeService = (state: CarState, now: EpochMs, units: Units): ServiceDescription | null => {
    const countdowns = listCountdowns(state, now, units)
    const [first, second] = countdowns
    const overdue = countdowns.find(({ remaining }) => remaining < 0)

    if (!first) {
        return null
    }

    if (overdue) {
        return { label: translate("Service_OverdueBy"), figure: overdue.figure, detail: null, summary: translate("Service_OverdueSummary") }
    }

    if (countdowns.some(({ remaining }) => remaining === 0)) {
        return {
            label: translate("Service_Next"),
            figure: { value: translate("Service_DueNow"), unit: "" },
            detail: null,
            summary: translate("Service_DueSummary")
        }
    }

    return {
        label: translate("Service_Next"),
        figure: first.figure,
        detail: second ? translate("Service_Alternative", { distance: joinFigure(second.figure) }) : null,
        summary: translate("Service_Summary", { remaining: joinFigure(first.figure) })
    }
}
