import { getCapabilities } from "dev/car/capabilities"
import { Acknowledgement, CarCommand, getCommandEffect } from "dev/car/commandEffects"
import { CarDefinition } from "dev/car/definitions"
import { getSupportedGroups } from "models/capabilities"
import { ALL_GROUPS, CarReadings, READING_SCHEMAS_BY_GROUP, StateGroup } from "models/carState"
import { EpochMs } from "models/time"
import { Disposer } from "utils/types"

export interface CarReport {
    reportedAt: EpochMs
    readings: Partial<CarReadings>
}

type ReportListener = (group: StateGroup) => void

/** The car behind both `FakeApi` and the simulator. */
export class SimulatedCar {
    readonly readings: Partial<CarReadings> = {}
    /** The maker answers without a payload for a group that is missing here. */
    readonly reportedAtByGroup: Partial<Record<StateGroup, EpochMs>> = {}
    /** While it is true, another command is rejected as a conflict. */
    isExecutingCommand = false
    /** How far the car's clock is ahead of the true time. */
    clockErrorMs = 0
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
        const { changes, acknowledgement } = getCommandEffect(command, this.readings, this.definition)

        this.reportReadings(changes)

        return acknowledgement
    }
}
