import { Credentials } from "models/auth"
import { Capabilities, Car } from "models/car"
import { CarReadings } from "models/carState"
import { StationList } from "models/station"
import { Tyres } from "models/tyres"

export const FAKE_CREDENTIALS: Credentials = { email: "owner@example.com", password: "correct horse" }

const ALL_CAPABILITIES: Capabilities = {
    canLock: true,
    canUnlock: true,
    canUnlockBoot: true,
    canFlash: true,
    canHeat: true,
    canCool: true,
    canSetTemperature: true,
    canHeatFrontSeats: true,
    canHeatRearSeats: true
}

export const CAR_A: Car = {
    vin: "TESTCARA000000001",
    registration: "AB24 CDE",
    modelName: "Polestar 2",
    imageUrl: null,
    steeringSide: "right",
    capabilities: ALL_CAPABILITIES
}

export const CAR_B: Car = { ...CAR_A, vin: "TESTCARB000000002", registration: "XY73 ZZZ", modelName: "Polestar 3", steeringSide: "left" }

export const NORMAL_TYRES: Tyres = {
    fl: { kpa: 280, warning: "none" },
    fr: { kpa: 280, warning: "none" },
    rl: { kpa: 290, warning: "none" },
    rr: { kpa: 290, warning: "none" }
}

/** Parked, unplugged and unlocked. */
export const CAR_A_READINGS: CarReadings = {
    batteryPct: 64,
    rangeKm: 280,
    chargeState: "disconnected",
    chargeAmps: null,
    chargeKw: null,
    minutesToTarget: null,
    isChargeScheduled: false,
    targetPct: 80,
    locked: false,
    bootLocked: true,
    bootOpen: false,
    bonnetOpen: false,
    frontLeftDoorOpen: false,
    frontRightDoorOpen: false,
    rearLeftDoorOpen: false,
    rearRightDoorOpen: false,
    frontLeftWindowOpen: false,
    frontRightWindowOpen: false,
    rearLeftWindowOpen: false,
    rearRightWindowOpen: false,
    climateOn: false,
    cabinTempC: 9,
    requestedTempC: null,
    frontLeftSeatHeated: false,
    frontRightSeatHeated: false,
    rearLeftSeatHeated: false,
    rearRightSeatHeated: false,
    tyres: NORMAL_TYRES,
    isServiceDue: false,
    odometerKm: 18420,
    lat: 51.4545,
    lon: -2.5879,
    isDriving: false
}

/** Parked, unplugged and locked. */
export const CAR_B_READINGS: CarReadings = { ...CAR_A_READINGS, batteryPct: 37, rangeKm: 195, locked: true, odometerKm: 5310, lat: 51.46, lon: -2.6 }

/** Near car A. */
export const STATION_LIST: StationList = {
    attribution: "© OpenStreetMap contributors",
    stations: [
        { id: "node/1", name: "Harbour Car Park", lat: 51.4572, lon: -2.5879, distanceM: 300, maxPowerKw: 50 },
        { id: "node/2", name: null, lat: 51.4437, lon: -2.5879, distanceM: 1200, maxPowerKw: null }
    ]
}
