import { DescMessage, DescMethodServerStreaming, DescMethodUnary, Message, MessageInitShape, toBinary } from "@bufbuild/protobuf"
import { GenMessage } from "@bufbuild/protobuf/codegenv2"
import { ConnectRouter, HandlerContext } from "@connectrpc/connect"
import { compressionGzip } from "@connectrpc/connect-node"
import { CarCommand } from "dev/car/commandEffects"
import { SimulatedCar } from "dev/car/SimulatedCar"
import { CommandBehavior, SimulatedCommandStatus } from "dev/simulator/faults"
import { authorizeCar } from "dev/simulator/grpc/authorization"
import { SimulatorControl } from "dev/simulator/SimulatorControl"
import { once } from "node:events"
import { setTimeout as sleep } from "node:timers/promises"
import { OverrideResponseSchema, ResultStatus } from "server/polestar/generated/charge_now_pb"
import { InvocationResponseSchema, InvocationStatus, LockResponseSchema } from "server/polestar/generated/invocation_pb"
import { EnvelopeRequestSchema, SetterStatus } from "server/polestar/generated/chronos_pb"

const NON_REJECTING_STATUSES: SimulatedCommandStatus[] = ["accepted", "delivered", "success", "responseTimeout"]

/** The invocation service and the charging settings use different enums. */
const WIRE_STATUSES: Record<SimulatedCommandStatus, { invocation: InvocationStatus; setter: SetterStatus }> = {
    accepted: { invocation: InvocationStatus.ACCEPTED, setter: SetterStatus.SENT },
    delivered: { invocation: InvocationStatus.DELIVERED, setter: SetterStatus.DELIVERED },
    success: { invocation: InvocationStatus.SUCCESS, setter: SetterStatus.SYNCED },
    responseTimeout: { invocation: InvocationStatus.RESPONSE_TIMEOUT, setter: SetterStatus.SENT },
    carOffline: { invocation: InvocationStatus.CAR_OFFLINE, setter: SetterStatus.CAR_OFFLINE },
    carError: { invocation: InvocationStatus.CAR_ERROR, setter: SetterStatus.CAR_ERROR },
    blockedByPrivacy: { invocation: InvocationStatus.BLOCKED_BY_PRIVACY, setter: SetterStatus.ERROR },
    blockedByUsageMode: { invocation: InvocationStatus.BLOCKED_BY_USAGE_MODE, setter: SetterStatus.ERROR },
    conflict: { invocation: InvocationStatus.CONFLICT, setter: SetterStatus.ERROR }
}

/** The maker compresses its command responses. */
const GZIP_OPTIONS = { acceptCompression: [compressionGzip], compressMinBytes: 0 }

type CommandMessage = Message & { request?: { vin: string } }

/** Returns null for a request that the maker acknowledges and the car ignores. */
type RequestDecoder<Request> = (request: Request) => CarCommand | null

/** Adds one of the maker's command methods to `router`. */
export type CommandRoute = (router: ConnectRouter, control: SimulatorControl) => void

/** Resolves, after the car has acted, with the statuses that follow `accepted`. It runs to its end even if the caller disconnects. */
const executeCommand = async (car: SimulatedCar, command: CarCommand | null, behavior: CommandBehavior): Promise<SimulatedCommandStatus[]> => {
    const { statuses, delayMs, hasEffect, lockError } = behavior
    const laterStatuses = statuses.slice(1)

    car.isExecutingCommand = true
    await sleep(delayMs, undefined, { ref: false })
    car.isExecutingCommand = false

    if (command === null || !hasEffect || lockError !== 0 || !statuses.every((status) => NON_REJECTING_STATUSES.includes(status))) {
        return laterStatuses
    }

    switch (car.applyCommand(command)) {
        case "success":
        case "synced":
            return laterStatuses
        case "delivered":
            return laterStatuses.filter((status) => status !== "success")
        case "none":
            return []
        case "carOffline":
            return ["carOffline"]
    }
}

/** Authorizes and records `request`, starts `command`, and yields the statuses of `control.commandBehavior`. */
async function* streamStatuses(
    control: SimulatorControl,
    request: CommandMessage,
    command: CarCommand | null,
    context: HandlerContext
): AsyncGenerator<SimulatedCommandStatus> {
    const car = authorizeCar(control, request.request?.vin, context)
    const behavior = control.commandBehavior
    const firstStatuses: SimulatedCommandStatus[] = car.isExecutingCommand ? ["conflict"] : behavior.statuses.slice(0, 1)
    const laterStatuses = firstStatuses[0] === "accepted" ? executeCommand(car, command, behavior) : []
    const requestHex = Buffer.from(toBinary(context.method.input, request)).toString("hex")

    control.commands.push({ vin: car.definition.vin, method: context.method.name, requestHex })

    yield* firstStatuses
    yield* await laterStatuses
}

/** An invocation's call stays open after its last status, unless `commandBehavior.endsStream` is set. */
export const defineInvocation =
    <Request extends CommandMessage>(
        method: DescMethodServerStreaming<GenMessage<Request>, typeof InvocationResponseSchema | typeof LockResponseSchema>,
        decodeRequest: RequestDecoder<Request>
    ): CommandRoute =>
    (router, control) => {
        async function* handleCall(request: Request, context: HandlerContext) {
            const { endsStream, lockError } = control.commandBehavior

            for await (const status of streamStatuses(control, request, decodeRequest(request), context)) {
                yield { response: { status: WIRE_STATUSES[status].invocation }, ...(status === "success" && lockError !== 0 && { lockError }) }
            }

            if (!endsStream && !context.signal.aborted) {
                await once(context.signal, "abort")
            }
        }

        router.rpc(method, handleCall, GZIP_OPTIONS)
    }

/** A setter's call always ends after its last status, because a unary client waits for the trailers. */
export const defineSetter =
    <Request extends CommandMessage, Output extends DescMessage>(
        method: DescMethodServerStreaming<GenMessage<Request>, Output>,
        decodeRequest: RequestDecoder<Request>,
        encodeResponse: (status: SetterStatus) => MessageInitShape<Output>
    ): CommandRoute =>
    (router, control) => {
        async function* handleCall(request: Request, context: HandlerContext) {
            for await (const status of streamStatuses(control, request, decodeRequest(request), context)) {
                yield encodeResponse(WIRE_STATUSES[status].setter)
            }
        }

        router.rpc(method, handleCall)
    }

/** A schedule override is answered once, when the cloud has accepted it and before the car acts. */
export const defineOverride =
    (method: DescMethodUnary<typeof EnvelopeRequestSchema, typeof OverrideResponseSchema>, command: CarCommand): CommandRoute =>
    (router, control) => {
        router.rpc(method, async (request, context) => {
            const { value: status } = await streamStatuses(control, request, command, context).next()

            return { status: NON_REJECTING_STATUSES.includes(status) ? ResultStatus.SUCCESS : ResultStatus.INTERNAL_ERROR }
        })
    }
