import { CommandRegistry } from "server/commands/CommandRegistry"
import { Timings } from "server/limits"
import { Metrics } from "server/metrics/Metrics"
import { Polestar } from "server/polestar/createPolestar"
import { SignInLimiter } from "server/rateLimits/SignInLimiter"
import { SessionService } from "server/session/SessionService"
import { BackgroundTasks } from "server/sharedState/BackgroundTasks"
import { SharedState } from "server/sharedState/SharedState"
import { StationIndex } from "server/stations/StationIndex"

export interface RouteDependencies {
    polestar: Polestar
    sessions: SessionService
    signInLimiter: SignInLimiter
    sharedState: SharedState
    /** Whether other processes can share `sharedState`, and continue when this one stops. */
    isClustered: boolean
    tasks: BackgroundTasks
    commands: CommandRegistry
    stationIndex: StationIndex | undefined
    timings: Timings
    metrics: Metrics
    shutdownSignal: AbortSignal | undefined
}
