import { MessageInitShape } from "@bufbuild/protobuf"
import { timestampFromDate } from "@bufbuild/protobuf/wkt"
import { CarReport } from "dev/car/SimulatedCar"
import { findEnumValue } from "dev/simulator/grpc/encodeFields"
import { ChargeSchedule } from "models/chargeSchedule"
import { ClimateTimer, includesTimer, includesTimerId } from "models/climateTimer"
import { DailyTime, splitDailyTime } from "models/dailyTime"
import { GetAmpLimitResponseSchema } from "server/polestar/generated/amp_limit_pb"
import { ChargeTimerSchema, GetChargeTimerResponseSchema } from "server/polestar/generated/charge_timer_pb"
import { TimeOfDaySchema } from "server/polestar/generated/chronos_pb"
import { GetTimersResponseSchema, ParkingTimerSchema } from "server/polestar/generated/climate_timer_pb"
import { SoftwareInfoResponseSchema } from "server/polestar/generated/software_pb"
import { GetTargetSocResponseSchema } from "server/polestar/generated/target_soc_pb"
import { UPDATE_STATUS_BY_STATE } from "server/polestar/state/decoders/decodeSoftware"

/** Like the maker's, the message omits zeros. */
const encodeTime = (time: DailyTime): MessageInitShape<typeof TimeOfDaySchema> => {
    const { hour, minute } = splitDailyTime(time)

    return { hour: hour || undefined, minute: minute || undefined }
}

export const encodeChargeLimit = (report: CarReport | undefined, vin: string): MessageInitShape<typeof GetTargetSocResponseSchema> => ({
    vin,
    targetSoc: report && { level: report.readings.targetPct ?? undefined },
    pendingTargetSoc: report && { level: report.readings.pendingTargetPct ?? undefined }
})

/** Like the maker's, the pending limit remains after the car has accepted it. */
export const encodeCurrentLimit = (report: CarReport | undefined, vin: string): MessageInitShape<typeof GetAmpLimitResponseSchema> => {
    const amps = report?.readings.currentLimitAmps ?? undefined

    return { vin, ampLimit: { amps }, pendingAmpLimit: { amps: report?.readings.pendingCurrentLimitAmps ?? amps } }
}

const encodeChargeTimer = (schedule: ChargeSchedule | null | undefined): MessageInitShape<typeof ChargeTimerSchema> =>
    schedule ? { start: encodeTime(schedule.start), stop: encodeTime(schedule.stop), activated: schedule.isOn || undefined } : {}

export const encodeChargeSchedule = (report: CarReport | undefined): MessageInitShape<typeof GetChargeTimerResponseSchema> => ({
    timer: encodeChargeTimer(report?.readings.chargeSchedule),
    pendingTimer: encodeChargeTimer(report?.readings.pendingChargeSchedule)
})

export const encodeClimateTimers = (report: CarReport | undefined, vin: string): MessageInitShape<typeof GetTimersResponseSchema> => {
    const timers = report?.readings.climateTimers ?? []
    const requestedTimers = report?.readings.pendingClimateTimers ?? timers
    const timerIds = [...new Set([...timers, ...requestedTimers].map(({ timerId }) => timerId))]
    const encodeTimer = ({ timerId, readyAt, weekdays, isRepeating, isOn }: ClimateTimer): MessageInitShape<typeof ParkingTimerSchema> => ({
        timerId,
        index: timerIds.indexOf(timerId) || undefined,
        readyAt: encodeTime(readyAt),
        activated: isOn || undefined,
        repeat: isRepeating || undefined,
        weekdays
    })

    return {
        vin,
        timers: timers.map(encodeTimer),
        pendingTimers: requestedTimers.filter((timer) => !includesTimer(timers, timer)).map(encodeTimer),
        pendingDeleteTimers: timers.filter(({ timerId }) => !includesTimerId(requestedTimers, timerId)).map(encodeTimer)
    }
}

export const encodeSoftware = (report: CarReport | undefined): MessageInitShape<typeof SoftwareInfoResponseSchema> => {
    const update = report?.readings.softwareUpdate

    if (!update) {
        return {}
    }

    return {
        software: {
            state: findEnumValue(UPDATE_STATUS_BY_STATE, update.status),
            newVersion: update.version ?? undefined,
            schedule: update.scheduledAt ? { scheduledAt: timestampFromDate(new Date(update.scheduledAt)) } : undefined
        }
    }
}
