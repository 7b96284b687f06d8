import { faClockRotateLeft } from "@fortawesome/free-solid-svg-icons/faClockRotateLeft"
import { describeLevels } from "components/history/describeCharge"
import LinkRow from "components/LinkRow"
import { useSelectedCar } from "hooks/useStore"
import { observer } from "mobx-react"
import { Charge } from "models/charges/charge"
import { calculateCost } from "models/charges/chargeCost"
import { ReactElement, useEffect } from "react"
import { formatMoney } from "utils/formatMoney"
import { translate } from "utils/i18n"
import { joinDetails } from "utils/joinDetails"

const describeLastCharge = (charge: Charge, capacityKwh: number | null): string => {
    const cost = calculateCost(charge, capacityKwh)
    const costText = cost && (charge.enteredCost ? formatMoney(cost) : translate("Accuracy_About", { value: formatMoney(cost) }))

    return translate("History_LastCharge", { details: joinDetails([describeLevels(charge), costText]) })
}

interface ChargeHistoryRowProps {
    onPress: () => void
}

/** The link to the selected car's history, with its last charge before the one in progress. */
const ChargeHistoryRow = ({ onPress }: ChargeHistoryRowProps): ReactElement => {
    const { chargeHistoryStore, chargeRecorderStore, profileStore } = useSelectedCar()
    const { months, recentCharges } = chargeHistoryStore
    const activeSince = chargeRecorderStore.activeSamples[0]?.time ?? Infinity
    const lastCharge = recentCharges.filter(({ endTime }) => endTime.time < activeSince).at(-1)

    useEffect(() => {
        chargeRecorderStore.loadObservations()
        chargeHistoryStore.loadMonths()
    }, [chargeHistoryStore, chargeRecorderStore, months])

    return (
        <LinkRow
            icon={faClockRotateLeft}
            title={translate("History_Title")}
            hint={lastCharge && describeLastCharge(lastCharge, profileStore.capacityKwh)}
            onPress={onPress}
        />
    )
}

export default observer(ChargeHistoryRow)
