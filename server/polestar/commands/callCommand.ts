import { MessageInitShape } from "@bufbuild/protobuf"
import { QUICK_COOL_TEMP_C, QUICK_HEAT_TEMP_C, Seat } from "models/climate"
import { CommandRequest } from "models/command"
import { HeatingLevel } from "server/polestar/generated/common_pb"
import {
    ClimatizationStartRequestSchema,
    HonkFlashType,
    InvocationResponse,
    InvocationService,
    LockResponse,
    LockType,
    UnlockType
} from "server/polestar/generated/invocation_pb"
import { SetTargetSocResponse, SettingType, TargetSocService } from "server/polestar/generated/target_soc_pb"
import { createChronosRequest } from "server/polestar/grpc/createChronosRequest"
import { CallContext, GrpcClient } from "server/polestar/grpc/GrpcClient"

export type CommandResponse = InvocationResponse | LockResponse | SetTargetSocResponse

const createClimateRequest = (vin: string, tempC: number, heatedSeats: Seat[]): MessageInitShape<typeof ClimatizationStartRequestSchema> => {
    const getLevel = (seat: Seat): HeatingLevel => (heatedSeats.includes(seat) ? HeatingLevel.HIGH : HeatingLevel.OFF)

    return {
        request: { vin },
        start: true,
        temperatureCelsius: tempC,
        frontLeftSeat: getLevel("frontLeft"),
        frontRightSeat: getLevel("frontRight"),
        rearLeftSeat: getLevel("rearLeft"),
        rearRightSeat: getLevel("rearRight")
    }
}

/** Translates `command` to the maker's method and request. */
export const callCommand = (grpc: GrpcClient, command: CommandRequest, context: Required<CallContext>): AsyncGenerator<CommandResponse> => {
    const { lock, unlock, honkFlash, climatizationStart, climatizationStop } = InvocationService.method
    const { vin } = context

    switch (command.type) {
        case "lock":
            return grpc.callMethod(lock, { request: { vin }, lockType: LockType.NORMAL }, context)
        case "unlock":
            return grpc.callMethod(unlock, { request: { vin }, unlockType: UnlockType.WHOLE_CAR }, context)
        case "boot":
            return grpc.callMethod(unlock, { request: { vin }, unlockType: UnlockType.BOOT_ONLY }, context)
        case "flash":
            return grpc.callMethod(honkFlash, { request: { vin }, honkFlashType: HonkFlashType.LIGHTS }, context)
        case "heat":
            return grpc.callMethod(climatizationStart, createClimateRequest(vin, QUICK_HEAT_TEMP_C, command.params.heatedSeats), context)
        case "cool":
            return grpc.callMethod(climatizationStart, createClimateRequest(vin, QUICK_COOL_TEMP_C, []), context)
        case "seatToggle":
            return grpc.callMethod(climatizationStart, createClimateRequest(vin, command.params.tempC, command.params.heatedSeats), context)
        case "stopClimate":
            return grpc.callMethod(climatizationStop, { request: { vin } }, context)
        case "setChargeLimit":
            return grpc.callMethod(
                TargetSocService.method.setTargetSoc,
                { request: createChronosRequest(vin, command.id), level: command.params.targetPct, settingType: SettingType.CUSTOM },
                context
            )
    }
}
