import { Capabilities } from "models/car"
import { CarReadings } from "models/carState"
import { canHeatSeat, ClimateSettings, createSeatLevels, DEFAULT_TEMP_C, Seat, SeatLevel, SEATS } from "models/climate"
import { Weekday } from "models/climateTimer"
import { DailyTime } from "models/dailyTime"

type Readings = Partial<CarReadings>

export const CLIMATE_RUN_MINUTES = 30

const TIMER_SETTINGS: ClimateSettings = { tempC: DEFAULT_TEMP_C, seatLevels: createSeatLevels(() => 0), isSteeringWheelHeated: false }

const createSeatReadings = (getLevel: (seat: Seat) => SeatLevel): Readings =>
    Object.assign({}, ...SEATS.map((seat) => ({ [`${seat}SeatLevel`]: getLevel(seat), [`${seat}SeatHeated`]: getLevel(seat) > 0 })))

export const CLIMATE_OFF_READINGS: Readings = {
    climateOn: false,
    requestedTempC: null,
    climateMode: null,
    climateMinutesLeft: null,
    steeringWheelHeated: false,
    ...createSeatReadings(() => 0)
}

/** The request has no mode: the car heats or cools towards the temperature. It ignores the settings that it has no equipment for. */
export const startClimate = (settings: ClimateSettings, { cabinTempC }: Readings, capabilities: Capabilities): Readings => {
    const requestedTempC = capabilities.canSetTemperature ? settings.tempC : DEFAULT_TEMP_C

    return {
        climateOn: true,
        requestedTempC,
        climateMode: cabinTempC != null && cabinTempC > requestedTempC ? "cooling" : "heating",
        climateMinutesLeft: CLIMATE_RUN_MINUTES,
        steeringWheelHeated: settings.isSteeringWheelHeated && capabilities.canHeatSteeringWheel === true,
        ...createSeatReadings((seat) => (canHeatSeat(seat, capabilities) ? settings.seatLevels[seat] : 0))
    }
}

/** Starts the climate if a timer is set for `departure`. A one-off timer then stays listed, switched off. */
export const startDueTimer = (readings: Readings, departure: { time: DailyTime; weekday: Weekday }, capabilities: Capabilities): Readings => {
    const timers = readings.climateTimers ?? []
    const dueTimer = timers.find(({ isOn, readyAt, weekdays }) => isOn && readyAt === departure.time && weekdays.includes(departure.weekday))

    if (dueTimer === undefined || readings.isDriving) {
        return {}
    }

    return {
        ...startClimate(TIMER_SETTINGS, readings, capabilities),
        climateTimers: timers.map((timer) => (timer === dueTimer ? { ...timer, isOn: timer.isRepeating } : timer))
    }
}
