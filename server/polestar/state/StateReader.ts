import { CarStateUpdate, STATE_GROUPS, StateGroup } from "models/carState"
import { Timings } from "server/limits"
import { CarService } from "server/polestar/cars/CarService"
import { GrpcClient } from "server/polestar/grpc/GrpcClient"
import { isTransientError, MakerRefusalError } from "server/polestar/grpc/grpcErrors"
import { buildStateUpdate } from "server/polestar/state/GroupReport"
import { readParkedPosition, STATE_SOURCES } from "server/polestar/state/stateSources"
import { runWithTimeout } from "server/polestar/runWithTimeout"
import { Session } from "server/session/TokenCipher"

const FULL_SYNC_READERS = [...STATE_GROUPS.map((group) => STATE_SOURCES[group].readReport), readParkedPosition]

export class StateReader {
    constructor(
        private readonly grpc: GrpcClient,
        private readonly cars: CarService,
        private readonly timings: Timings
    ) {}

    /**
     * Reads `groups`, or all of them, in parallel, and leaves out those that fail.
     * Each call carries the account's own token, so the maker enforces ownership without an extra round trip.
     */
    async readState(session: Session, vin: string, groups?: StateGroup[]): Promise<CarStateUpdate> {
        const readers = groups?.map((group) => STATE_SOURCES[group].readReport) ?? FULL_SYNC_READERS
        const results = await Promise.allSettled(
            readers.map((readReport) => runWithTimeout(this.timings.makerCallTimeoutMs, (signal) => readReport(this.grpc, { session, vin, signal })))
        )
        const reports = results.flatMap((result) => (result.status === "fulfilled" && result.value ? [result.value] : []))
        const errors = results.flatMap((result): unknown[] => (result.status === "rejected" ? [result.reason] : []))

        if (reports.length === 0 && errors.length > 0) {
            const failures = errors.filter((error) => !(error instanceof MakerRefusalError))

            if (failures.length > 0) {
                // A rejected token or a rate limit tells the app more than an outage does.
                throw failures.find((error) => !isTransientError(error)) ?? failures[0]
            }

            // The maker refuses reads both for another account's car and for a car on order.
            await this.cars.getCar(session, vin)
        }

        return buildStateUpdate(vin, "sync", reports)
    }
}
