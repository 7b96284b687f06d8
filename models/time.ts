import { z } from "zod"

export const SECOND_MS = 1000
export const MINUTE_MS = 60 * SECOND_MS
export const HOUR_MS = 60 * MINUTE_MS
export const DAY_MS = 24 * HOUR_MS

/** Milliseconds since the Unix epoch. */
export type EpochMs = number

/** An ISO 8601 time in UTC, the API's time format. */
export const isoTimeSchema = z.iso.datetime()
export type IsoTime = string

export const toIsoTime = (time: EpochMs): IsoTime => new Date(time).toISOString()
