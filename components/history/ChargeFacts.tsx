import FactCard from "components/FactCard"
import { capitalizeText, describeDuration, describeLocation, describeTime } from "components/history/describeCharge"
import { useAccountStore, useStore } from "hooks/useStore"
import { observer } from "mobx-react"
import { Charge } from "models/charges/charge"
import { ReactElement } from "react"
import { formatDistance, formatPower } from "utils/formatMeasurement"
import { translate } from "utils/i18n"

interface ChargeFactsProps {
    charge: Charge
}

const ChargeFacts = ({ charge }: ChargeFactsProps): ReactElement => {
    const { clockStore, settingsStore } = useStore()
    const { units } = settingsStore
    const location = useAccountStore().savedLocationStore.findLocation(charge.locationId)
    const hasEnteredLevel = charge.startLevel.accuracy === "entered" || charge.endLevel.accuracy === "entered"
    const start = { label: translate("Charge_Started"), value: describeTime(charge.startTime, clockStore.now, units) }
    const end = { label: translate("Charge_Ended"), value: describeTime(charge.endTime, clockStore.now, units) }
    const times = start.value === end.value ? [{ ...start, label: translate("Charge_Time") }] : [start, end]

    const facts = [
        { label: translate("Charge_Location"), value: describeLocation(charge, location) },
        ...times,
        { label: translate("Charge_Duration"), value: describeDuration(charge) },
        { label: translate("Charge_LevelSource"), value: hasEnteredLevel ? translate("Accuracy_Entered") : null },
        { label: translate("Charge_PeakPower"), value: charge.peakKw === null ? null : formatPower(charge.peakKw) },
        { label: translate("Charge_Odometer"), value: charge.odometerKm === null ? null : formatDistance(charge.odometerKm, units) }
    ]

    return <FactCard facts={facts.map(({ label, value }) => ({ label, value: value && capitalizeText(value) }))} />
}

export default observer(ChargeFacts)
