import ConfirmButton from "components/ConfirmButton"
import Footnote from "components/Footnote"
import CurrencyRow from "components/history/CurrencyRow"
import RowContent from "components/RowContent"
import SavedLocationsRow from "components/savedLocations/SavedLocationsRow"
import ScrollScreen from "components/ScrollScreen"
import Touchable from "components/Touchable"
import ValuePill from "components/ValuePill"
import { useAccountStore, useSelectedCar } from "hooks/useStore"
import { observer } from "mobx-react"
import { ReactElement } from "react"
import { StackScreenProps } from "screens/routes"
import { translate } from "utils/i18n"

const ChargeHistorySettings = ({ navigation }: StackScreenProps<"ChargeHistorySettings">): ReactElement => {
    const { savedLocationStore } = useAccountStore()
    const { chargeHistoryStore, profile, profileStore } = useSelectedCar()
    const { capacityKwh, enteredCapacityKwh } = profileStore

    const clearHistory = (): void => {
        navigation.goBack()
        chargeHistoryStore.clearHistory()
    }

    return (
        <ScrollScreen placement="stack">
            <SavedLocationsRow onPress={() => navigation.navigate("SavedLocations")} />
            <Touchable onPress={() => navigation.navigate("BatteryCapacity")}>
                <RowContent
                    title={translate("Capacity_Title")}
                    hint={enteredCapacityKwh === null ? profile.modelName : translate("Accuracy_Entered")}
                >
                    <ValuePill text={capacityKwh === null ? translate("History_EnterCapacity") : `${capacityKwh} kWh`} />
                </RowContent>
            </Touchable>
            <CurrencyRow
                currency={savedLocationStore.currency}
                hint={translate("HistorySettings_CurrencyHint")}
                onChange={(currency) => savedLocationStore.setCurrency(currency)}
            />
            <Footnote text={translate("HistorySettings_Method")} />
            <ConfirmButton
                title={translate("History_Clear")}
                question={translate("History_ClearTitle")}
                consequence={translate("History_ClearText", { carName: profile.nickname })}
                onConfirm={clearHistory}
            />
        </ScrollScreen>
    )
}

export default observer(ChargeHistorySettings)
