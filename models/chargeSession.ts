import { CarState } from "models/carState"
import { getReportedAt } from "models/carStatus"
import { DAY_MS, MINUTE_MS } from "models/time"
import { z } from "zod"

/** A start or an end counts as observed when the readings on both sides of it are at most this far apart. */
const MAX_OBSERVATION_GAP_MS = 15 * MINUTE_MS
/** Readings further apart than this never belong to one session. */
const MAX_SESSION_GAP_MS = DAY_MS
/** Cabin or battery heating can lower the level slightly during a slow charge. */
const MAX_LEVEL_DROP_PCT = 2
const MAX_ODOMETER_CHANGE_KM = 0.5

const chargeSampleSchema = z.object({ time: z.number(), batteryPct: z.number() })
export type ChargeSample = z.infer<typeof chargeSampleSchema>

/** One charge, as far as the app observed it. */
export const chargeSessionSchema = z.object({
    samples: z.tuple([chargeSampleSchema], chargeSampleSchema),
    peakKw: z.number().nullable(),
    odometerKm: z.number().nullable(),
    isStartMissed: z.boolean(),
    isEndMissed: z.boolean()
})
export type ChargeSession = z.infer<typeof chargeSessionSchema>

interface ChargeSessionChange {
    activeSession: ChargeSession | null
    finishedSession: ChargeSession | null
}

export const getFirstSample = ({ samples }: ChargeSession): ChargeSample => samples[0]
export const getLastSample = ({ samples }: ChargeSession): ChargeSample => samples.at(-1) ?? samples[0]

const getSample = (state: CarState): ChargeSample | null => {
    const time = getReportedAt(state, "battery")

    return time === null || state.batteryPct === null || state.chargeState === null ? null : { time, batteryPct: state.batteryPct }
}

const startSession = (previousState: CarState | undefined, state: CarState, sample: ChargeSample): ChargeSession => {
    const idleSample = previousState && previousState.chargeState !== "charging" ? getSample(previousState) : null

    return {
        samples: [sample],
        peakKw: state.chargeKw || null,
        odometerKm: state.odometerKm,
        isStartMissed: idleSample === null || sample.time - idleSample.time > MAX_OBSERVATION_GAP_MS,
        isEndMissed: false
    }
}

/** A run of equal levels keeps only its first and last sample, which bounds the size of a session. */
const addSample = (session: ChargeSession, state: CarState, sample: ChargeSample): ChargeSession => {
    const [firstSample, ...laterSamples] = session.samples
    const isLevelUnchanged = session.samples.slice(-2).every(({ batteryPct }) => batteryPct === sample.batteryPct)

    return {
        ...session,
        samples: [firstSample, ...(isLevelUnchanged ? laterSamples.slice(0, -1) : laterSamples), sample],
        peakKw: Math.max(session.peakKw ?? 0, state.chargeKw ?? 0) || null,
        odometerKm: state.odometerKm
    }
}

/** After a gap, the car may have been driven and plugged in elsewhere. */
const isSameSession = (session: ChargeSession, state: CarState, sample: ChargeSample): boolean => {
    const lastSample = getLastSample(session)
    const gapMs = sample.time - lastSample.time
    const mayHaveMoved =
        state.odometerKm === null || session.odometerKm === null
            ? state.chargeState === "disconnected"
            : state.odometerKm - session.odometerKm > MAX_ODOMETER_CHANGE_KM

    if (lastSample.batteryPct - sample.batteryPct > MAX_LEVEL_DROP_PCT) {
        return false
    }

    return gapMs <= MAX_OBSERVATION_GAP_MS || (gapMs <= MAX_SESSION_GAP_MS && !mayHaveMoved)
}

/** Applies the battery reading of `state` to the car's session in progress. */
export const advanceChargeSession = (session: ChargeSession | null, previousState: CarState | undefined, state: CarState): ChargeSessionChange => {
    const sample = getSample(state)
    const isCharging = state.chargeState === "charging"
    const lastSampleTime = session ? getLastSample(session).time : -Infinity

    if (sample === null || sample.time < lastSampleTime || (isCharging && sample.time === lastSampleTime)) {
        return { activeSession: session, finishedSession: null }
    }

    if (session === null || !isSameSession(session, state, sample)) {
        return {
            activeSession: isCharging ? startSession(previousState, state, sample) : null,
            finishedSession: session && { ...session, isEndMissed: true }
        }
    }

    const extendedSession = addSample(session, state, sample)

    if (isCharging) {
        return { activeSession: extendedSession, finishedSession: null }
    }

    const isEndMissed = sample.time - lastSampleTime > MAX_OBSERVATION_GAP_MS

    return { activeSession: null, finishedSession: { ...extendedSession, isEndMissed } }
}
