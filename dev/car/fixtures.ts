import { POLESTAR_2_CAPABILITIES, POLESTAR_3_CAPABILITIES, POLESTAR_4_CAPABILITIES } from "dev/car/capabilities"
import { AccountDefinition, CarDefinition } from "dev/car/definitions"
import { calculateChargeProgress, calculateLevelReadings, LOOP_START } from "dev/car/physics"
import { TEST_LOGINS, TEST_VINS } from "dev/testLogins"
import { CarReadings } from "models/carState"
import { Tyres } from "models/tyres"

export const NORMAL_TYRES: Tyres = {
    fl: { kpa: 280, warning: "none" },
    fr: { kpa: 280, warning: "none" },
    rl: { kpa: 290, warning: "none" },
    rr: { kpa: 290, warning: "none" }
}

/** A parked, locked and unplugged car with nothing that needs attention. */
export const DEFAULT_READINGS: CarReadings = {
    batteryPct: 90,
    rangeKm: 441,
    chargeState: "disconnected",
    chargeAmps: 16,
    chargeKw: 11,
    minutesToTarget: null,
    isChargeScheduled: false,
    isScheduleTooShort: false,
    chargingType: null,
    manualTripKwhPer100Km: 19.4,
    automaticTripKwhPer100Km: null,
    targetPct: 90,
    pendingTargetPct: null,
    locked: true,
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
    cabinTempC: 12,
    requestedTempC: null,
    frontLeftSeatHeated: false,
    frontRightSeatHeated: false,
    rearLeftSeatHeated: false,
    rearRightSeatHeated: false,
    frontLeftSeatLevel: 0,
    frontRightSeatLevel: 0,
    rearLeftSeatLevel: 0,
    rearRightSeatLevel: 0,
    steeringWheelHeated: false,
    climateMode: null,
    climateMinutesLeft: null,
    tyres: NORMAL_TYRES,
    isServiceDueSoon: false,
    isServiceDue: false,
    isServiceOverdue: false,
    daysToService: 196,
    kmToService: 11580,
    brakeFluidWarning: "none",
    coolantWarning: "none",
    washerFluidWarning: "none",
    oilWarning: "none",
    lowVoltageBatteryWarning: "none",
    failedLights: [],
    odometerKm: 18420,
    manualTripKm: 312,
    automaticTripKm: 24.5,
    lat: 51.4584,
    lon: -2.603,
    isDriving: false,
    chargeSchedule: { isOn: false, start: "00:00", stop: "00:00" },
    pendingChargeSchedule: null,
    currentLimitAmps: 16,
    pendingCurrentLimitAmps: null,
    climateTimers: [],
    pendingClimateTimers: null,
    softwareUpdate: null
}

/** Of its fluids, a Polestar 4 reports only the brake fluid, and of its consumption only that of the automatic trip. */
const POLESTAR_4_READINGS: CarReadings = {
    ...DEFAULT_READINGS,
    coolantWarning: null,
    washerFluidWarning: null,
    oilWarning: null,
    lowVoltageBatteryWarning: null,
    failedLights: null,
    manualTripKwhPer100Km: null,
    automaticTripKwhPer100Km: 19.4,
    currentLimitAmps: null
}

/** Parked, unplugged and unlocked. */
export const CAR_A_DEFINITION = {
    vin: "TESTCARA000000001",
    modelName: "Polestar 2",
    registration: "AB24 CDE",
    readings: {
        ...DEFAULT_READINGS,
        batteryPct: 64,
        rangeKm: 280,
        chargeAmps: null,
        chargeKw: null,
        targetPct: 80,
        locked: false,
        cabinTempC: 9,
        lat: 51.4545,
        lon: -2.5879
    }
} satisfies CarDefinition

/** Parked, unplugged and locked. */
export const CAR_B_DEFINITION = {
    vin: "TESTCARB000000002",
    modelName: "Polestar 3",
    registration: "XY73 ZZZ",
    isLeftHandDrive: true,
    readings: { ...CAR_A_DEFINITION.readings, batteryPct: 37, rangeKm: 195, locked: true, odometerKm: 5310, lat: 51.46, lon: -2.6 }
} satisfies CarDefinition

/** The account that `FakeApi` starts with. */
export const TWO_CAR_ACCOUNT: AccountDefinition = {
    email: TEST_LOGINS.owner.email,
    password: "correct horse",
    cars: [CAR_A_DEFINITION, CAR_B_DEFINITION]
}

const POLESTAR_2 = { modelName: "Polestar 2", batteryCapacityKwh: 78, softwareVersion: "4.2.9", capabilities: POLESTAR_2_CAPABILITIES }
const POLESTAR_3 = { modelName: "Polestar 3", batteryCapacityKwh: 111, softwareVersion: "1.4.16", capabilities: POLESTAR_3_CAPABILITIES }
const POLESTAR_4 = { modelName: "Polestar 4", batteryCapacityKwh: 100, softwareVersion: "4.2.11", capabilities: POLESTAR_4_CAPABILITIES }

/** The accounts that the simulator starts with. */
export const TEST_ACCOUNTS: AccountDefinition[] = [
    {
        ...TEST_LOGINS.owner,
        cars: [
            {
                vin: TEST_VINS.charging,
                ...POLESTAR_4,
                registration: "KX24 URS",
                paint: "white",
                readings: {
                    ...POLESTAR_4_READINGS,
                    ...calculateLevelReadings(64),
                    ...calculateChargeProgress(64, 80, 11),
                    targetPct: 80,
                    chargingType: "ac",
                    chargeSchedule: { isOn: false, start: "00:30", stop: "04:30" },
                    climateTimers: [
                        {
                            timerId: "6f1c2a90-0000-4000-8000-000000000001",
                            readyAt: "07:30",
                            weekdays: [1, 2, 3, 4, 5],
                            isRepeating: true,
                            isOn: true
                        }
                    ],
                    daysToService: 41,
                    softwareUpdate: { status: "announced", version: "4.3.0", scheduledAt: null },
                    lat: 51.4545,
                    lon: -2.5879
                }
            },
            {
                vin: TEST_VINS.parked,
                ...POLESTAR_3,
                registration: "LR73 EVC",
                paint: "blue",
                readings: {
                    ...DEFAULT_READINGS,
                    ...calculateLevelReadings(41),
                    locked: false,
                    bootLocked: false,
                    tyres: { ...NORMAL_TYRES, rl: { kpa: 210, warning: "low" } },
                    washerFluidWarning: "low",
                    odometerKm: 32175,
                    lat: 51.3811,
                    lon: -2.359
                }
            },
            {
                vin: TEST_VINS.driving,
                ...POLESTAR_2,
                registration: "WP22 ZEV",
                paint: "gold",
                readings: {
                    ...DEFAULT_READINGS,
                    ...calculateLevelReadings(77),
                    ...LOOP_START,
                    isDriving: true,
                    tyres: null,
                    cabinTempC: null,
                    odometerKm: 61048
                }
            }
        ]
    },
    {
        ...TEST_LOGINS.secondOwner,
        cars: [{ vin: TEST_VINS.secondOwner, ...POLESTAR_4, registration: "BD25 TWO", paint: "blue", readings: POLESTAR_4_READINGS }]
    },
    { ...TEST_LOGINS.noCars, cars: [] },
    { ...TEST_LOGINS.oneTimeCode, cars: [], requiredStep: "login-otp" }
]
