import { makeAutoObservable, observableRef } from "mobx"
import { Pricing } from "models/charges/chargeCost"
import { currencySchema } from "models/money"
import { Position } from "models/position"
import { findLocationAt, NewSavedLocation, SavedLocation, savedLocationSchema } from "models/savedLocation"
import { Tariff, tariffSchema } from "models/tariff"
import { Services } from "services/Services"
import { defineRecord } from "services/storage/StoredRecord"
import { PersistenceDependencies, persistStore } from "stores/persistStore"
import { v4 as generateUuid } from "uuid"
import { z } from "zod"

export const SAVED_LOCATIONS_RECORD = defineRecord({
    key: "savedLocations",
    kind: "ownerData",
    schema: z
        .object({
            locations: z.array(savedLocationSchema).default([]),
            elsewhereTariff: tariffSchema.nullable().default(null),
            chosenCurrency: currencySchema.nullable().default(null)
        })
        .prefault({})
})

interface SavedLocationStoreDependencies extends PersistenceDependencies, Pick<Services, "region"> {}

/** The owner's saved locations, electricity prices and currency. */
export class SavedLocationStore {
    /** In the order of their creation. */
    locations = SAVED_LOCATIONS_RECORD.defaults.locations
    elsewhereTariff = SAVED_LOCATIONS_RECORD.defaults.elsewhereTariff
    chosenCurrency = SAVED_LOCATIONS_RECORD.defaults.chosenCurrency

    constructor(private readonly dependencies: SavedLocationStoreDependencies) {
        makeAutoObservable<this, "dependencies">(this, { dependencies: false, locations: observableRef, elsewhereTariff: observableRef })
    }

    /** The currency of new prices and costs. It follows the phone's region until the owner chooses one. */
    get currency(): string {
        return this.chosenCurrency ?? this.dependencies.region.getDefaultCurrency()
    }

    get pricing(): Pricing {
        return { locations: this.locations, elsewhereTariff: this.elsewhereTariff }
    }

    load(): Promise<void> {
        return persistStore(this, SAVED_LOCATIONS_RECORD, this.dependencies)
    }

    findLocation(id: string | null): SavedLocation | null {
        return this.locations.find((location) => location.id === id) ?? null
    }

    /** With a car's `stateStore.position`, returns the saved location at which that car is. */
    findLocationAt(position: Position | null): SavedLocation | null {
        return findLocationAt(this.locations, position)
    }

    /** `newLocation.name` has passed `locationNameSchema`. */
    addLocation(newLocation: NewSavedLocation): SavedLocation {
        const location = savedLocationSchema.parse({ ...newLocation, id: generateUuid() })

        this.importLocations([location])

        return location
    }

    /** Adds those of `locations` whose id is new. */
    importLocations(locations: SavedLocation[]): void {
        this.locations = [...this.locations, ...locations.filter(({ id }) => this.findLocation(id) === null)]
    }

    updateLocation(id: string, changes: Partial<Omit<SavedLocation, "id">>): void {
        this.locations = this.locations.map((location) => (location.id === id ? { ...location, ...changes } : location))
    }

    /** Its charges keep their prices. */
    removeLocation(id: string): void {
        this.locations = this.locations.filter((location) => location.id !== id)
    }

    setElsewhereTariff(tariff: Tariff | null): void {
        this.elsewhereTariff = tariff
    }

    /** The current tariffs take `currency` without conversion. Past charges keep their own. */
    setCurrency(currency: string): void {
        this.chosenCurrency = currency
        this.elsewhereTariff &&= { ...this.elsewhereTariff, currency }
        this.locations = this.locations.map((location) => ({ ...location, tariff: location.tariff && { ...location.tariff, currency } }))
    }
}
