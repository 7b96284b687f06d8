import { Credentials, Tokens } from "models/auth"
import { Car } from "models/car"
import { CarStateUpdate, StateGroup } from "models/carState"
import { ServerTimeSample } from "models/clockOffset"
import { CommandRequest, CommandResult } from "models/command"
import { StationList, StationSearch } from "models/station"
import { ApiError } from "services/api/ApiError"
import { Disposer } from "utils/types"

export type ServerTimeListener = (sample: ServerTimeSample) => void

export interface LiveStreamListener {
    onState(update: CarStateUpdate): void
    /** Until the first call, every sync group counts as streaming. */
    onStreamingGroups(groups: StateGroup[]): void
    onCommandResult(result: CommandResult): void
    /** Called once when an open stream ends for any reason other than its abort signal. */
    onClose(error: ApiError): void
}

/** Ursa's backend. Every call rejects with an `ApiError`; a rejected token has the code `invalidToken`. */
export interface Api {
    signIn(credentials: Credentials): Promise<Tokens>
    /** The scope is that of `refreshToken`. `backgroundRefreshToken` accompanies a full token, because it may hold a newer maker token. */
    refreshTokens(refreshToken: string, backgroundRefreshToken?: string): Promise<Tokens>
    signOut(refreshToken: string, backgroundRefreshToken?: string): Promise<void>
    getCars(accessToken: string): Promise<Car[]>
    /** A full sync, or with `groups` a targeted refresh. */
    getCarState(accessToken: string, vin: string, groups?: StateGroup[]): Promise<CarStateUpdate>
    sendCommand(accessToken: string, vin: string, request: CommandRequest): Promise<CommandResult>
    /** Resolves as soon as the result is ready, and otherwise after `waitMs`. */
    getCommandResult(accessToken: string, vin: string, commandId: string, waitMs?: number): Promise<CommandResult>
    getStations(accessToken: string, vin: string, search: StationSearch): Promise<StationList>
    /** Resolves when the server is ready to stream. Aborting `signal` closes the stream. */
    openLiveStream(accessToken: string, vin: string, listener: LiveStreamListener, signal: AbortSignal): Promise<void>
    /** Calls `listener` with the `Date` header of each response, before its call settles. */
    subscribeToServerTime(listener: ServerTimeListener): Disposer
}
