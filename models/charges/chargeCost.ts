import { Charge, DetectedCharge, getAddedPct } from "models/charges/charge"
import { getCurrencyDetails, Money } from "models/money"
import { findLocationAt, SavedLocation } from "models/savedLocation"
import { calculateAveragePrice, Tariff } from "models/tariff"

/** The share of the drawn energy that reaches the battery. */
const AC_EFFICIENCY = 0.9
const RAPID_EFFICIENCY = 0.95

export interface Pricing {
    locations: SavedLocation[]
    elsewhereTariff: Tariff | null
}

/** Estimates the energy drawn from the charger. It is unknown without a capacity, or when only one level was seen. */
export const calculateEnergyKwh = (charge: DetectedCharge, capacityKwh: number | null): number | null =>
    capacityKwh === null || getAddedPct(charge) === 0
        ? null
        : ((getAddedPct(charge) / 100) * capacityKwh) / (charge.isRapid ? RAPID_EFFICIENCY : AC_EFFICIENCY)

/** Returns the cost that the owner typed, else an estimate, else `null`. An estimate is rounded, so that a total is the sum of its rows. */
export const calculateCost = (charge: Charge, capacityKwh: number | null): Money | null => {
    const { enteredCost, price } = charge
    const energyKwh = calculateEnergyKwh(charge, capacityKwh)

    if (enteredCost !== null || price === null || energyKwh === null) {
        return enteredCost
    }

    const { currency } = price.tariff

    return { amount: Number((energyKwh * price.averagePerKwh).toFixed(getCurrencyDetails(currency).decimalCount)), currency }
}

/** A slow charge without a position may have been at a saved location, so the price for everywhere else would be a guess. */
const isKnownToBeElsewhere = (charge: Charge, locations: SavedLocation[]): boolean =>
    charge.position !== null || charge.isRapid || charge.isLocationEntered || locations.length === 0

/**
 * Gives `charge` its saved location and, if it has none, a price.
 * An existing price stays, except that a location's own price replaces the one for everywhere else.
 */
export const applyPricing = (charge: Charge, { locations, elsewhereTariff }: Pricing): Charge => {
    const assignedLocation = locations.find(({ id }) => id === charge.locationId) ?? null
    const location = assignedLocation ?? (charge.isLocationEntered ? null : findLocationAt(locations, charge.position))
    const isElsewhere = location === null && isKnownToBeElsewhere(charge, locations)
    const tariff = isElsewhere ? elsewhereTariff : location?.tariff
    const needsPrice = charge.price === null || (charge.price.isElsewhere && location !== null)

    return {
        ...charge,
        locationId: location?.id ?? charge.locationId,
        price: tariff && needsPrice ? { tariff, averagePerKwh: calculateAveragePrice(tariff, charge.chargingPeriods), isElsewhere } : charge.price
    }
}
