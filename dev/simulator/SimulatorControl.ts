import { AccountDefinition } from "dev/car/definitions"
import { SimulatedCar } from "dev/car/SimulatedCar"
import { CallTarget, CommandBehavior, DEFAULT_COMMAND_BEHAVIOR, Fault } from "dev/simulator/faults"
import { TokenIssuer, TokenKind } from "dev/simulator/TokenIssuer"
import { CarReadings, StateGroup } from "models/carState"
import { EpochMs } from "models/time"

export interface RecordedCall {
    target: CallTarget
    /** A gRPC method's name or an HTTP route. */
    method: string
}

interface RecordedCommand {
    vin: string
    method: string
    requestHex: string
}

interface OpenStream {
    target: CallTarget
    reset(): void
}

/** The simulated maker's state, and the operations that tests and the control endpoint perform on it. */
export class SimulatorControl {
    /** Every call that arrived, including those that a fault then affected. */
    readonly calls: RecordedCall[] = []
    /** The commands that passed authorization. */
    readonly commands: RecordedCommand[] = []
    /** The gRPC calls in progress. */
    readonly openStreams = new Set<OpenStream>()
    readonly tokens = new TokenIssuer()
    commandBehavior = DEFAULT_COMMAND_BEHAVIOR
    private readonly accountsByEmail = new Map<string, AccountDefinition>()
    private readonly carsByVin = new Map<string, SimulatedCar>()
    private faults: Fault[] = []

    /** Adds an account, or replaces the one with the same email. Its cars start from their definitions. */
    setAccount(account: AccountDefinition): void {
        this.accountsByEmail.set(account.email, account)
        account.cars.forEach((definition) => this.carsByVin.set(definition.vin, new SimulatedCar(definition)))
    }

    findAccount(email: string): AccountDefinition | undefined {
        return this.accountsByEmail.get(email)
    }

    getCar(vin: string): SimulatedCar {
        const car = this.carsByVin.get(vin)

        if (car === undefined) {
            throw new RangeError(`The simulator has no car with vin ${vin}`)
        }

        return car
    }

    /** The car reports each group that `changes` touches. A `null` reading is left out of its messages. */
    updateCar(vin: string, changes: Partial<CarReadings>, reportedAt?: EpochMs): void {
        this.getCar(vin).reportReadings(changes, reportedAt)
    }

    /** The maker answers for `group` without a payload, until the car reports it again. */
    removePayload(vin: string, group: StateGroup): void {
        delete this.getCar(vin).reportedAtByGroup[group]
    }

    /** Charges, drives and heats the cars as `elapsedMs` would. */
    advanceCars(elapsedMs: number): void {
        this.carsByVin.forEach((car) => car.advanceTime(elapsedMs))
    }

    /** Properties that `behavior` omits return to their defaults. */
    setCommandBehavior(behavior: Partial<CommandBehavior>): void {
        this.commandBehavior = { ...DEFAULT_COMMAND_BEHAVIOR, ...behavior }
    }

    /** The most recently added fault that matches a call applies to it. */
    addFault(fault: Fault): void {
        this.faults.unshift({ ...fault })
    }

    clearFaults(): void {
        this.faults = []
    }

    /** Resets the open gRPC streams of `target`, or all of them. */
    dropStreams(target?: CallTarget): void {
        for (const stream of this.openStreams) {
            if (target === undefined || stream.target === target) {
                stream.reset()
            }
        }
    }

    expireTokens(kind: TokenKind): void {
        this.tokens.expireTokens(kind)
    }

    countCalls(target?: CallTarget): number {
        return this.calls.filter((call) => target === undefined || call.target === target).length
    }

    /** Records `call` and returns the fault that applies to it. */
    recordCall(call: RecordedCall): Fault | undefined {
        const fault = this.faults.find(({ targets, count }) => count !== 0 && (targets?.includes(call.target) ?? true))

        this.calls.push(call)

        if (fault?.count !== undefined) {
            fault.count--
        }

        return fault
    }
}
