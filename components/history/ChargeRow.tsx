import { faChargingStation } from "@fortawesome/free-solid-svg-icons/faChargingStation"
import { faHouse } from "@fortawesome/free-solid-svg-icons/faHouse"
import { faPlug } from "@fortawesome/free-solid-svg-icons/faPlug"
import AppText from "components/AppText"
import { capitalizeText, describeChargeDate, describeDuration, describeLevels, formatEnergy } from "components/history/describeCharge"
import RowContent from "components/RowContent"
import Touchable from "components/Touchable"
import { useAccountStore, useSelectedCar, useStore } from "hooks/useStore"
import { observer } from "mobx-react"
import { Charge } from "models/charges/charge"
import { calculateCost, calculateEnergyKwh } from "models/charges/chargeCost"
import { ReactElement } from "react"
import { formatMoney } from "utils/formatMoney"
import { translate } from "utils/i18n"
import { joinDetails } from "utils/joinDetails"

interface ChargeRowProps {
    charge: Charge
    onPress: () => void
}

const ChargeRow = ({ charge, onPress }: ChargeRowProps): ReactElement => {
    const { clockStore, settingsStore } = useStore()
    const { capacityKwh } = useSelectedCar().profileStore
    const location = useAccountStore().savedLocationStore.findLocation(charge.locationId)
    const energyKwh = calculateEnergyKwh(charge, capacityKwh)
    const cost = calculateCost(charge, capacityKwh)
    const siteName = location?.name ?? (charge.isRapid ? translate("Charge_Rapid") : null)
    const chargerIcon = charge.isRapid ? faChargingStation : faPlug

    return (
        <Touchable onPress={onPress}>
            <RowContent
                icon={location && !charge.isRapid ? faHouse : chargerIcon}
                iconColor={location ? "accent" : "charging"}
                title={joinDetails([describeChargeDate(charge, clockStore.now, settingsStore.units), siteName])}
                hint={joinDetails([
                    capitalizeText(describeLevels(charge)),
                    energyKwh === null ? null : formatEnergy(energyKwh),
                    charge.isRapid ? describeDuration(charge) : null
                ])}
            >
                <AppText variant={cost ? "label" : "caption"} color={cost ? "text" : "textSecondary"}>
                    {cost ? formatMoney(cost) : translate("Charge_NoPrice")}
                </AppText>
            </RowContent>
        </Touchable>
    )
}

export default observer(ChargeRow)
