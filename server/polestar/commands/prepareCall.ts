import { DescMessage, MessageInitShape } from "@bufbuild/protobuf"
import { GenMessage } from "@bufbuild/protobuf/codegenv2"
import { Car } from "models/car"
import { getClimateSettings } from "models/climate"
import { CommandRequest } from "models/command"
import { findTimerError, TimerAction } from "models/commandValidation"
import { buildTimerList } from "server/polestar/commands/buildTimerList"
import { CommandResponse } from "server/polestar/commands/commandProgress"
import { createClimateRequest } from "server/polestar/commands/createClimateRequest"
import { AmpLimitService } from "server/polestar/generated/amp_limit_pb"
import { ChargeNowService } from "server/polestar/generated/charge_now_pb"
import { GlobalChargeTimerService } from "server/polestar/generated/charge_timer_pb"
import { ParkingClimateTimerService, ParkingTimer } from "server/polestar/generated/climate_timer_pb"
import { HonkFlashType, InvocationService, LockType, UnlockType, WindowControlType } from "server/polestar/generated/invocation_pb"
import { SettingType, TargetSocService } from "server/polestar/generated/target_soc_pb"
import { createChronosRequest, createTimeOfDay } from "server/polestar/grpc/createChronosRequest"
import { CallContext, GrpcClient, GrpcMethod } from "server/polestar/grpc/GrpcClient"
import { mergePendingTimers } from "server/polestar/state/decoders/decodeSettings"
import { ServerError } from "server/ServerError"

/** Sends a command to the maker and yields its responses. */
export type CommandCall = (signal: AbortSignal) => AsyncGenerator<CommandResponse>

const { lock, unlock, honkFlash, windowControl, climatizationStart, climatizationStop } = InvocationService.method
const { getTimers, setTimers, deleteTimer } = ParkingClimateTimerService.method

/** Reads the timers afresh, because the car or another app may have changed them, and checks that `action` applies to them. */
const readValidatedTimers = async (grpc: GrpcClient, action: TimerAction, car: Car, context: Required<CallContext>): Promise<ParkingTimer[]> => {
    const timers = mergePendingTimers(await grpc.readResponse(getTimers, { request: createChronosRequest(car.vin) }, context))
    const errorMessage = findTimerError(action, timers, car.capabilities)

    if (errorMessage) {
        throw new ServerError("invalidRequest", errorMessage)
    }

    return timers
}

/** Translates `command` to the maker's method and request, without sending it. `context.signal` limits only the reads that this needs. */
export const prepareCall = async (grpc: GrpcClient, command: CommandRequest, car: Car, context: Required<CallContext>): Promise<CommandCall> => {
    const { vin, capabilities } = car
    const envelope = createChronosRequest(vin, command.id)
    const createCall =
        <Input extends DescMessage, Response extends CommandResponse>(
            method: GrpcMethod<Input, GenMessage<Response>>,
            request: MessageInitShape<Input>
        ): CommandCall =>
        (signal) =>
            grpc.callMethod(method, request, { ...context, signal })

    switch (command.type) {
        case "lock":
            return createCall(lock, { request: { vin }, lockType: LockType.NORMAL })
        case "unlock":
            return createCall(unlock, { request: { vin }, unlockType: UnlockType.WHOLE_CAR })
        case "boot":
            return createCall(unlock, { request: { vin }, unlockType: UnlockType.BOOT_ONLY })
        case "flash":
            return createCall(honkFlash, { request: { vin }, honkFlashType: HonkFlashType.LIGHTS })
        case "honk":
            return createCall(honkFlash, {
                request: { vin },
                honkFlashType: capabilities.canHonkWithoutLights === false ? HonkFlashType.HORN_AND_LIGHTS : HonkFlashType.HORN
            })
        case "closeWindows":
            return createCall(windowControl, { request: { vin }, windowControlType: WindowControlType.CLOSE_ALL })
        case "heat":
        case "cool":
        case "seatToggle":
            return createCall(climatizationStart, createClimateRequest(vin, getClimateSettings(command), capabilities))
        case "stopClimate":
            return createCall(climatizationStop, { request: { vin } })
        case "saveClimateTimer":
            return createCall(setTimers, {
                request: createChronosRequest(vin, command.id, command.params.utcOffsetMinutes),
                timers: buildTimerList(await readValidatedTimers(grpc, command, car, context), command.params)
            })
        case "deleteClimateTimer":
            await readValidatedTimers(grpc, command, car, context)

            return createCall(deleteTimer, { request: envelope, timerId: command.params.timerId })
        case "setChargeLimit":
            return createCall(TargetSocService.method.setTargetSoc, {
                request: envelope,
                level: command.params.targetPct,
                settingType: SettingType.CUSTOM
            })
        case "setCurrentLimit":
            return createCall(AmpLimitService.method.setAmpLimit, { request: envelope, amps: command.params.amps })
        case "setChargeSchedule": {
            const { isOn, start, stop, utcOffsetMinutes } = command.params

            return createCall(GlobalChargeTimerService.method.setGlobalChargeTimer, {
                request: createChronosRequest(vin, command.id, utcOffsetMinutes),
                timer: { start: createTimeOfDay(start, utcOffsetMinutes), stop: createTimeOfDay(stop, utcOffsetMinutes), activated: isOn }
            })
        }
        case "chargeNow":
            return createCall(ChargeNowService.method.startOverrideChargeTimer, { request: envelope })
        case "resumeSchedule":
            return createCall(ChargeNowService.method.stopOverrideChargeTimer, { request: envelope })
    }
}
