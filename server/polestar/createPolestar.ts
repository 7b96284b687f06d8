import { FastifyBaseLogger } from "fastify"
import { PolestarConfig } from "server/config"
import { Timings } from "server/limits"
import { CarService } from "server/polestar/cars/CarService"
import { CommandSender } from "server/polestar/commands/CommandSender"
import { ConnectionPool } from "server/polestar/grpc/ConnectionPool"
import { GrpcClient } from "server/polestar/grpc/GrpcClient"
import { IdentityService } from "server/polestar/identity/IdentityService"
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

export const createPolestar = (config: PolestarConfig, sharedState: SharedState, timings: Timings, log: FastifyBaseLogger): Polestar => {
    const rateLimits = new RateLimitTracker(sharedState)
    const grpc = new GrpcClient(new ConnectionPool(config.discoveryUrl, config.userAgent), rateLimits, log)
    const cars = new CarService(grpc, config.images, timings, log)

    return {
        identity: new IdentityService(config, rateLimits, timings, log),
        cars,
        stateReader: new StateReader(grpc, cars, timings),
        stateStreamer: new StateStreamer(grpc, timings),
        commands: new CommandSender(grpc, cars, timings),
        close: () => grpc.close()
    }
}
