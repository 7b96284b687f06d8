import { makeAutoObservable, observableRef, observableStruct, reaction, runInAction } from "mobx"
import { Car, carSchema } from "models/car"
import PQueue from "p-queue"
import { ApiErrorCode, getErrorCode } from "services/api/ApiError"
import { defineRecord } from "services/storage/StoredRecord"
import { removeMissingCars } from "stores/account/removeMissingCars"
import { CarStore, CarStoreDependencies } from "stores/car/CarStore"
import { persistStore } from "stores/persistStore"
import { createErrorLogger } from "utils/logging"
import { z } from "zod"

const logError = createErrorLogger("CarListStore")

const CAR_LIST_RECORD = defineRecord({
    key: "cache/cars",
    kind: "cache",
    schema: z.object({ fetchedCars: z.array(carSchema).nullable().default(null) }).prefault({})
})

const SELECTION_RECORD = defineRecord({
    key: "selectedCar",
    kind: "ownerData",
    schema: z.object({ preferredVin: z.string().nullable().default(null) }).prefault({})
})

type CarListStoreDependencies = Omit<CarStoreDependencies, "isNameShared" | "isSelected">

const refreshCars = async (cars: CarStore[]): Promise<void> => {
    await Promise.all(cars.map(({ refreshStore }) => refreshStore.refreshInBackground()))
}

/** Keeps one `CarStore` for each car in the maker's list, and the selection. */
export class CarListStore {
    /** `null` until the list has been fetched once. */
    fetchedCars = CAR_LIST_RECORD.defaults.fetchedCars
    preferredVin = SELECTION_RECORD.defaults.preferredVin
    cars: CarStore[] = []
    isLoading = false
    errorCode: ApiErrorCode | null = null
    private readonly queue = new PQueue({ concurrency: 1 })

    constructor(private readonly dependencies: CarListStoreDependencies) {
        makeAutoObservable<this, "dependencies">(this, { dependencies: false, fetchedCars: observableStruct, cars: observableRef })
    }

    get visibleCars(): CarStore[] {
        return this.cars.filter(({ profile }) => !profile.hidden)
    }

    /** A car without a registration may be on order, so it is the last choice. */
    get selectedCar(): CarStore | null {
        const { visibleCars } = this

        return (
            visibleCars.find(({ vin }) => vin === this.preferredVin) ??
            visibleCars.find(({ profile }) => profile.registration) ??
            visibleCars[0] ??
            null
        )
    }

    get canHideCar(): boolean {
        return this.visibleCars.length > 1
    }

    async load(): Promise<void> {
        await Promise.all([persistStore(this, CAR_LIST_RECORD, this.dependencies), persistStore(this, SELECTION_RECORD, this.dependencies)])

        this.setCars(await Promise.all((this.fetchedCars ?? []).map((car) => this.loadCar(car))))
    }

    start(): void {
        const { clockStore, signal, visibilityStore } = this.dependencies

        reaction(
            () => visibilityStore.isVisibleAndOnline,
            (canRefresh) => canRefresh && this.refreshList(),
            { fireImmediately: true, signal }
        )

        // A failed request is tried again on each tick of the clock.
        reaction(
            () => clockStore.now,
            () => visibilityStore.isVisibleAndOnline && this.errorCode && this.refreshList(),
            { signal }
        )

        this.cars.forEach((car) => car.start())
    }

    async refreshList(): Promise<void> {
        this.isLoading = true
        this.errorCode = null

        try {
            const fetchedCars = await this.fetchList()

            await this.queue.add(() => this.applyList(fetchedCars))
            this.removeMissingCars()
        } catch (error) {
            runInAction(() => (this.errorCode = getErrorCode(error)))
        } finally {
            runInAction(() => (this.isLoading = false))
        }
    }

    /** Also requests a list that is absent or has lost a car, because that car gets no reminder until it is listed. */
    async refreshInBackground(): Promise<void> {
        const knownCars = this.visibleCars

        await refreshCars(knownCars)

        if (this.fetchedCars === null || (await this.removeMissingCars())) {
            await this.refreshList()
            await refreshCars(this.visibleCars.filter((car) => !knownCars.includes(car)))
        }
    }

    findCar(vin: string): CarStore | undefined {
        return this.cars.find((car) => car.vin === vin)
    }

    selectCar(vin: string): void {
        this.preferredVin = vin
    }

    setCarHidden(vin: string, hidden: boolean): void {
        if (!hidden || this.canHideCar) {
            this.findCar(vin)?.profileStore.setHidden(hidden)
            this.storeSelection()
        }
    }

    /** No car joins or leaves `cars` while `task` runs. */
    runWithFixedList<Result>(task: () => Promise<Result>): Promise<Result> {
        return this.queue.add(task)
    }

    async flush(): Promise<void> {
        await Promise.all([this.queue.onIdle(), ...this.cars.map((car) => car.flush())])
    }

    /** Losing a car changes the selection and can show a hidden car, so a second response must confirm it. */
    private async fetchList(): Promise<Car[]> {
        const requestList = (): Promise<Car[]> => this.dependencies.apiSession.call((api, accessToken) => api.getCars(accessToken))
        const fetchedCars = await requestList()
        const isComplete = this.cars.every((car) => fetchedCars.some(({ vin }) => vin === car.vin))

        return isComplete ? fetchedCars : requestList()
    }

    private async loadCar(details: Car): Promise<CarStore> {
        const car = new CarStore(details, {
            ...this.dependencies,
            isNameShared: () => this.isNameShared(details.vin),
            isSelected: () => this.selectedCar?.vin === details.vin
        })

        await car.load()

        return car
    }

    private isNameShared(vin: string): boolean {
        const name = this.findCar(vin)?.profileStore.name.toLowerCase()

        return this.cars.some((car) => car.vin !== vin && car.profileStore.name.toLowerCase() === name)
    }

    private async applyList(fetchedCars: Car[]): Promise<void> {
        const previousCars = this.cars
        const cars = await Promise.all(fetchedCars.map((details) => this.findCar(details.vin) ?? this.loadCar(details)))

        runInAction(() => {
            previousCars.filter((car) => !cars.includes(car)).forEach((car) => car.dispose())
            fetchedCars.forEach((details) => this.findCar(details.vin)?.profileStore.setDetails(details))
            this.fetchedCars = fetchedCars
            this.setCars(cars)
        })

        cars.filter((car) => !previousCars.includes(car)).forEach((car) => car.start())
    }

    private setCars(cars: CarStore[]): void {
        this.cars = cars

        // The last visible car can leave the account.
        if (this.visibleCars.length === 0) {
            cars.forEach(({ profileStore }) => profileStore.setHidden(false))
        }

        this.storeSelection()
    }

    /** A stored selection stays when the list gains a car or changes its order. */
    private storeSelection(): void {
        this.preferredVin = this.selectedCar?.vin ?? this.preferredVin
    }

    /** Resolves whether a car was missing. Never rejects. */
    private async removeMissingCars(): Promise<boolean> {
        const listedVins = this.fetchedCars?.map(({ vin }) => vin)

        return listedVins !== undefined && (await this.queue.add(() => removeMissingCars(listedVins, this.dependencies)).catch(logError)) === true
    }
}
