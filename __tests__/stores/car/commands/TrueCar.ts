import { buildReportTimes } from "models/reportTimes"
import { ApiError } from "services/api/ApiError"

const UNLOCKED = { locked: false, bootLocked: false }
const LOCKED = { locked: true, bootLocked: true }
const CLIMATE_OFF = { climateOn: false, requestedTempC: null }
const WAITING = { chargeState: "connected", isChargeScheduled: true }
const CHARGING = { chargeState: "charging", isChargeScheduled: false }
const SCHEDULE = { isOn: true, start: "23:30", stop: "05:30" }
const TIMER = { timerId: "timer-1", readyAt: "07:30", weekdays: [1], isRepeating: true, isOn: true }

const createRun = (requestedTempC, rearLeftSeatHeated = false) => ({ climateOn: true, requestedTempC, rearLeftSeatHeated })
const createWindows = (frontLeftWindowOpen) => ({
    frontLeftWindowOpen,
    frontRightWindowOpen: false,
    rearLeftWindowOpen: false,
    rearRightWindowOpen: false
})

const defineSetting = (group, params, [field, pendingField], oldValue, newValue) => ({
    group,
    params,
    before: { [field]: oldValue, [pendingField]: null },
    pending: { [pendingField]: newValue },
    after: { [field]: newValue, [pendingField]: null }
})

const defineTimerSetting = (params, newTimers) =>
    defineSetting("climateTimers", params, ["climateTimers", "pendingClimateTimers"], [TIMER], newTimers)

/** What each command does to a car. It shares nothing with the app's command table or with the simulator's car. */
export const TRUE_EFFECTS = {
    lock: { group: "exterior", before: UNLOCKED, after: LOCKED },
    unlock: { group: "exterior", before: LOCKED, after: UNLOCKED },
    boot: { group: "exterior", before: LOCKED, after: { locked: true, bootLocked: false } },
    closeWindows: { group: "exterior", before: createWindows(true), after: createWindows(false) },
    flash: { group: "exterior", before: {}, after: {}, actsOnDelivery: true },
    honk: { group: "exterior", before: {}, after: {}, actsOnDelivery: true },
    heat: { group: "climate", params: { heatedSeats: [] }, before: CLIMATE_OFF, after: createRun(26) },
    cool: { group: "climate", params: {}, before: createRun(26), after: createRun(18) },
    seatToggle: { group: "climate", params: { heatedSeats: ["rearLeft"], tempC: 22 }, before: createRun(22), after: createRun(22, true) },
    stopClimate: { group: "climate", before: createRun(22), after: CLIMATE_OFF },
    chargeNow: { group: "battery", before: WAITING, after: CHARGING },
    resumeSchedule: { group: "battery", before: CHARGING, after: WAITING },
    setChargeLimit: defineSetting("chargeLimit", { targetPct: 70 }, ["targetPct", "pendingTargetPct"], 80, 70),
    setCurrentLimit: defineSetting("currentLimit", { amps: 10 }, ["currentLimitAmps", "pendingCurrentLimitAmps"], 16, 10),
    setChargeSchedule: defineSetting(
        "chargeSchedule",
        { ...SCHEDULE, utcOffsetMinutes: 0 },
        ["chargeSchedule", "pendingChargeSchedule"],
        { ...SCHEDULE, start: "01:00" },
        SCHEDULE
    ),
    saveClimateTimer: defineTimerSetting({ ...TIMER, readyAt: "08:00", utcOffsetMinutes: 0 }, [{ ...TIMER, readyAt: "08:00" }]),
    deleteClimateTimer: defineTimerSetting({ timerId: TIMER.timerId }, [])
}

const UNRELATED_CHANGE_BY_GROUP = { exterior: { frontLeftDoorOpen: true }, climate: { cabinTempC: 14 }, battery: { rangeKm: 250 } }

/**
 * A car and the backend's view of it, for one scenario. Every answer is a function of the time, so the model keeps running while the app is suspended.
 * A scenario's times are seconds after the command.
 */
export class TrueCar {
    commandCount = 0

    constructor(scenario, commandTime, getTime) {
        Object.assign(this, { scenario, commandTime, getTime, effect: TRUE_EFFECTS[scenario.type] })
    }

    get currentSecond() {
        return (this.getTime() - this.commandTime) / 1000
    }

    get response() {
        const { post, response } = this.scenario

        if (post === "lost") {
            return "unreachable"
        }

        return response === "ignores" && this.effect.actsOnDelivery ? "acts" : response
    }

    get hasResponded() {
        return this.response !== "unreachable" && this.currentSecond >= this.scenario.responseSecond
    }

    get hasActed() {
        return this.response === "acts" && this.hasResponded
    }

    get hasRefused() {
        return this.response === "refuses" && this.hasResponded
    }

    sendCommand({ id }) {
        this.commandCount += 1

        if (this.scenario.post !== "answered") {
            throw new ApiError("timeout")
        }

        return this.getCommandResult(id)
    }

    getCommandResult(id) {
        const { post, reportsDelivery, reportsOutcome } = this.scenario
        const result = { id, sentAt: new Date(this.commandTime).toISOString(), isDelivered: reportsDelivery && this.hasResponded, error: null }

        if (post === "lost") {
            throw new ApiError("commandNotFound")
        }

        if (this.hasRefused && (reportsOutcome || this.effect.actsOnDelivery)) {
            return { ...result, status: "failed", error: "commandRejected" }
        }

        // The maker reports success for a setting that the car ignores.
        const isSuccess = reportsOutcome && (this.effect.pending ? this.hasResponded : this.hasActed)

        return { ...result, status: isSuccess ? "confirmed" : "sent" }
    }

    getCarState(vin) {
        const { carClockErrorMs, readFailure, readLagSeconds } = this.scenario
        const { currentSecond } = this
        const reports = this.listReports().filter(({ second }) => second + (second < 0 ? 0 : readLagSeconds) <= currentSecond)
        const carTime = this.commandTime + reports.at(-1).second * 1000 + carClockErrorMs

        if (readFailure && currentSecond >= readFailure.startSecond && currentSecond < readFailure.startSecond + readFailure.durationSeconds) {
            throw new ApiError("makerUnavailable")
        }

        return Object.assign(
            { vin, source: "sync", failedGroups: [], ...buildReportTimes([{ group: this.effect.group, carTime }], this.getTime()) },
            ...reports.map(({ changes }) => changes)
        )
    }

    listReports() {
        const { earlierChange, hadValueAtFirstRead, hadValueAtCommand, post, responseSecond, unrelatedChangeSeconds } = this.scenario
        const { group, before, pending, after } = this.effect

        return [
            { second: -3600, changes: hadValueAtFirstRead ? after : before },
            // The maker's cloud holds the settings, so it cannot miss a change to one.
            (earlierChange.isReported || pending) && { second: earlierChange.second, changes: hadValueAtCommand ? after : before },
            pending && post !== "lost" && { second: 0, changes: pending },
            this.response === "acts" && !hadValueAtCommand && { second: responseSecond, changes: after },
            ...unrelatedChangeSeconds.map((second) => ({ second, changes: UNRELATED_CHANGE_BY_GROUP[group] }))
        ]
            .filter(Boolean)
            .sort((left, right) => left.second - right.second)
    }
}
