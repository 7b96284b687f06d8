import { CommandRegistry } from "server/commands/CommandRegistry"
import { Timings } from "server/limits"
import { Polestar } from "server/polestar/createPolestar"
import { SessionService } from "server/session/SessionService"
import { StationIndex } from "server/stations/StationIndex"

export interface RouteDependencies {
    polestar: Polestar
    sessions: SessionService
    commands: CommandRegistry
    stationIndex: StationIndex | undefined
    timings: Timings
}
