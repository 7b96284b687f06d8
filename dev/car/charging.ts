import { calculateChargeProgress } from "dev/car/physics"
import { CarReadings } from "models/carState"
import { isWithinWindow } from "models/chargeSchedule"
import { countMinutesBetween, DailyTime } from "models/dailyTime"

type Readings = Partial<CarReadings>

/** The AC charger that every simulated car is plugged in to. */
const CHARGER_AMPS = 16
const CHARGER_KW = 11

/** Returns the changes that hold a charge outside the schedule's window, or start one that was held. A DC charge ignores the schedule. */
export const followSchedule = (readings: Readings, time: DailyTime, isOverridden: boolean): Readings => {
    const { chargeSchedule, chargeState, chargingType, isChargeScheduled, batteryPct, targetPct } = readings
    const isWaiting = chargeState === "connected" && isChargeScheduled

    if ((chargeState !== "charging" && !isWaiting) || batteryPct == null || !targetPct) {
        return {}
    }

    const chargeKw = readings.chargeKw || CHARGER_KW
    const progress = calculateChargeProgress(batteryPct, targetPct, chargeKw)

    if (!chargeSchedule?.isOn || isOverridden || chargingType === "dc" || isWithinWindow(chargeSchedule, time)) {
        return isWaiting ? { ...progress, chargeKw, isChargeScheduled: false, isScheduleTooShort: false } : {}
    }

    const isScheduleTooShort = (progress.minutesToTarget ?? 0) > countMinutesBetween(chargeSchedule.start, chargeSchedule.stop)

    return isWaiting && isScheduleTooShort === readings.isScheduleTooShort
        ? {}
        : { chargeState: "connected", minutesToTarget: null, isChargeScheduled: true, isScheduleTooShort }
}

/** Returns the power and the estimate that follow from the limits in `settings`. */
export const followLimits = (readings: Readings, settings: Readings): Readings => {
    const { chargeState, chargingType, batteryPct, chargeKw, targetPct } = { ...readings, ...settings }

    if ((chargeState !== "charging" && chargeState !== "done") || batteryPct == null || !chargeKw || !targetPct) {
        return {}
    }

    if (settings.currentLimitAmps && chargingType !== "dc") {
        const chargeAmps = Math.min(settings.currentLimitAmps, CHARGER_AMPS)
        const limitedKw = (CHARGER_KW * chargeAmps) / CHARGER_AMPS

        return { chargeAmps, chargeKw: limitedKw, ...calculateChargeProgress(batteryPct, targetPct, limitedKw) }
    }

    return settings.targetPct ? calculateChargeProgress(batteryPct, targetPct, chargeKw) : {}
}
