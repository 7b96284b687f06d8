import { Charge } from "models/charges/charge"
import { calculateCost, calculateEnergyKwh } from "models/charges/chargeCost"
import { Money, sumByCurrency } from "models/money"

export interface MonthSummary {
    chargeCount: number
    unpricedCount: number
    /** One total per currency. */
    costs: Money[]
    /** `null` without a capacity. */
    energyKwh: number | null
    /** From the last charge before the month to its own last one: the driving that its charges paid for. */
    distanceKm: number | null
    /** `null` unless every charge of that distance has a cost, all in one currency. */
    costPerKm: Money | null
}

const hasOdometer = ({ odometerKm }: Charge): boolean => odometerKm !== null

export const sumEnergyKwh = (charges: Charge[], capacityKwh: number | null): number =>
    charges.reduce((totalKwh, charge) => totalKwh + (calculateEnergyKwh(charge, capacityKwh) ?? 0), 0)

const listCosts = (charges: Charge[], capacityKwh: number | null): Money[] => charges.flatMap((charge) => calculateCost(charge, capacityKwh) ?? [])

const calculateCostPerKm = (charges: Charge[], distanceKm: number, capacityKwh: number | null): Money | null => {
    const costs = listCosts(charges, capacityKwh)
    const [total, otherTotal] = sumByCurrency(costs)

    return total && !otherTotal && costs.length === charges.length ? { ...total, amount: total.amount / distanceKm } : null
}

/** `charges` and `previousCharges`, those of the month before, are oldest first. */
export const summarizeMonth = (charges: Charge[], previousCharges: Charge[], capacityKwh: number | null): MonthSummary => {
    const costs = listCosts(charges, capacityKwh)
    const bothMonths = [...previousCharges, ...charges]
    const firstCharge = previousCharges.filter(hasOdometer).at(-1) ?? charges.find(hasOdometer)
    const lastCharge = charges.filter(hasOdometer).at(-1)
    const distanceKm = (lastCharge?.odometerKm ?? 0) - (firstCharge?.odometerKm ?? 0)
    const chargesOfDistance =
        firstCharge && lastCharge ? bothMonths.slice(bothMonths.indexOf(firstCharge) + 1, bothMonths.indexOf(lastCharge) + 1) : []

    return {
        chargeCount: charges.length,
        unpricedCount: charges.length - costs.length,
        costs: sumByCurrency(costs),
        energyKwh: capacityKwh === null ? null : sumEnergyKwh(charges, capacityKwh),
        distanceKm: distanceKm >= 1 ? distanceKm : null,
        costPerKm: distanceKm >= 1 ? calculateCostPerKm(chargesOfDistance, distanceKm, capacityKwh) : null
    }
}
