import { CarStateUpdate, STATE_GROUPS, StateGroup } from "models/carState"
import { Timings } from "server/limits"
import { CarService } from "server/polestar/cars/CarService"
import { GrpcClient } from "server/polestar/grpc/GrpcClient"
import { isTransientError, MakerRefusalError } from "server/polestar/grpc/grpcErrors"
import { buildStateUpdate, GroupReport } from "server/polestar/state/GroupReport"
import { readParkedPosition, ReportReader, STATE_SOURCES } from "server/polestar/state/stateSources"
import { runWithTimeout } from "server/polestar/runWithTimeout"
import { Session } from "server/session/TokenCipher"

interface GroupRead {
    group: StateGroup
    readReport: ReportReader
}

const createRead = (group: StateGroup): GroupRead => ({ group, readReport: STATE_SOURCES[group].readReport })

/** The location takes two calls: the last known position and the parked one. */
export const createReads = (groups: StateGroup[]): GroupRead[] =>
    groups.includes("location") ? [...groups.map(createRead), { group: "location", readReport: readParkedPosition }] : groups.map(createRead)

/** A refusal means that the car does not have the group. */
const isFailure = (result: PromiseSettledResult<unknown> | undefined): result is PromiseRejectedResult =>
    result?.status === "rejected" && !(result.reason instanceof MakerRefusalError)

export class StateReader {
    constructor(
        private readonly grpc: GrpcClient,
        private readonly cars: CarService,
        private readonly timings: Timings
    ) {}

    /**
     * Reads `groups` in parallel, and names those that fail in `failedGroups`.
     * Each call carries the account's own token, so the maker enforces ownership without an extra round trip.
     */
    async readState(session: Session, vin: string, groups = STATE_GROUPS): Promise<CarStateUpdate> {
        const reads = createReads(groups)
        const results = await Promise.allSettled(reads.map((read) => this.runRead(session, vin, read)))
        const reports = results.flatMap((result) => (result.status === "fulfilled" && result.value ? [result.value] : []))

        if (reports.length === 0 && results.some(({ status }) => status === "rejected")) {
            const errors = results.filter(isFailure).map(({ reason }): unknown => reason)

            if (errors.length > 0) {
                // A rejected token or a rate limit tells the app more than an outage does.
                throw errors.find((error) => !isTransientError(error)) ?? errors[0]
            }

            // The maker refuses reads both for another account's car and for a car on order.
            await this.cars.getCar(session, vin)
        }

        const update = buildStateUpdate(vin, "sync", reports)
        const failedReads = reads.filter(({ group }, index) => isFailure(results[index]) && !(group in update.reportedAtByGroup))

        return { ...update, failedGroups: [...new Set(failedReads.map(({ group }) => group))] }
    }

    runRead(session: Session, vin: string, { readReport }: GroupRead): Promise<GroupReport | undefined> {
        return runWithTimeout(this.timings.makerCallTimeoutMs, (signal) => readReport(this.grpc, { session, vin, signal }))
    }
}
