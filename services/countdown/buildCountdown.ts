import { buildLinkUrl } from "models/appLink"
import { OwnedCar } from "models/car"
import { CarState } from "models/carState"
import { getReportedAt } from "models/carStatus"
import { ChargeCountdown } from "models/chargeCountdown"
import { DAY_MS, EpochMs, MINUTE_MS } from "models/time"
import { Units } from "models/units"
import { formatPercent, formatPower, UNKNOWN_VALUE } from "utils/formatMeasurement"
import { formatClockTime, formatTime } from "utils/formatTime"
import { translate } from "utils/i18n"

const MAX_INITIAL_PROGRESS = 0.95

interface CountdownSource {
    car: OwnedCar
    state: CarState
    completeAt: EpochMs
    reminderAt: EpochMs | null
    units: Units
    toDeviceTime(time: EpochMs): EpochMs
}

export const buildCountdown = ({ car, state, completeAt, reminderAt, units, toDeviceTime }: CountdownSource, now: EpochMs): ChargeCountdown => {
    const { carId, nickname } = car
    const { batteryPct, chargeKw, targetPct } = state
    const reportedAt = getReportedAt(state, "battery") ?? now
    const progressAtReport = Math.min((batteryPct ?? 0) / (targetPct || 100), MAX_INITIAL_PROGRESS)
    // The timer beside these texts tells the day of a time within 24 hours.
    const describeTime = (time: EpochMs): string => (time - now < DAY_MS ? formatClockTime(time, units) : formatTime(time, now, units))
    const levelText = translate(batteryPct === null ? "Snapshot_Updated" : "Countdown_LevelAt", {
        level: formatPercent(batteryPct),
        time: describeTime(reportedAt)
    })

    return {
        carId,
        linkUrl: buildLinkUrl({ destination: "charging", carId }),
        title: translate("Countdown_Title", { nickname }),
        readingText: chargeKw === null ? levelText : `${levelText} · ${formatPower(chargeKw)}`,
        reminderText: reminderAt !== null && reminderAt > now ? translate("Countdown_Reminder", { time: describeTime(reminderAt) }) : null,
        completionText: translate(targetPct === null ? "Snapshot_CompleteAt" : "Countdown_LevelAt", {
            level: formatPercent(targetPct),
            time: describeTime(completeAt)
        }),
        remainingLabel: translate("Countdown_Remaining"),
        progressStartAt: Math.round(toDeviceTime(completeAt - Math.max(completeAt - reportedAt, MINUTE_MS) / (1 - progressAtReport))),
        completeAt: Math.round(toDeviceTime(completeAt)),
        staleTitle: translate("Countdown_StaleTitle", { nickname }),
        staleCompactText: targetPct === null ? UNKNOWN_VALUE : translate("Snapshot_ShortEstimate", { value: formatPercent(targetPct) })
    }
}
