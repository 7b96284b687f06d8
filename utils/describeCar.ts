import { CarState } from "models/carState"
import { getMotion } from "models/carStatus"
import { Command } from "models/command"
import { EpochMs } from "models/time"
import { Units } from "models/units"
import { UNKNOWN_VALUE } from "utils/formatMeasurement"
import { formatTime } from "utils/formatTime"
import { translate } from "utils/i18n"

export const describeChargeState = ({ chargeState, isChargeScheduled }: CarState): string => {
    if (chargeState === null) {
        return UNKNOWN_VALUE
    }

    return translate(chargeState === "connected" && isChargeScheduled ? "ChargeState_scheduled" : `ChargeState_${chargeState}`)
}

/** Says in one line what the car is doing: "Parked" or "Charging · complete at 15:40". */
export const describeCarStatus = (state: CarState, completeAt: EpochMs | null, now: EpochMs, units: Units): string => {
    if (completeAt !== null) {
        return translate("CarStatus_ChargingUntil", { time: formatTime(completeAt, now, units) })
    }

    if (getMotion(state) === "driving") {
        return translate("CarStatus_Driving")
    }

    return state.chargeState === null || state.chargeState === "disconnected" ? translate("CarStatus_Parked") : describeChargeState(state)
}

/** `outdatedAt` is the time of the lock reading, when that is older than the rest of the state. */
export const describeLock = (locked: boolean | null, outdatedAt: EpochMs | null, now: EpochMs, units: Units): string => {
    if (locked === null) {
        return translate("Lock_Unknown")
    }

    const lockState = translate(locked ? "Lock_Locked" : "Lock_Unlocked")

    return outdatedAt === null ? lockState : translate("Lock_AsOf", { lockState, time: formatTime(outdatedAt, now, units) })
}

/** Returns "Locking…", "Car locked" or "Could not lock". `command.error` holds the reason for a failure. */
export const describeCommand = ({ type, status }: Pick<Command, "type" | "status">): string => {
    switch (status) {
        case "pending":
        case "sent":
            return translate(`CommandProgress_${type}`)
        case "confirmed":
            return translate(`CommandConfirmed_${type}`)
        case "failed":
            return translate(`CommandFailed_${type}`)
        case "timedOut":
            return translate("Command_TimedOut", { action: translate(`Action_${type}`) })
    }
}
