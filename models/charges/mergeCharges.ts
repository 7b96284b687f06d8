import { Charge, detectedChargeSchema, getAddedPct, getOuterPeriod } from "models/charges/charge"
import { applyCorrection, ChargeCorrection, mergeDetectedCharge } from "models/charges/chargeChanges"

const ODOMETER_TOLERANCE_KM = 1
/** Two phones read the car at different times, so the periods of consecutive charges can overlap by this share of the shorter one. */
const PERIOD_OVERLAP_TOLERANCE = 0.1

export interface ChargeMerge {
    addedCharges: Charge[]
    /** Stored charges that took a later correction or a fuller recording. They keep their `id` and `month`. */
    updatedCharges: Charge[]
    /** The number of stored charges that were kept although the imported version has a different correction. */
    conflictCount: number
}

interface Interval {
    start: number
    end: number
}

/** One phone's view of a physical charge. */
interface Recording {
    charge: Charge
    period: Interval
    levels: Interval
}

const createRecording = (charge: Charge): Recording => ({
    charge,
    period: getOuterPeriod(charge),
    levels: { start: charge.startLevel.pct, end: charge.endLevel.pct }
})

/** Negative for disjoint intervals. */
const calculateOverlap = (first: Interval, second: Interval): number => Math.min(first.end, second.end) - Math.max(first.start, second.start)

const getShorterLength = (first: Interval, second: Interval): number => Math.min(first.end - first.start, second.end - second.start)

const overlapsByHalf = (first: Interval, second: Interval): boolean => calculateOverlap(first, second) >= getShorterLength(first, second) / 2

const hasSameOdometer = (first: Charge, second: Charge): boolean =>
    first.odometerKm !== null && second.odometerKm !== null && Math.abs(first.odometerKm - second.odometerKm) <= ODOMETER_TOLERANCE_KM

const hasEstimatedLevel = ({ startLevel, endLevel }: Charge): boolean => startLevel.accuracy === "estimated" || endLevel.accuracy === "estimated"

const isSameCharge = (first: Recording, second: Recording): boolean => {
    const overlapMs = calculateOverlap(first.period, second.period)
    const toleranceMs = getShorterLength(first.period, second.period) * PERIOD_OVERLAP_TOLERANCE

    // An estimate stands for all the charging in its period, at whatever levels that took place.
    if (overlapMs > toleranceMs && (hasEstimatedLevel(first.charge) || hasEstimatedLevel(second.charge))) {
        return true
    }

    return (
        overlapMs >= 0 &&
        overlapsByHalf(first.levels, second.levels) &&
        (overlapsByHalf(first.period, second.period) || hasSameOdometer(first.charge, second.charge))
    )
}

const getCorrection = ({ startLevel, endLevel, enteredCost, isLocationEntered, locationId }: Charge): ChargeCorrection => ({
    ...(startLevel.accuracy === "entered" && { startPct: startLevel.pct }),
    ...(endLevel.accuracy === "entered" && { endPct: endLevel.pct }),
    ...(enteredCost !== null && { enteredCost: { amount: enteredCost.amount, currency: enteredCost.currency } }),
    ...(isLocationEntered && { locationId })
})

const hasDifferentCorrection = (stored: Charge, imported: Charge): boolean =>
    JSON.stringify(getCorrection(applyCorrection(stored, getCorrection(imported)))) !== JSON.stringify(getCorrection(stored))

/** Whether `imported` saw a level beyond one that `stored` could only bound. */
const isFullerRecording = (stored: Charge, imported: Charge): boolean =>
    getAddedPct(imported) > getAddedPct(stored) &&
    !hasEstimatedLevel(imported) &&
    ((stored.startLevel.accuracy === "bounded" && imported.startLevel.pct < stored.startLevel.pct) ||
        (stored.endLevel.accuracy === "bounded" && imported.endLevel.pct > stored.endLevel.pct))

/** Returns `stored` itself when `imported` adds nothing to it. */
const mergeCharge = (stored: Charge, imported: Charge): Charge => {
    const { id, month } = stored
    const charge = isFullerRecording(stored, imported) ? mergeDetectedCharge(stored, detectedChargeSchema.parse({ ...imported, id, month })) : stored
    const isCorrectedLater = (imported.correctedAt ?? 0) > (stored.correctedAt ?? 0)

    return isCorrectedLater && hasDifferentCorrection(charge, imported)
        ? { ...applyCorrection(charge, getCorrection(imported)), correctedAt: imported.correctedAt }
        : charge
}

/** An id is the time of the reading before a charge, so two phones can give one id to charges of different times. */
const resolveIdCollision = (imported: Charge, stored: Charge | undefined): Charge =>
    stored && calculateOverlap(getOuterPeriod(stored), getOuterPeriod(imported)) < 0
        ? { ...imported, id: `${imported.id}-${imported.startTime.time}` }
        : imported

/** Returns the stored charges that each of `importedCharges` duplicates: the one with its id, else another phone's recordings of it. */
const findDuplicates = (storedCharges: Charge[], importedCharges: Charge[]): Map<Charge, Charge[]> => {
    const storedById = new Map(storedCharges.map((charge) => [charge.id, charge]))
    const distinctCharges = importedCharges.map((charge) => resolveIdCollision(charge, storedById.get(charge.id)))
    const importedById = new Map(distinctCharges.map((charge) => [charge.id, charge]))
    const candidates = storedCharges.filter(({ id }) => !importedById.has(id)).map(createRecording)

    const matchRecording = (imported: Recording): Charge[] =>
        candidates.filter((candidate) => isSameCharge(candidate, imported)).map(({ charge }) => charge)

    return new Map(
        [...importedById.values()].map((imported) => {
            const stored = storedById.get(imported.id)

            return [imported, stored ? [stored] : matchRecording(createRecording(imported))]
        })
    )
}

/** Decides what one car's `importedCharges` change in its `storedCharges`. A repeat changes nothing. */
export const mergeCharges = (storedCharges: Charge[], importedCharges: Charge[]): ChargeMerge => {
    const merge: ChargeMerge = { addedCharges: [], updatedCharges: [], conflictCount: 0 }
    const duplicatesByImported = findDuplicates(storedCharges, importedCharges)
    const matchCountByStored = new Map<Charge, number>()

    for (const stored of [...duplicatesByImported.values()].flat()) {
        matchCountByStored.set(stored, (matchCountByStored.get(stored) ?? 0) + 1)
    }

    for (const [imported, [stored, ...otherDuplicates]] of duplicatesByImported) {
        if (stored === undefined) {
            merge.addedCharges.push(imported)
            continue
        }

        // Where the phones split a charge differently, the levels and the cost of a part do not apply to the whole.
        const isOneToOne = otherDuplicates.length === 0 && matchCountByStored.get(stored) === 1
        const charge = isOneToOne ? mergeCharge(stored, imported) : stored

        if (charge !== stored) {
            merge.updatedCharges.push(charge)
        }

        if (hasDifferentCorrection(charge, imported)) {
            merge.conflictCount++
        }
    }

    return merge
}
