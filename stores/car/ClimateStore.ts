import { computedStruct, makeAutoObservable, observableRef } from "mobx"
import { DEFAULT_TEMP_C, getHeatedSeats, heatedSeatsSchema, Seat, SEATS } from "models/climate"
import { CommandAction } from "models/command"
import { isClimateRunning } from "models/freshness"
import { defineRecord } from "services/storage/StoredRecord"
import { ActionStore } from "stores/car/ActionStore"
import { CarStateStore } from "stores/car/CarStateStore"
import { ClockStore } from "stores/ClockStore"
import { PersistenceDependencies, persistStore } from "stores/persistStore"
import { z } from "zod"

const CLIMATE_RECORD = defineRecord({
    key: "climate",
    kind: "ownerData",
    schema: z.object({ savedSeats: heatedSeatsSchema.default([]) }).prefault({})
})

interface ClimateStoreDependencies extends PersistenceDependencies {
    actionStore: ActionStore
    clockStore: ClockStore
    stateStore: CarStateStore
}

/** Seat heating. The maker heats seats only as part of a climate run, so a choice made while it is off waits for the next Quick Heat. */
export class ClimateStore {
    savedSeats = CLIMATE_RECORD.defaults.savedSeats

    constructor(private readonly dependencies: ClimateStoreDependencies) {
        makeAutoObservable<this, "dependencies">(this, { dependencies: false, savedSeats: observableRef, heatedSeats: computedStruct })
    }

    /** The seats that the car heats now or, while its climate is off, will heat. */
    get heatedSeats(): Seat[] {
        const { state } = this.dependencies.stateStore

        return state && this.isRunning ? getHeatedSeats(state) : this.savedSeats
    }

    get quickHeatAction(): CommandAction {
        return { type: "heat", params: { heatedSeats: this.heatedSeats } }
    }

    private get isRunning(): boolean {
        return isClimateRunning(this.dependencies.stateStore.state, this.dependencies.clockStore.now)
    }

    load(): Promise<void> {
        return persistStore(this, CLIMATE_RECORD, this.dependencies)
    }

    async setSeatHeated(seat: Seat, isHeated: boolean): Promise<void> {
        const { actionStore, stateStore } = this.dependencies
        const { state } = stateStore
        const heatedSeats = SEATS.filter((other) => (other === seat ? isHeated : this.heatedSeats.includes(other)))

        if (state && this.isRunning) {
            await actionStore.requestAction({ type: "seatToggle", params: { heatedSeats, tempC: state.requestedTempC ?? DEFAULT_TEMP_C } })
        } else {
            this.savedSeats = heatedSeats
        }
    }
}
