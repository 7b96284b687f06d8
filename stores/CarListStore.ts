import { computedStruct, makeAutoObservable, observableStruct, reaction, runInAction } from "mobx"
import { Car, carSchema, OwnedCar } from "models/car"
import { ApiErrorCode, getErrorCode } from "services/api/ApiError"
import type { AccountStore } from "stores/AccountStore"
import { v4 as generateUuid } from "uuid"
import { z } from "zod"

const carCacheSchema = z.object({ fetchedCars: z.array(carSchema).nullable() })

const carPreferencesSchema = z.object({ carId: z.string(), nickname: z.string(), hidden: z.boolean() })
type CarPreferences = z.infer<typeof carPreferencesSchema>

const preferencesSchema = z.object({ preferencesByVin: z.record(z.string(), carPreferencesSchema), preferredVin: z.string().nullable() })

export class CarListStore {
    /** `null` until the list has been fetched once. */
    fetchedCars: Car[] | null = null
    preferencesByVin: Record<string, CarPreferences> = {}
    preferredVin: string | null = null
    isLoading = false
    errorCode: ApiErrorCode | null = null

    constructor(private readonly account: AccountStore) {
        makeAutoObservable(this, { fetchedCars: observableStruct, selectedCar: computedStruct })
    }

    get cars(): OwnedCar[] {
        const cars = (this.fetchedCars ?? []).flatMap((car) => {
            const preferences = this.preferencesByVin[car.vin]

            return preferences ? [{ ...car, ...preferences, nickname: preferences.nickname || car.modelName }] : []
        })

        // The last visible car can leave the account.
        return cars.every(({ hidden }) => hidden) ? cars.map((car) => ({ ...car, hidden: false })) : cars
    }

    get visibleCars(): OwnedCar[] {
        return this.cars.filter(({ hidden }) => !hidden)
    }

    /** A car without a registration may be on order, so it is the last choice. */
    get selectedCar(): OwnedCar | null {
        const { visibleCars } = this

        return visibleCars.find(({ vin }) => vin === this.preferredVin) ?? visibleCars.find((car) => car.registration) ?? visibleCars[0] ?? null
    }

    get selectedVin(): string | null {
        return this.selectedCar?.vin ?? null
    }

    get canHideCar(): boolean {
        return this.visibleCars.length > 1
    }

    async load(): Promise<void> {
        const { persistence } = this.account

        await Promise.all([
            persistence.cacheProperties(this, "cache/cars", carCacheSchema),
            persistence.persistProperties(this, "carPreferences", preferencesSchema)
        ])

        if (this.fetchedCars) {
            this.setCars(this.fetchedCars)
        }
    }

    start(): void {
        reaction(
            () => this.account.isVisibleAndOnline,
            (shouldRefresh) => shouldRefresh && this.refresh(),
            { fireImmediately: true, signal: this.account.signal }
        )
    }

    async refresh(): Promise<void> {
        this.isLoading = true
        this.errorCode = null

        try {
            this.setCars(await this.account.apiSession.call((api, accessToken) => api.getCars(accessToken)))
        } catch (error) {
            runInAction(() => (this.errorCode = getErrorCode(error)))
        } finally {
            runInAction(() => (this.isLoading = false))
        }
    }

    findCar(vin: string): OwnedCar | undefined {
        return this.cars.find((car) => car.vin === vin)
    }

    selectCar(vin: string): void {
        this.preferredVin = vin
    }

    /** `nickname` has passed `nicknameSchema`. */
    renameCar(vin: string, nickname: string): void {
        this.updatePreferences(vin, { nickname })
    }

    setCarHidden(vin: string, hidden: boolean): void {
        if (hidden && !this.canHideCar) {
            return
        }

        // Stores the displayed flags, which differ from the stored ones after the last visible car left the account.
        for (const car of this.cars) {
            this.updatePreferences(car.vin, { hidden: car.vin === vin ? hidden : car.hidden })
        }

        this.preferredVin = this.selectedVin
    }

    private setCars(cars: Car[]): void {
        this.fetchedCars = cars

        for (const { vin } of cars) {
            this.preferencesByVin[vin] ??= { carId: generateUuid(), nickname: "", hidden: false }
        }

        // Storing the selection keeps it when the list gains a car or changes its order.
        this.preferredVin = this.selectedVin ?? this.preferredVin
    }

    private updatePreferences(vin: string, changes: Partial<CarPreferences>): void {
        const preferences = this.preferencesByVin[vin]

        if (preferences) {
            Object.assign(preferences, changes)
        }
    }
}
