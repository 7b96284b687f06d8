import { faCalculator } from "@fortawesome/free-solid-svg-icons/faCalculator"
import AppText from "components/AppText"
import CardBadge from "components/CardBadge"
import FigureCard from "components/FigureCard"
import CardFooter from "components/history/CardFooter"
import { formatEnergy } from "components/history/describeCharge"
import { formatMonth } from "components/history/formatMonth"
import { useStore } from "hooks/useStore"
import { observer } from "mobx-react"
import { MonthSummary } from "models/charges/monthSummary"
import { Month } from "models/month"
import { Units } from "models/units"
import { ReactElement } from "react"
import { convertDistance, Figure, formatDistance, getEnergyFigure } from "utils/formatMeasurement"
import { formatMoney, formatSmallAmount } from "utils/formatMoney"
import { translate } from "utils/i18n"
import { joinDetails } from "utils/joinDetails"

const describeDistance = ({ distanceKm, costPerKm }: MonthSummary, units: Units): string | null => {
    const costPerDistance = costPerKm && formatSmallAmount({ ...costPerKm, amount: costPerKm.amount / convertDistance(1, units) })

    return distanceKm === null ? null : joinDetails([formatDistance(distanceKm, units), costPerDistance && `${costPerDistance}/${units.distance}`])
}

interface MonthCardProps {
    month: Month
    summary: MonthSummary
}

/** The month's cost, or its energy while no charge has a price. */
const MonthCard = ({ month, summary }: MonthCardProps): ReactElement => {
    const { clockStore, settingsStore } = useStore()
    const { chargeCount, energyKwh, unpricedCount } = summary
    const [mainCost, ...otherCosts] = summary.costs
    const figure: Figure = mainCost
        ? { value: formatMoney(mainCost), unit: otherCosts.map((cost) => ` + ${formatMoney(cost)}`).join("") }
        : getEnergyFigure(energyKwh || null)

    return (
        <FigureCard
            label={formatMonth(month, clockStore.now)}
            figure={figure}
            badge={chargeCount > 0 && <CardBadge icon={faCalculator} text={translate("History_Estimated")} />}
        >
            <CardFooter
                title={joinDetails([
                    mainCost && energyKwh ? formatEnergy(energyKwh) : null,
                    translate("History_ChargeCount", { count: chargeCount })
                ])}
                detail={describeDistance(summary, settingsStore.units)}
            />
            {unpricedCount > 0 && (
                <AppText variant="caption" color="textOnPrimary">
                    {translate("History_UnpricedCount", { count: unpricedCount })}
                </AppText>
            )}
        </FigureCard>
    )
}

export default observer(MonthCard)
