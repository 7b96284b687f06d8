import { LRUCache } from "lru-cache"
import { Car, vinSchema } from "models/car"
import { ImageConfig } from "server/config"
import { Timings } from "server/limits"
import { FailureLog, logFailure } from "server/logging"
import { decodeCar } from "server/polestar/cars/decodeCar"
import { fetchImageUrls } from "server/polestar/cars/fetchImageUrls"
import { CarInformation } from "server/polestar/generated/car_information_pb"
import { GrpcClient } from "server/polestar/grpc/GrpcClient"
import { MakerCallMonitor } from "server/polestar/MakerCallMonitor"
import { runWithTimeout } from "server/polestar/runWithTimeout"
import { ServerError, toServerError } from "server/ServerError"
import { Session } from "server/session/TokenCipher"

const MAX_CACHED_ACCOUNTS = 10_000

export class CarService {
    private readonly carsByAccountId: LRUCache<string, Car[]>

    constructor(
        private readonly grpc: GrpcClient,
        private readonly imageConfig: ImageConfig | undefined,
        private readonly monitor: MakerCallMonitor,
        private readonly timings: Timings,
        private readonly log: FailureLog
    ) {
        this.carsByAccountId = new LRUCache({ max: MAX_CACHED_ACCOUNTS, ttl: timings.carListLifetimeMs, ttlAutopurge: true })
    }

    async listCars(session: Session): Promise<Car[]> {
        // In sequence, so that a rate limit or a rejected token also prevents the image calls.
        const cars = await this.readCars(session, this.timings.makerCallTimeoutMs)
        const imageUrlsByVin = await this.findImageUrls(session)

        return cars.map((car) => ({ ...car, imageUrl: imageUrlsByVin?.get(car.vin) ?? null }))
    }

    /** Rejects with `carNotFound` unless the maker lists `vin` for the account. The result has no image. */
    async getCar(session: Session, vin: string): Promise<Car> {
        const cars = await this.readCars(session, this.timings.secondaryCallTimeoutMs)
        const car = cars.find((candidate) => candidate.vin === vin)

        if (car === undefined) {
            throw new ServerError("carNotFound", "The account has no car with this vin")
        }

        return car
    }

    /** Like `getCar`, but makes no call if the account's recent list has `vin`. The maker still checks ownership on each call for the car. */
    async getRecentCar(session: Session, vin: string): Promise<Car> {
        return this.carsByAccountId.get(session.accountId)?.find((car) => car.vin === vin) ?? this.getCar(session, vin)
    }

    private async readCars(session: Session, timeoutMs: number): Promise<Car[]> {
        const { cars } = await runWithTimeout(timeoutMs, (signal) => this.grpc.readResponse(CarInformation.method.getMyCars, {}, { session, signal }))

        // No call can address a car without a valid VIN, such as an order that is not built yet.
        const addressableCars = cars.flatMap(({ details, registrationPlate }) =>
            details && vinSchema.safeParse(details.vin).success ? [decodeCar(details, registrationPlate)] : []
        )

        this.carsByAccountId.set(session.accountId, addressableCars)

        return addressableCars
    }

    private async findImageUrls({ imageAccessToken }: Session): Promise<Map<string, string | undefined> | undefined> {
        if (this.imageConfig === undefined || imageAccessToken === undefined) {
            return undefined
        }

        return fetchImageUrls(this.imageConfig, this.monitor, imageAccessToken, AbortSignal.timeout(this.timings.secondaryCallTimeoutMs), (error) =>
            logFailure(this.log, toServerError(error), "Car image lookup failed")
        )
    }
}
