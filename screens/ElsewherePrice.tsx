import Footnote from "components/Footnote"
import FormScreen from "components/FormScreen"
import PriceField from "components/PriceField"
import { createTariffDraft, parseTariffDraft } from "components/savedLocations/tariffDraft"
import { useAccountStore } from "hooks/useStore"
import { observer } from "mobx-react"
import { ReactElement, useState } from "react"
import { translate } from "utils/i18n"

const ElsewherePrice = (): ReactElement => {
    const { savedLocationStore } = useAccountStore()
    const savedDraft = createTariffDraft(savedLocationStore.elsewhereTariff, savedLocationStore.currency)
    const [priceText, setPriceText] = useState(savedDraft.priceText)
    const [hasSubmitted, setHasSubmitted] = useState(false)

    const savePrice = (): boolean => {
        const parsed = parseTariffDraft({ ...savedDraft, priceText })

        setHasSubmitted(true)

        if (parsed) {
            savedLocationStore.setElsewhereTariff(parsed.tariff)
        }

        return parsed !== null
    }

    return (
        <FormScreen hasChanges={priceText !== savedDraft.priceText} onSave={savePrice}>
            <PriceField
                label={translate("Place_Price")}
                kind="price"
                currency={savedDraft.currency}
                value={priceText}
                showsError={hasSubmitted}
                onChangeText={setPriceText}
            />
            <Footnote text={translate("Elsewhere_Effect")} />
        </FormScreen>
    )
}

export default observer(ElsewherePrice)
