import { CarDefinition } from "dev/car/definitions"
import { Capabilities } from "models/car"

const FULL_CAPABILITIES: Capabilities = {
    canLock: true,
    canUnlock: true,
    canUnlockBoot: true,
    canFlash: true,
    canHeat: true,
    canCool: true,
    canSetTemperature: true,
    canHeatFrontSeats: true,
    canHeatRearSeats: true,
    canHeatSteeringWheel: true,
    canHonk: true,
    canHonkWithoutLights: true,
    canCloseWindows: true,
    canScheduleCharge: true,
    canChargeNow: true,
    canSetCurrentLimit: true,
    canSetClimateTimers: true,
    canAddRepeatingTimer: true,
    canAddOneOffTimer: true,
    canReportSoftware: true,
    tempRangeC: { min: 16, max: 30 },
    currentRangeAmps: { min: 6, max: 32 },
    maxClimateTimerCount: 3
}

export const NO_SEAT_HEATING: Partial<Capabilities> = { canHeatFrontSeats: false, canHeatRearSeats: false }
export const HORN_AND_LIGHTS_ONLY_TOGETHER: Partial<Capabilities> = { canFlash: false, canHonkWithoutLights: false }

export const POLESTAR_2_CAPABILITIES: Partial<Capabilities> = {
    ...NO_SEAT_HEATING,
    canHeatSteeringWheel: false,
    canSetTemperature: false,
    tempRangeC: null
}
export const POLESTAR_3_CAPABILITIES: Partial<Capabilities> = {
    canScheduleCharge: false,
    currentRangeAmps: { min: 6, max: 48 },
    maxClimateTimerCount: 5
}
export const POLESTAR_4_CAPABILITIES: Partial<Capabilities> = {
    canHeatRearSeats: false,
    canCloseWindows: false,
    canSetCurrentLimit: false,
    currentRangeAmps: null,
    maxClimateTimerCount: 1
}

export const getCapabilities = ({ capabilities }: CarDefinition): Capabilities => ({ ...FULL_CAPABILITIES, ...capabilities })
