import { Acknowledgement } from "dev/car/commandEffects"
import { AccountDefinition, CarDefinition } from "dev/car/definitions"
import { TWO_CAR_ACCOUNT } from "dev/car/fixtures"
import { SimulatedCar } from "dev/car/SimulatedCar"
import { STATION_LIST } from "dev/fakes/cannedData"
import { createCarListEntry } from "dev/fakes/createCarListEntry"
import { createStateUpdate } from "dev/fakes/createStateUpdate"
import { FakeSessions } from "dev/fakes/FakeSessions"
import { ApiCall, FakeTransport } from "dev/fakes/FakeTransport"
import { findCommandError } from "dev/fakes/findCommandError"
import { Credentials, Tokens } from "models/auth"
import { Car } from "models/car"
import { CarReadings, CarStateUpdate, STATE_GROUPS, StateGroup } from "models/carState"
import { CommandRequest, CommandResult } from "models/command"
import { isResultReady } from "models/commandDefinitions"
import { CommandRejectionCode } from "models/errorCode"
import { getStationRankKw, MAX_STATION_COUNT, StationList, StationSearch } from "models/station"
import { EpochMs, SECOND_MS, toIsoTime } from "models/time"
import { Api, LiveStreamListener } from "services/api/Api"
import { ApiError, ApiErrorCode } from "services/api/ApiError"

/**
 * What follows an accepted command after `commandDelayMs`:
 * - `applied`: the car model applies the command and decides whether it is confirmed or only delivered.
 * - `confirmed`, `delivered`: the maker reports that, and no reading changes.
 * - `ignored`: nothing.
 */
type CommandOutcome = "applied" | "confirmed" | "delivered" | "ignored" | CommandRejectionCode

const OUTCOME_BY_ACKNOWLEDGEMENT = {
    success: "confirmed",
    synced: "delivered",
    delivered: "delivered",
    none: "ignored",
    carOffline: "carOffline"
} as const satisfies Record<Acknowledgement, CommandOutcome>

const getResultChanges = (outcome: Exclude<CommandOutcome, "applied">): Partial<CommandResult> => {
    switch (outcome) {
        case "confirmed":
            return { status: "confirmed", isDelivered: true }
        case "delivered":
            return { isDelivered: true }
        case "ignored":
            return {}
        default:
            return { status: "failed", error: outcome }
    }
}

/** An in-memory backend for one account. */
export class FakeApi extends FakeTransport implements Api {
    accountId = "account-1"
    /** A car that a test adds here has no readings until `reportReadings` gives it some. */
    cars: Car[]
    stationList = STATION_LIST
    /** The groups whose reads fail. */
    failingGroups: StateGroup[] = []
    commandOutcome: CommandOutcome = "applied"
    commandDelayMs = 2 * SECOND_MS
    readonly sessions = new FakeSessions(this)
    readonly streams = new Set<{ token: string; vin: string; listener: LiveStreamListener }>()

    private readonly carsByVin = new Map<string, SimulatedCar>()
    private readonly resultById = new Map<string, CommandResult>()
    /** Each promise resolves when its command's result is ready. */
    private readonly readinessById = new Map<string, Promise<void>>()
    private streamingGroups: StateGroup[] = STATE_GROUPS

    constructor(
        network: { isOnline: boolean },
        private readonly accountDefinition: AccountDefinition = TWO_CAR_ACCOUNT
    ) {
        super(network)
        this.cars = accountDefinition.cars.map(createCarListEntry)
        accountDefinition.cars.forEach((definition) => this.addCar(definition))
    }

    getCar(vin: string): SimulatedCar {
        return this.carsByVin.get(vin) ?? this.addCar({ vin, modelName: "Polestar" })
    }

    /** Changes a car's readings and sends their groups to its open streams. */
    reportReadings(vin: string, readings: Partial<CarReadings>, reportedAt?: EpochMs): void {
        this.getCar(vin).reportReadings(readings, reportedAt)
    }

    /** Makes the car one that has never reported `group`. */
    removeReport(vin: string, group: StateGroup): void {
        delete this.getCar(vin).reportedAtByGroup[group]
    }

    /** Makes the car's later reports carry timestamps that are `errorMs` ahead of the true time. */
    setCarClockError(vin: string, errorMs: number): void {
        this.getCar(vin).clockErrorMs = errorMs
    }

    /** Makes the maker's streams of all other groups fail, while the phone's connection stays open. */
    setStreamingGroups(groups: StateGroup[]): void {
        this.streamingGroups = groups
        this.streams.forEach(({ vin, listener }) => this.startStreaming(vin, listener))
    }

    expireAccessTokens(): void {
        this.sessions.expireAccessTokens()
        this.dropStreams("invalidToken")
    }

    /** Ends the session: the next refresh is rejected too. */
    revokeTokens(): void {
        this.sessions.endAllSessions()
        this.expireAccessTokens()
    }

    dropStreams(code: ApiErrorCode = "noConnection", streams = [...this.streams]): void {
        streams.forEach((stream) => this.streams.delete(stream))
        streams.forEach(({ listener }) => listener.onClose(new ApiError(code)))
    }

    signIn({ email, password }: Credentials): Promise<Tokens> {
        return this.handleCall({ method: "signIn" }, () => {
            if (email !== this.accountDefinition.email || password !== this.accountDefinition.password) {
                return new ApiError("invalidCredentials")
            }

            return this.accountDefinition.requiredStep ? new ApiError("accountActionRequired") : this.sessions.startSession()
        })
    }

    refreshTokens(token: string, backgroundRefreshToken?: string): Promise<Tokens> {
        return this.handleCall({ method: "refreshTokens", token }, () => this.sessions.refreshTokens(token, backgroundRefreshToken))
    }

    async signOut(token: string): Promise<void> {
        await this.handleCall({ method: "signOut", token }, () => this.sessions.endSession(token))
        const refusedStreams = [...this.streams].filter((stream) => this.sessions.findRefusal(stream.token, "openLiveStream"))

        this.dropStreams("invalidToken", refusedStreams)
    }

    getCars(token: string): Promise<Car[]> {
        return this.handleAuthorizedCall({ method: "getCars", token }, () => [...this.cars])
    }

    getCarState(token: string, vin: string, groups?: StateGroup[]): Promise<CarStateUpdate> {
        return this.handleCarCall({ method: "getCarState", token, vin, groups }, () => this.readState(vin, groups ?? STATE_GROUPS))
    }

    sendCommand(token: string, vin: string, request: CommandRequest): Promise<CommandResult> {
        return this.handleCarCall(
            { method: "sendCommand", token, vin, request },
            (listedCar) => this.resultById.get(request.id) ?? this.startCommand(listedCar, request)
        )
    }

    async getCommandResult(token: string, vin: string, commandId: string, waitMs = 0): Promise<CommandResult> {
        const result = await this.handleAuthorizedCall(
            { method: "getCommandResult", token, vin },
            () => this.resultById.get(commandId) ?? new ApiError("commandNotFound")
        )

        if (waitMs > 0) {
            await new Promise<void>((resolve) => {
                const timer = setTimeout(resolve, waitMs)

                this.readinessById
                    .get(commandId)
                    ?.then(resolve)
                    .finally(() => clearTimeout(timer))
            })
        }

        return this.resultById.get(commandId) ?? result
    }

    getStations(token: string, vin: string, search: StationSearch): Promise<StationList> {
        return this.handleAuthorizedCall({ method: "getStations", token, vin, search }, () => ({
            ...this.stationList,
            stations: this.stationList.stations.filter((station) => getStationRankKw(station) >= search.minPowerKw).slice(0, MAX_STATION_COUNT)
        }))
    }

    async openLiveStream(token: string, vin: string, listener: LiveStreamListener, signal: AbortSignal): Promise<void> {
        const stream = { token, vin, listener }

        await this.handleAuthorizedCall({ method: "openLiveStream", token, vin }, () => {
            // The client reports every close code except that of a rejected token as `noConnection`.
            if (!this.cars.some((car) => car.vin === vin)) {
                return new ApiError("noConnection")
            }

            if (!signal.aborted) {
                this.streams.add(stream)
                signal.addEventListener("abort", () => this.streams.delete(stream))
            }
        })

        if (this.streams.has(stream)) {
            this.startStreaming(vin, listener)
        }
    }

    private readState(vin: string, groups: StateGroup[]): CarStateUpdate | ApiError {
        const failedGroups = groups.filter((group) => this.failingGroups.includes(group))
        const readGroups = groups.filter((group) => !failedGroups.includes(group))
        const update = createStateUpdate(this.getCar(vin), readGroups, "sync")

        return failedGroups.length > 0 && Object.keys(update.reportedAtByGroup).length === 0
            ? new ApiError("makerUnavailable")
            : { ...update, failedGroups }
    }

    /** A stream starts with the last report of each group. */
    private startStreaming(vin: string, listener: LiveStreamListener): void {
        listener.onStreamingGroups(this.streamingGroups)
        STATE_GROUPS.forEach((group) => this.streamReport(this.getCar(vin), group, listener))
    }

    private streamReport(car: SimulatedCar, group: StateGroup, listener: LiveStreamListener): void {
        if (this.streamingGroups.includes(group) && car.getReport(group)) {
            listener.onState(createStateUpdate(car, [group], "live"))
        }
    }

    private handleAuthorizedCall<Result>(call: ApiCall & { token: string }, respond: () => Result | ApiError): Promise<Result> {
        return this.handleCall(call, () => this.sessions.findRefusal(call.token, call.method) ?? respond())
    }

    private handleCarCall<Result>(call: ApiCall & { token: string; vin: string }, respond: (listedCar: Car) => Result | ApiError): Promise<Result> {
        const listedCar = this.cars.find(({ vin }) => vin === call.vin)

        return this.handleAuthorizedCall(call, () => (listedCar ? respond(listedCar) : new ApiError("carNotFound")))
    }

    private startCommand({ vin, capabilities }: Car, request: CommandRequest): CommandResult | ApiError {
        const car = this.getCar(vin)
        const errorCode = findCommandError(request, car, capabilities)

        if (errorCode) {
            return new ApiError(errorCode)
        }

        const result: CommandResult = { id: request.id, status: "sent", sentAt: toIsoTime(this.getServerTime()), isDelivered: false, error: null }

        car.isExecutingCommand = true
        this.resultById.set(result.id, result)
        this.readinessById.set(
            result.id,
            new Promise((resolve) =>
                setTimeout(() => isResultReady(request.type, this.finishCommand(car, request, result)) && resolve(), this.commandDelayMs)
            )
        )

        return result
    }

    private finishCommand(car: SimulatedCar, request: CommandRequest, sentResult: CommandResult): CommandResult {
        let outcome = this.commandOutcome

        car.isExecutingCommand = false

        if (outcome === "applied") {
            outcome = OUTCOME_BY_ACKNOWLEDGEMENT[car.applyCommand(request)]
        }

        const result = { ...sentResult, ...getResultChanges(outcome) }

        this.resultById.set(result.id, result)
        this.getListeners(car.definition.vin).forEach((listener) => listener.onCommandResult(result))

        return result
    }

    private addCar(definition: CarDefinition): SimulatedCar {
        const car = new SimulatedCar(definition, () => this.getServerTime())

        car.subscribe((group) => this.getListeners(definition.vin).forEach((listener) => this.streamReport(car, group, listener)))
        this.carsByVin.set(definition.vin, car)

        return car
    }

    private getListeners(vin: string): LiveStreamListener[] {
        return [...this.streams].filter((stream) => stream.vin === vin).map(({ listener }) => listener)
    }
}
