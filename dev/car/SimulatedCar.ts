import { getCapabilities } from "dev/car/capabilities"
import { followLimits, followSchedule } from "dev/car/charging"
import { CLIMATE_RUN_MINUTES, startDueTimer } from "dev/car/climate"
import { Acknowledgement, CarCommand, getCommandEffect, Settings } from "dev/car/commandEffects"
import { CarDefinition } from "dev/car/definitions"
import { advanceReadings } from "dev/car/physics"
import { getSupportedGroups } from "models/capabilities"
import { PENDING_FIELD_BY_SETTING } from "models/carSettings"
import { ALL_GROUPS, CarReadings, READING_SCHEMAS_BY_GROUP, StateGroup } from "models/carState"
import { Weekday } from "models/climateTimer"
import { createDailyTime, DailyTime, getUtcOffsetMinutes } from "models/dailyTime"
import { EpochMs, MINUTE_MS } from "models/time"
import { Disposer } from "utils/types"

export interface CarReport {
    reportedAt: EpochMs
    readings: Partial<CarReadings>
}

type ReportListener = (group: StateGroup) => void

const SETTINGS = Object.keys(PENDING_FIELD_BY_SETTING) as (keyof Settings)[]

const createPendingReadings = (settings: Settings, getValue: (setting: keyof Settings) => unknown): Partial<CarReadings> =>
    Object.fromEntries(SETTINGS.filter((setting) => setting in settings).map((setting) => [PENDING_FIELD_BY_SETTING[setting], getValue(setting)]))

/** The car behind both `FakeApi` and the simulator. */
export class SimulatedCar {
    readonly readings: Partial<CarReadings> = {}
    /** The maker answers without a payload for a group that is missing here. */
    readonly reportedAtByGroup: Partial<Record<StateGroup, EpochMs>> = {}
    /** While it is true, another command is rejected as a conflict. */
    isExecutingCommand = false
    /** How far the car's clock is ahead of the true time. */
    clockErrorMs = 0
    private isOnline = true
    /** Charge now sets it, until the cable is unplugged. */
    private isScheduleOverridden = false
    /** The offset that came with the last schedule or timer. */
    private utcOffsetMinutes: number | undefined = undefined
    private readonly listeners = new Set<ReportListener>()

    /** `getTime` returns the true time. */
    constructor(
        readonly definition: CarDefinition,
        readonly getTime: () => EpochMs = () => Date.now()
    ) {
        this.reportReadings(definition.readings ?? {})
    }

    /** Applies `changes`, then reports and returns the groups that they belong to. */
    reportReadings(changes: Partial<CarReadings>, reportedAt: EpochMs = this.getTime() + this.clockErrorMs): StateGroup[] {
        const groups = ALL_GROUPS.filter((group) => Object.keys(changes).some((field) => field in READING_SCHEMAS_BY_GROUP[group]))

        Object.assign(this.readings, changes)
        this.isScheduleOverridden &&= this.readings.chargeState !== "disconnected"

        for (const group of groups) {
            this.reportedAtByGroup[group] = reportedAt
            this.listeners.forEach((listener) => listener(group))
        }

        return groups
    }

    supportsGroup(group: StateGroup): boolean {
        return getSupportedGroups(getCapabilities(this.definition)).includes(group)
    }

    /** Returns a copy of the readings of `group`, or undefined if the car has not reported it. */
    getReport(group: StateGroup): CarReport | undefined {
        const reportedAt = this.reportedAtByGroup[group]
        const entries = Object.entries(this.readings).filter(([field]) => field in READING_SCHEMAS_BY_GROUP[group])

        return reportedAt === undefined || !this.supportsGroup(group) ? undefined : { reportedAt, readings: Object.fromEntries(entries) }
    }

    subscribe(listener: ReportListener): Disposer {
        this.listeners.add(listener)

        return () => this.listeners.delete(listener)
    }

    applyCommand(command: CarCommand): Acknowledgement {
        const effect = getCommandEffect(command, this.readings, getCapabilities(this.definition))
        const { acknowledgement, changes = {}, settings = {} } = effect

        if (!effect.settings && effect.isScheduleOverridden === undefined) {
            this.reportReadings(this.isOnline ? changes : {})

            return this.isOnline ? acknowledgement : "carOffline"
        }

        this.utcOffsetMinutes = effect.utcOffsetMinutes ?? this.utcOffsetMinutes
        this.isScheduleOverridden = effect.isScheduleOverridden ?? this.isScheduleOverridden

        if (!this.isOnline) {
            this.reportReadings(createPendingReadings(settings, (setting) => settings[setting]))

            return "none"
        }

        this.activateSettings(settings)

        return acknowledgement
    }

    /** An offline car refuses actions, and its settings stay pending until it is online again. */
    setOnline(isOnline: boolean): void {
        this.isOnline = isOnline

        if (isOnline) {
            const entries = SETTINGS.map((setting) => [setting, this.readings[PENDING_FIELD_BY_SETTING[setting]]])

            this.activateSettings(Object.fromEntries(entries.filter(([, value]) => value != null)))
        }
    }

    /** Charges, drives, heats and follows the schedule and the timers through the last `elapsedMs`, then reports once. */
    advanceTime(elapsedMs: number): void {
        const now = this.getTime()
        const changes: Partial<CarReadings> = {}
        const applyChanges = (getChanges: (readings: Partial<CarReadings>) => Partial<CarReadings>): void => {
            Object.assign(changes, getChanges({ ...this.readings, ...changes }))
        }

        for (let startTime = now - elapsedMs; startTime < now; startTime += MINUTE_MS) {
            const endTime = Math.min(startTime + MINUTE_MS, now)
            const departure = this.getWallClock(endTime + CLIMATE_RUN_MINUTES * MINUTE_MS)
            const { time } = this.getWallClock(endTime)

            applyChanges((readings) => advanceReadings(readings, endTime - startTime))
            applyChanges((readings) => followSchedule(readings, time, this.isScheduleOverridden))

            if (time !== this.getWallClock(startTime).time) {
                applyChanges((readings) => startDueTimer(readings, departure, getCapabilities(this.definition)))
            }
        }

        this.reportReadings(changes)
    }

    private activateSettings(settings: Settings): void {
        const changes = { ...settings, ...createPendingReadings(settings, () => null), ...followLimits(this.readings, settings) }
        const { time } = this.getWallClock(this.getTime())

        this.reportReadings({ ...changes, ...followSchedule({ ...this.readings, ...changes }, time, this.isScheduleOverridden) })
    }

    private getWallClock(time: EpochMs): { time: DailyTime; weekday: Weekday } {
        const date = new Date(time + (this.utcOffsetMinutes ?? getUtcOffsetMinutes(time)) * MINUTE_MS)

        return { time: createDailyTime(date.getUTCHours(), date.getUTCMinutes()), weekday: (date.getUTCDay() || 7) as Weekday }
    }
}
