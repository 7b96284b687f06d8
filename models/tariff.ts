import { dailyWindowSchema, intersectWithWindow, Period, sumDurations } from "models/dailyWindow"
import { currencySchema } from "models/money"
import { z } from "zod"

const pricePerKwhSchema = z.number().nonnegative()

export const tariffSchema = z.object({
    currency: currencySchema,
    pricePerKwh: pricePerKwhSchema,
    offPeak: dailyWindowSchema.extend({ pricePerKwh: pricePerKwhSchema }).nullable()
})
export type Tariff = z.infer<typeof tariffSchema>

/** Returns the price per kWh of energy that is spread evenly over `periods`. Without periods, it is the standard price. */
export const calculateAveragePrice = ({ pricePerKwh, offPeak }: Tariff, periods: Period[]): number => {
    const totalMs = sumDurations(periods)

    if (offPeak === null || totalMs === 0) {
        return pricePerKwh
    }

    const offPeakShare = sumDurations(periods.flatMap((period) => intersectWithWindow(period, offPeak))) / totalMs

    return offPeakShare * offPeak.pricePerKwh + (1 - offPeakShare) * pricePerKwh
}
