import { ConnectRouter } from "@connectrpc/connect"
import { CommandRoute, defineInvocation, defineOverride, defineSetter } from "dev/simulator/grpc/commandCalls"
import { SimulatorControl } from "dev/simulator/SimulatorControl"
import { createSeatLevels } from "models/climate"
import { CommandType } from "models/command"
import { AmpLimitService } from "server/polestar/generated/amp_limit_pb"
import { ChargeNowService } from "server/polestar/generated/charge_now_pb"
import { GlobalChargeTimerService } from "server/polestar/generated/charge_timer_pb"
import { SetterStatus } from "server/polestar/generated/chronos_pb"
import { ParkingClimateTimerService } from "server/polestar/generated/climate_timer_pb"
import { HeatingLevel } from "server/polestar/generated/common_pb"
import { InvocationService, UnlockType, WindowControlType } from "server/polestar/generated/invocation_pb"
import { SettingType, TargetSocService } from "server/polestar/generated/target_soc_pb"
import { SEAT_LEVEL_BY_HEATING_LEVEL } from "server/polestar/state/decoders/decodeClimate"
import { decodeParkingTimer, decodeTimeOfDay } from "server/polestar/state/decoders/decodeSettings"

const encodeStatus = (status: SetterStatus): { status: SetterStatus } => ({ status })

const UNLOCK_ROUTE = defineInvocation(InvocationService.method.unlock, ({ unlockType }) => ({
    type: unlockType === UnlockType.BOOT_ONLY ? "boot" : "unlock"
}))

/** Neither the horn nor the lights change a reading. */
const HONK_FLASH_ROUTE = defineInvocation(InvocationService.method.honkFlash, () => ({ type: "flash" }))

/** The request has no mode, only a temperature and heating levels, which are the parameters of `seatToggle`. */
const CLIMATE_START_ROUTE = defineInvocation(InvocationService.method.climatizationStart, (request) => ({
    type: "seatToggle",
    params: {
        tempC: request.temperatureCelsius,
        seatLevels: createSeatLevels((seat) => SEAT_LEVEL_BY_HEATING_LEVEL[request[`${seat}Seat`]] ?? 0),
        isSteeringWheelHeated: request.steeringWheel > HeatingLevel.OFF
    }
}))

/** The maker's method for each command, and the translation of its request for the car model. */
const ROUTE_BY_COMMAND_TYPE: Record<CommandType, CommandRoute> = {
    lock: defineInvocation(InvocationService.method.lock, () => ({ type: "lock" })),
    unlock: UNLOCK_ROUTE,
    boot: UNLOCK_ROUTE,
    flash: HONK_FLASH_ROUTE,
    honk: HONK_FLASH_ROUTE,
    closeWindows: defineInvocation(InvocationService.method.windowControl, ({ windowControlType }) =>
        windowControlType === WindowControlType.CLOSE_ALL ? { type: "closeWindows" } : null
    ),
    heat: CLIMATE_START_ROUTE,
    cool: CLIMATE_START_ROUTE,
    seatToggle: CLIMATE_START_ROUTE,
    stopClimate: defineInvocation(InvocationService.method.climatizationStop, () => ({ type: "stopClimate" })),
    setChargeLimit: defineSetter(
        TargetSocService.method.setTargetSoc,
        // With a preset, the maker reports success and ignores the level.
        ({ level, settingType }) => (settingType === SettingType.CUSTOM ? { type: "setChargeLimit", params: { targetPct: level } } : null),
        encodeStatus
    ),
    setCurrentLimit: defineSetter(AmpLimitService.method.setAmpLimit, ({ amps }) => ({ type: "setCurrentLimit", params: { amps } }), encodeStatus),
    setChargeSchedule: defineSetter(
        GlobalChargeTimerService.method.setGlobalChargeTimer,
        ({ request, timer }) => ({
            type: "setChargeSchedule",
            params: {
                isOn: timer?.activated ?? false,
                start: decodeTimeOfDay(timer?.start),
                stop: decodeTimeOfDay(timer?.stop),
                utcOffsetMinutes: request?.timeZone?.offsetMinutes ?? 0
            }
        }),
        encodeStatus
    ),
    chargeNow: defineOverride(ChargeNowService.method.startOverrideChargeTimer, { type: "chargeNow" }),
    resumeSchedule: defineOverride(ChargeNowService.method.stopOverrideChargeTimer, { type: "resumeSchedule" }),
    // The list replaces the car's, so a client that sends only one timer loses the others.
    saveClimateTimer: defineSetter(
        ParkingClimateTimerService.method.setTimers,
        ({ request, timers }) => ({
            type: "setClimateTimers",
            params: { timers: timers.map(decodeParkingTimer), utcOffsetMinutes: request?.timeZone?.offsetMinutes ?? 0 }
        }),
        encodeStatus
    ),
    deleteClimateTimer: defineSetter(
        ParkingClimateTimerService.method.deleteTimer,
        ({ timerId }) => ({ type: "deleteClimateTimer", params: { timerId } }),
        encodeStatus
    )
}

export const addCommandServices = (router: ConnectRouter, control: SimulatorControl): void =>
    new Set(Object.values(ROUTE_BY_COMMAND_TYPE)).forEach((addRoute) => addRoute(router, control))
