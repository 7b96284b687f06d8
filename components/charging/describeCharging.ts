import { CarState } from "models/carState"
import { ChargeSchedule } from "models/chargeSchedule"
import { hasReachedLimit } from "models/chargeTiming"
import { getDelayedStart, getScheduledStart, isWaitingForSchedule } from "models/scheduledCharge"
import { EpochMs } from "models/time"
import { Units } from "models/units"
import { formatCurrent, formatPercent } from "utils/formatMeasurement"
import { formatClockTime, formatDailyTime, formatTime } from "utils/formatTime"
import { translate } from "utils/i18n"

export const GROUP_BY_SETTING_TYPE = { setChargeSchedule: "chargeSchedule", setChargeLimit: "chargeLimit", setCurrentLimit: "currentLimit" } as const
export type ChargeSettingType = keyof typeof GROUP_BY_SETTING_TYPE

interface SettingTexts {
    activeText: string | null
    pendingText: string | null
}

const formatValues = <Value>(active: Value | null, pending: Value | null, formatValue: (value: Value) => string): SettingTexts => ({
    activeText: active === null ? null : formatValue(active),
    pendingText: pending === null ? null : formatValue(pending)
})

const formatSchedule = ({ isOn, start, stop }: ChargeSchedule, units: Units): string =>
    isOn ? translate("Schedule_Window", { start: formatDailyTime(start, units), stop: formatDailyTime(stop, units) }) : translate("Schedule_Off")

export const describeSetting = (type: ChargeSettingType, state: CarState, units: Units): SettingTexts => {
    switch (type) {
        case "setChargeSchedule":
            return formatValues(state.chargeSchedule, state.pendingChargeSchedule, (schedule) => formatSchedule(schedule, units))
        case "setChargeLimit":
            return formatValues(state.targetPct, state.pendingTargetPct, formatPercent)
        case "setCurrentLimit":
            return formatValues(state.currentLimitAmps, state.pendingCurrentLimitAmps, formatCurrent)
    }
}

/** Says what happens next to a car that is neither charging nor has an upcoming start. Returns `undefined` if the readings do not show it. */
export const describeNextStep = (state: CarState, now: EpochMs, units: Units): string | undefined => {
    const { chargeSchedule, chargeState, targetPct } = state
    const limit = targetPct === null ? translate("NextStep_UnknownLimit") : translate("NextStep_Limit", { level: formatPercent(targetPct) })

    if (chargeState === null || chargeState === "charging" || chargeState === "fault") {
        return undefined
    }

    if (isWaitingForSchedule(state)) {
        const startAt = getScheduledStart(state)

        return startAt === null ? translate("NextStep_Scheduled") : translate("NextStep_WasDue", { time: formatTime(startAt, now, units) })
    }

    if (hasReachedLimit(state)) {
        return translate("NextStep_LimitReached", { limit })
    }

    const delayedStartAt = chargeState === "disconnected" ? getDelayedStart(chargeSchedule, now) : null

    return delayedStartAt === null
        ? translate(`NextStep_${chargeState}`, { limit })
        : translate("NextStep_PlugInForSchedule", { time: formatClockTime(delayedStartAt, units) })
}
