import { computedStruct, makeAutoObservable } from "mobx"
import { getHeatedSeats, heatedSeatsSchema, Seat, SEATS } from "models/climate"
import { CommandAction } from "models/command"
import type { AccountStore } from "stores/AccountStore"
import { z } from "zod"

/** What a car runs at when it reports no requested temperature. */
const DEFAULT_TEMP_C = 22

const savedSeatsSchema = z.object({ savedSeatsByVin: z.record(z.string(), heatedSeatsSchema) })

/** Seat heating. The maker heats seats only as part of a climate run, so a choice made while it is off waits for the next Quick Heat. */
export class ClimateStore {
    savedSeatsByVin: Record<string, Seat[]> = {}

    constructor(private readonly account: AccountStore) {
        makeAutoObservable(this, { heatedSeats: computedStruct })
    }

    /** The seats that the selected car heats now or, while its climate is off, will heat. */
    get heatedSeats(): Seat[] {
        const { state } = this.account.carStateStore

        if (state === null) {
            return []
        }

        return state.climateOn ? getHeatedSeats(state) : [...(this.savedSeatsByVin[state.vin] ?? [])]
    }

    get quickHeatAction(): CommandAction {
        return { type: "heat", params: { heatedSeats: this.heatedSeats } }
    }

    load(): Promise<void> {
        return this.account.persistence.persistProperties(this, "savedSeats", savedSeatsSchema)
    }

    async setSeatHeated(seat: Seat, isHeated: boolean): Promise<void> {
        const { carStateStore, commandStore } = this.account
        const { state } = carStateStore
        const heatedSeats = SEATS.filter((other) => (other === seat ? isHeated : this.heatedSeats.includes(other)))

        if (state?.climateOn) {
            await commandStore.requestAction(state.vin, {
                type: "seatToggle",
                params: { heatedSeats, tempC: state.requestedTempC ?? DEFAULT_TEMP_C }
            })
        } else if (state) {
            this.savedSeatsByVin[state.vin] = heatedSeats
        }
    }
}
