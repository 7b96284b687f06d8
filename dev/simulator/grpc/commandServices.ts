import { ConnectRouter } from "@connectrpc/connect"
import { CommandRoute, defineInvocation, defineSetter } from "dev/simulator/grpc/commandCalls"
import { SimulatorControl } from "dev/simulator/SimulatorControl"
import { SEATS } from "models/climate"
import { CommandType } from "models/command"
import { HeatingLevel } from "server/polestar/generated/common_pb"
import { InvocationService, UnlockType } from "server/polestar/generated/invocation_pb"
import { SettingType, TargetSocService } from "server/polestar/generated/target_soc_pb"

const UNLOCK_ROUTE = defineInvocation(InvocationService.method.unlock, ({ unlockType }) => ({
    type: unlockType === UnlockType.BOOT_ONLY ? "boot" : "unlock"
}))

/** The request has no mode, only a temperature and seats, which are the parameters of `seatToggle`. */
const CLIMATE_START_ROUTE = defineInvocation(InvocationService.method.climatizationStart, (request) => ({
    type: "seatToggle",
    params: { tempC: request.temperatureCelsius, heatedSeats: SEATS.filter((seat) => request[`${seat}Seat`] > HeatingLevel.OFF) }
}))

/** The maker's method for each command, and the translation of its request for the car model. */
const ROUTE_BY_COMMAND_TYPE: Record<CommandType, CommandRoute> = {
    lock: defineInvocation(InvocationService.method.lock, () => ({ type: "lock" })),
    unlock: UNLOCK_ROUTE,
    boot: UNLOCK_ROUTE,
    flash: defineInvocation(InvocationService.method.honkFlash, () => ({ type: "flash" })),
    heat: CLIMATE_START_ROUTE,
    cool: CLIMATE_START_ROUTE,
    seatToggle: CLIMATE_START_ROUTE,
    stopClimate: defineInvocation(InvocationService.method.climatizationStop, () => ({ type: "stopClimate" })),
    setChargeLimit: defineSetter(
        TargetSocService.method.setTargetSoc,
        // With a preset, the maker reports success and ignores the level.
        ({ level, settingType }) => (settingType === SettingType.CUSTOM ? { type: "setChargeLimit", params: { targetPct: level } } : null),
        (status) => ({ status })
    )
}

export const addCommandServices = (router: ConnectRouter, control: SimulatorControl): void =>
    new Set(Object.values(ROUTE_BY_COMMAND_TYPE)).forEach((addRoute) => addRoute(router, control))
