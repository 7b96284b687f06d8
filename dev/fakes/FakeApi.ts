import { CAR_A, CAR_A_READINGS, CAR_B, CAR_B_READINGS, FAKE_CREDENTIALS, STATION_LIST } from "dev/fakes/cannedData"
import { FakeCar, getCommandEffect } from "dev/fakes/FakeCar"
import { ApiCall, FakeTransport } from "dev/fakes/FakeTransport"
import { Credentials, Tokens } from "models/auth"
import { Car } from "models/car"
import { CarReadings, CarStateUpdate, STATE_GROUPS, StateGroup } from "models/carState"
import { CommandRequest, CommandResult } from "models/command"
import { CommandRejectionCode } from "models/errorCode"
import { Position } from "models/position"
import { StationList } from "models/station"
import { EpochMs, HOUR_MS, SECOND_MS, toIsoTime } from "models/time"
import { Api, LiveStreamListener } from "services/api/Api"
import { ApiError, ApiErrorCode } from "services/api/ApiError"

/**
 * What follows an accepted command after `commandDelayMs`:
 * - `applied`: the car reports its new readings, and the maker reports success.
 * - `confirmed`, `delivered`: the maker reports that, and no reading changes.
 * - `ignored`: nothing.
 */
type CommandOutcome = "applied" | "confirmed" | "delivered" | "ignored" | CommandRejectionCode

/** An in-memory backend for one account with two cars. */
export class FakeApi extends FakeTransport implements Api {
    accountId = "account-1"
    cars: Car[] = [CAR_A, CAR_B]
    stationList = STATION_LIST
    /** The groups that are left out of every state response. */
    failingGroups: StateGroup[] = []
    commandOutcome: CommandOutcome = "applied"
    commandDelayMs = 2 * SECOND_MS
    readonly streams = new Set<{ vin: string; listener: LiveStreamListener }>()

    private readonly carByVin: Record<string, FakeCar> = {}
    private readonly resultById = new Map<string, CommandResult>()
    private readonly accessTokens = new Set<string>()
    private readonly unusedRefreshTokens = new Set<string>()
    private tokenCount = 0

    constructor(network: { isOnline: boolean }) {
        super(network)
        this.reportReadings(CAR_A.vin, CAR_A_READINGS)
        this.reportReadings(CAR_B.vin, CAR_B_READINGS)
    }

    /** Changes a car's readings and sends their groups to its open streams. */
    reportReadings(vin: string, readings: Partial<CarReadings>, reportedAt: EpochMs = Date.now()): void {
        const groups = this.getCar(vin).reportReadings(readings, reportedAt)

        groups.forEach((group) => this.notifyStreams(vin, (listener) => listener.onState(this.getCar(vin).createUpdate([group], "live"))))
    }

    expireAccessTokens(): void {
        this.accessTokens.clear()
        this.dropStreams("invalidToken")
    }

    /** Ends the session: the next refresh is rejected too. */
    revokeTokens(): void {
        this.unusedRefreshTokens.clear()
        this.expireAccessTokens()
    }

    dropStreams(code: ApiErrorCode = "noConnection"): void {
        const streams = [...this.streams]

        this.streams.clear()
        streams.forEach(({ listener }) => listener.onClose(new ApiError(code)))
    }

    signIn({ email, password }: Credentials): Promise<Tokens> {
        return this.handleCall({ method: "signIn" }, () =>
            this.issueTokens(email === FAKE_CREDENTIALS.email && password === FAKE_CREDENTIALS.password, "invalidCredentials")
        )
    }

    refreshTokens(token: string): Promise<Tokens> {
        return this.handleCall({ method: "refreshTokens", token }, () => this.issueTokens(this.unusedRefreshTokens.delete(token), "invalidToken"))
    }

    async signOut(token: string): Promise<void> {
        await this.handleCall({ method: "signOut", token }, () => this.unusedRefreshTokens.delete(token))
    }

    getCars(token: string): Promise<Car[]> {
        return this.handleAuthorizedCall({ method: "getCars", token }, () => [...this.cars])
    }

    getCarState(token: string, vin: string, groups?: StateGroup[]): Promise<CarStateUpdate> {
        const readGroups = (groups ?? STATE_GROUPS).filter((group) => !this.failingGroups.includes(group))

        return this.handleAuthorizedCall({ method: "getCarState", token, vin, groups }, () => this.getCar(vin).createUpdate(readGroups, "sync"))
    }

    sendCommand(token: string, vin: string, request: CommandRequest): Promise<CommandResult> {
        return this.handleAuthorizedCall({ method: "sendCommand", token, vin, request }, () => {
            const result: CommandResult = { id: request.id, status: "sent", sentAt: toIsoTime(Date.now()), isDelivered: false, error: null }

            this.resultById.set(result.id, result)
            setTimeout(() => this.finishCommand(vin, request, result), this.commandDelayMs)

            return result
        })
    }

    getCommandResult(token: string, vin: string, commandId: string): Promise<CommandResult> {
        return this.handleAuthorizedCall(
            { method: "getCommandResult", token, vin },
            () => this.resultById.get(commandId) ?? new ApiError("commandNotFound")
        )
    }

    getStations(token: string, vin: string, position: Position): Promise<StationList> {
        return this.handleAuthorizedCall({ method: "getStations", token, vin, position }, () => this.stationList)
    }

    openLiveStream(token: string, vin: string, listener: LiveStreamListener, signal: AbortSignal): Promise<void> {
        const stream = { vin, listener }

        return this.handleAuthorizedCall({ method: "openLiveStream", token, vin }, () => {
            if (!signal.aborted) {
                this.streams.add(stream)
                signal.addEventListener("abort", () => this.streams.delete(stream))
            }
        })
    }

    private handleAuthorizedCall<Result>(call: ApiCall & { token: string }, respond: () => Result | ApiError): Promise<Result> {
        return this.handleCall(call, () => (this.accessTokens.has(call.token) ? respond() : new ApiError("invalidToken")))
    }

    private issueTokens(isAllowed: boolean, refusalCode: ApiErrorCode): Tokens | ApiError {
        if (!isAllowed) {
            return new ApiError(refusalCode)
        }

        this.tokenCount += 1
        const [accessToken, refreshToken] = [`access-${this.tokenCount}`, `refresh-${this.tokenCount}`]

        this.accessTokens.add(accessToken)
        this.unusedRefreshTokens.add(refreshToken)

        return { accountId: this.accountId, accessToken, refreshToken, expiresAt: toIsoTime(Date.now() + HOUR_MS) }
    }

    private finishCommand(vin: string, request: CommandRequest, sentResult: CommandResult): void {
        const outcome = this.commandOutcome
        const result = { ...sentResult, isDelivered: outcome !== "ignored" }

        if (outcome === "applied") {
            this.reportReadings(vin, getCommandEffect(request))
        }

        if (outcome === "applied" || outcome === "confirmed") {
            result.status = "confirmed"
        } else if (outcome !== "delivered" && outcome !== "ignored") {
            Object.assign(result, { status: "failed", error: outcome })
        }

        this.resultById.set(result.id, result)
        this.notifyStreams(vin, (listener) => listener.onCommandResult(result))
    }

    private getCar(vin: string): FakeCar {
        return (this.carByVin[vin] ??= new FakeCar(vin))
    }

    private notifyStreams(vin: string, notify: (listener: LiveStreamListener) => void): void {
        this.streams.forEach((stream) => stream.vin === vin && notify(stream.listener))
    }
}
