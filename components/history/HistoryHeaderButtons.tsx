import { faArrowUpFromBracket } from "@fortawesome/free-solid-svg-icons/faArrowUpFromBracket"
import { faGear } from "@fortawesome/free-solid-svg-icons/faGear"
import { faPlus } from "@fortawesome/free-solid-svg-icons/faPlus"
import SymbolButton from "components/SymbolButton"
import { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { translate } from "utils/i18n"

const styles = StyleSheet.create({ buttons: { flexDirection: "row" } })

interface HistoryHeaderButtonsProps {
    onAddCharge: () => void
    onExport: () => void
    onOpenSettings: () => void
}

const HistoryHeaderButtons = ({ onAddCharge, onExport, onOpenSettings }: HistoryHeaderButtonsProps): ReactElement => (
    <View style={styles.buttons}>
        <SymbolButton icon={faPlus} label={translate("ChargeForm_AddTitle")} onPress={onAddCharge} />
        <SymbolButton icon={faArrowUpFromBracket} label={translate("Export_Title")} onPress={onExport} />
        <SymbolButton icon={faGear} label={translate("HistorySettings_Title")} onPress={onOpenSettings} />
    </View>
)

export default HistoryHeaderButtons
