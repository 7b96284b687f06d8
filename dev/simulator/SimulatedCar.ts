import { CarReadings, READING_SCHEMAS_BY_GROUP, STATE_GROUPS, StateGroup } from "models/carState"
import { EpochMs } from "models/time"
import { EventEmitter } from "node:events"

export const PAINTS = ["white", "blue", "gold"] as const

export interface CarDefinition {
    vin: string
    modelName: string
    registration?: string
    /** Without it, the car has no image. */
    paint?: (typeof PAINTS)[number]
    hasSeatHeating?: boolean
    canFlashWithoutHorn?: boolean
    /** Without them, the car is on order and has reported nothing. */
    readings?: Partial<CarReadings>
    /** A position that the maker serves only as the last parked one. */
    parkedPosition?: { lat: number; lon: number; reportedAt: EpochMs }
}

export class SimulatedCar {
    readonly readings: Partial<CarReadings> = {}
    /** The maker answers without a payload for a group that is missing here. */
    readonly reportedAtByGroup: Partial<Record<StateGroup, EpochMs>> = {}
    /** Emits each `CarReport` under its group's name. */
    readonly reports = new EventEmitter().setMaxListeners(0)
    isExecutingCommand = false

    constructor(readonly definition: CarDefinition) {
        this.reportReadings(definition.readings ?? {})
    }

    /** Applies `changes` and reports each group that they touch. */
    reportReadings(changes: Partial<CarReadings>, reportedAt: EpochMs = Date.now()): void {
        Object.assign(this.readings, changes)

        for (const group of STATE_GROUPS) {
            if (Object.keys(READING_SCHEMAS_BY_GROUP[group]).some((field) => field in changes)) {
                this.reportedAtByGroup[group] = reportedAt
                this.reports.emit(group, this.getReport(group))
            }
        }
    }

    /** Copies the readings, so that a stream sends each report even when the next follows at once. */
    getReport(group: StateGroup): CarReport | undefined {
        const reportedAt = this.reportedAtByGroup[group]

        return reportedAt === undefined ? undefined : { reportedAt, readings: { ...this.readings } }
    }
}

export interface CarReport {
    reportedAt: EpochMs
    readings: Partial<CarReadings>
}
