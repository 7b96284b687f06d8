import { faXmark } from "@fortawesome/free-solid-svg-icons/faXmark"
import ModalSheet from "components/ModalSheet"
import PillButton from "components/PillButton"
import RowContent from "components/RowContent"
import OptInSwitches from "components/settings/OptInSwitches"
import SymbolButton from "components/SymbolButton"
import Touchable from "components/Touchable"
import { useAccountStore } from "hooks/useStore"
import { observer } from "mobx-react"
import { ReactElement, useState } from "react"
import { StyleSheet, View } from "react-native"
import { translate } from "utils/i18n"
import { colors, radii } from "utils/theme"

const styles = StyleSheet.create({
    card: { flexDirection: "row", alignItems: "center", borderRadius: radii.row, backgroundColor: colors.surface },
    link: { flex: 1 }
})

/** Offers the biometric lock's two opt-ins once. */
const OptInOffer = (): ReactElement | null => {
    const { lockSettingsStore, tokenKeyStore } = useAccountStore()
    const [isOpen, setIsOpen] = useState(false)
    const dismissOffer = (): Promise<void> => tokenKeyStore.dismissOptInOffer()

    if (!lockSettingsStore.shouldOfferOptIns) {
        return null
    }

    return (
        <View style={styles.card}>
            <Touchable style={styles.link} onPress={() => setIsOpen(true)}>
                <RowContent title={translate("OptIn_OfferTitle")} hint={translate("OptIn_OfferHint")} />
            </Touchable>
            <SymbolButton icon={faXmark} label={translate("Button_Dismiss")} onPress={dismissOffer} />
            {isOpen && (
                <ModalSheet title={translate("OptIn_OfferTitle")} text={translate("OptIn_OfferText")} onClose={dismissOffer}>
                    <OptInSwitches />
                    <PillButton title={translate("Button_Done")} onPress={dismissOffer} />
                </ModalSheet>
            )}
        </View>
    )
}

export default observer(OptInOffer)
