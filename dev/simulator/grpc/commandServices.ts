import { Message, toBinary } from "@bufbuild/protobuf"
import { ConnectRouter, HandlerContext } from "@connectrpc/connect"
import { compressionGzip } from "@connectrpc/connect-node"
import { SimulatedCommandStatus } from "dev/simulator/faults"
import { authorizeCar } from "dev/simulator/grpc/authorization"
import * as effects from "dev/simulator/grpc/commandEffects"
import { SimulatedCar } from "dev/simulator/SimulatedCar"
import { SimulatorControl } from "dev/simulator/SimulatorControl"
import { CarReadings } from "models/carState"
import { once } from "node:events"
import { setTimeout as sleep } from "node:timers/promises"
import { isDeepStrictEqual } from "node:util"
import { InvocationService, InvocationStatus } from "server/polestar/generated/invocation_pb"
import { SetterStatus, TargetSocService } from "server/polestar/generated/target_soc_pb"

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

const encodeInvocation = (status: SimulatedCommandStatus) => ({ response: { status: WIRE_STATUSES[status].invocation } })
const encodeSetterResponse = (status: SimulatedCommandStatus) => ({ status: WIRE_STATUSES[status].setter })

/** Resolves, after the car has acted, with the statuses that follow `accepted`. It runs to its end even if the caller disconnects. */
const executeCommand = async (
    control: SimulatorControl,
    car: SimulatedCar,
    getChanges: () => Partial<CarReadings>
): Promise<SimulatedCommandStatus[]> => {
    const { statuses, delayMs, hasEffect } = control.commandBehavior
    const laterStatuses = statuses.slice(1)

    car.isExecutingCommand = true
    await sleep(delayMs, undefined, { ref: false })
    car.isExecutingCommand = false

    if (!hasEffect || !statuses.every((status) => NON_REJECTING_STATUSES.includes(status))) {
        return laterStatuses
    }

    const changes = getChanges()

    // A car whose locks are already as requested sends neither a new reading nor a success.
    if ("locked" in changes && isDeepStrictEqual(car.readings, { ...car.readings, ...changes })) {
        return laterStatuses.filter((status) => status !== "success")
    }

    car.reportReadings(changes)

    return laterStatuses
}

export const addCommandServices = (router: ConnectRouter, control: SimulatorControl): void => {
    const createHandler = <Request extends CommandMessage, Response>(
        getEffect: effects.CommandEffect<Request>,
        encodeStatus: (status: SimulatedCommandStatus) => Response
    ) =>
        async function* (request: Request, context: HandlerContext): AsyncGenerator<Response> {
            const car = authorizeCar(control, request.request?.vin, context)
            const { statuses, endsStream } = control.commandBehavior
            const firstStatuses: SimulatedCommandStatus[] = car.isExecutingCommand ? ["conflict"] : statuses.slice(0, 1)
            const laterStatuses = firstStatuses[0] === "accepted" ? executeCommand(control, car, () => getEffect(request, car)) : []
            const requestHex = Buffer.from(toBinary(context.method.input, request)).toString("hex")

            control.commands.push({ vin: car.definition.vin, method: context.method.name, requestHex })

            yield* firstStatuses.map(encodeStatus)
            yield* (await laterStatuses).map(encodeStatus)

            if (!endsStream && !context.signal.aborted) {
                await once(context.signal, "abort")
            }
        }

    router.service(
        InvocationService,
        {
            lock: createHandler(effects.getLockEffect, encodeInvocation),
            unlock: createHandler(effects.getUnlockEffect, encodeInvocation),
            honkFlash: createHandler(effects.getFlashEffect, encodeInvocation),
            climatizationStart: createHandler(effects.getClimateStartEffect, encodeInvocation),
            climatizationStop: createHandler(effects.getClimateStopEffect, encodeInvocation)
        },
        GZIP_OPTIONS
    )
    router.rpc(TargetSocService.method.setTargetSoc, createHandler(effects.getChargeLimitEffect, encodeSetterResponse))
}
