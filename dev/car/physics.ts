import { CLIMATE_OFF_READINGS } from "dev/car/climate"
import { CarReadings } from "models/carState"
import { clampNumber } from "models/clampNumber"
import { HOUR_MS, MINUTE_MS } from "models/time"

const BATTERY_CAPACITY_KWH = 79
const FULL_RANGE_KM = 490
const DRIVING_SPEED_KMH = 45
const MIN_DRIVING_LEVEL_PCT = 10
const CABIN_CHANGE_C_PER_MINUTE = 2
const KM_PER_DEGREE = 111.2

const LOOP_RADIUS_KM = 1.5
/** The southernmost point of the circle that a driving car follows. */
export const LOOP_START = { lat: 51.43, lon: -2.5 }
const LOOP_CENTER = { lat: LOOP_START.lat + LOOP_RADIUS_KM / KM_PER_DEGREE, lon: LOOP_START.lon }
const KM_PER_LONGITUDE_DEGREE = KM_PER_DEGREE * Math.cos((LOOP_CENTER.lat * Math.PI) / 180)

type Readings = Partial<CarReadings>

export const calculateLevelReadings = (batteryPct: number): Readings => ({ batteryPct, rangeKm: Math.round((batteryPct / 100) * FULL_RANGE_KM) })

/** Returns the charge state and estimate of a plugged-in car: charging below `targetPct`, and done from there on. */
export const calculateChargeProgress = (batteryPct: number, targetPct: number, chargeKw: number): Readings => {
    const remainingKwh = (Math.max(0, targetPct - batteryPct) / 100) * BATTERY_CAPACITY_KWH

    return remainingKwh > 0
        ? { chargeState: "charging", minutesToTarget: Math.ceil((remainingKwh / chargeKw) * 60) }
        : { chargeState: "done", minutesToTarget: null }
}

const advanceCharge = ({ chargeState, batteryPct, targetPct, chargeKw }: Readings, elapsedMs: number): Readings => {
    if (chargeState !== "charging" || batteryPct == null || !targetPct || !chargeKw) {
        return {}
    }

    const gainPct = ((chargeKw * elapsedMs) / HOUR_MS / BATTERY_CAPACITY_KWH) * 100
    const newBatteryPct = Math.max(batteryPct, Math.min(batteryPct + gainPct, targetPct))

    return { ...calculateLevelReadings(newBatteryPct), ...calculateChargeProgress(newBatteryPct, targetPct, chargeKw) }
}

const advanceDrive = ({ isDriving, lat, lon, odometerKm, batteryPct }: Readings, elapsedMs: number): Readings => {
    if (!isDriving || lat == null || lon == null) {
        return {}
    }

    const distanceKm = (DRIVING_SPEED_KMH * elapsedMs) / HOUR_MS
    const angle = Math.atan2((lat - LOOP_CENTER.lat) * KM_PER_DEGREE, (lon - LOOP_CENTER.lon) * KM_PER_LONGITUDE_DEGREE) + distanceKm / LOOP_RADIUS_KM

    return {
        ...calculateLevelReadings(Math.max(MIN_DRIVING_LEVEL_PCT, (batteryPct ?? 0) - (distanceKm / FULL_RANGE_KM) * 100)),
        lat: LOOP_CENTER.lat + (LOOP_RADIUS_KM * Math.sin(angle)) / KM_PER_DEGREE,
        lon: LOOP_CENTER.lon + (LOOP_RADIUS_KM * Math.cos(angle)) / KM_PER_LONGITUDE_DEGREE,
        odometerKm: (odometerKm ?? 0) + distanceKm
    }
}

const advanceClimate = ({ climateOn, cabinTempC, requestedTempC }: Readings, elapsedMs: number): Readings => {
    if (!climateOn || cabinTempC == null || requestedTempC == null || cabinTempC === requestedTempC) {
        return {}
    }

    const maxChangeC = (CABIN_CHANGE_C_PER_MINUTE * elapsedMs) / MINUTE_MS

    return { cabinTempC: clampNumber(requestedTempC, cabinTempC - maxChangeC, cabinTempC + maxChangeC) }
}

const advanceClimateRun = ({ climateOn, climateMinutesLeft }: Readings, elapsedMs: number): Readings => {
    if (!climateOn || climateMinutesLeft == null) {
        return {}
    }

    const minutesLeft = climateMinutesLeft - elapsedMs / MINUTE_MS

    return minutesLeft > 0 ? { climateMinutesLeft: minutesLeft } : CLIMATE_OFF_READINGS
}

/** Returns the readings that change during `elapsedMs`. */
export const advanceReadings = (readings: Readings, elapsedMs: number): Readings => ({
    ...advanceCharge(readings, elapsedMs),
    ...advanceDrive(readings, elapsedMs),
    ...advanceClimate(readings, elapsedMs),
    ...advanceClimateRun(readings, elapsedMs)
})
