import { PolestarConfig } from "server/config"
import { Timings } from "server/limits"
import { FailureLog } from "server/logging"
import { CarService } from "server/polestar/cars/CarService"
import { CommandSender } from "server/polestar/commands/CommandSender"
import { ConnectionPool } from "server/polestar/grpc/ConnectionPool"
import { GrpcClient } from "server/polestar/grpc/GrpcClient"
import { IdentityService } from "server/polestar/identity/IdentityService"
import { MakerCall, MakerCallMonitor } from "server/polestar/MakerCallMonitor"
import { RateLimitTracker } from "server/polestar/RateLimitTracker"
import { StateReader } from "server/polestar/state/StateReader"
import { StateStreamer } from "server/polestar/state/StateStreamer"
import { SharedState } from "server/sharedState/SharedState"

/** The adapter for the maker's cloud. Its methods reject with a `ServerError`. */
export interface Polestar {
    identity: IdentityService
    cars: CarService
    stateReader: StateReader
    stateStreamer: StateStreamer
    commands: CommandSender
    close(): void
}

interface PolestarOptions {
    sharedState: SharedState
    timings: Timings
    log: FailureLog
    /** Whether a read is repeated once after a transient failure. */
    retriesReads: boolean
    onCall(call: MakerCall): void
}

export const createPolestar = (config: PolestarConfig, { sharedState, timings, log, retriesReads, onCall }: PolestarOptions): Polestar => {
    const monitor = new MakerCallMonitor(onCall)
    const rateLimits = new RateLimitTracker(sharedState)
    const grpc = new GrpcClient(new ConnectionPool(config.discoveryUrl, config.userAgent, monitor), rateLimits, monitor, log, retriesReads)
    const cars = new CarService(grpc, config.images, monitor, timings, log)

    return {
        identity: new IdentityService(config, rateLimits, monitor, timings, log),
        cars,
        stateReader: new StateReader(grpc, cars, timings),
        stateStreamer: new StateStreamer(grpc, timings),
        commands: new CommandSender(grpc, cars, timings),
        close: () => grpc.close()
    }
}
