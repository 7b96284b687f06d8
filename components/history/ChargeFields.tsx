import CurrencyRow from "components/history/CurrencyRow"
import PriceField from "components/PriceField"
import RadioRow from "components/RadioRow"
import SectionHeading from "components/SectionHeading"
import TextField from "components/TextField"
import { useAccountStore } from "hooks/useStore"
import { observer } from "mobx-react"
import { ChargeDraft, parseLevelPct } from "models/charges/chargeInput"
import { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { translate } from "utils/i18n"
import { spacing } from "utils/theme"

const styles = StyleSheet.create({
    levels: { flexDirection: "row", gap: spacing.md },
    level: { flex: 1 },
    locations: { gap: spacing.sm }
})

const getLevelError = (text: string, minPct: number): string | undefined => {
    const pct = parseLevelPct(text)

    if (pct === null) {
        return translate("ChargeForm_LevelInvalid")
    }

    return pct < minPct ? translate("ChargeForm_EndBelowStart") : undefined
}

interface ChargeFieldsProps {
    draft: ChargeDraft
    showsErrors: boolean
    onChange: (draft: ChargeDraft) => void
}

const ChargeFields = ({ draft, showsErrors, onChange }: ChargeFieldsProps): ReactElement => {
    const { locations } = useAccountStore().savedLocationStore
    const levelFields = [
        { name: "startLevelText", label: translate("ChargeForm_StartLevel"), minPct: 0 },
        { name: "endLevelText", label: translate("ChargeForm_EndLevel"), minPct: parseLevelPct(draft.startLevelText) ?? 0 }
    ] as const

    return (
        <>
            <View style={styles.levels}>
                {levelFields.map(({ name, label, minPct }) => (
                    <View key={name} style={styles.level}>
                        <TextField
                            label={label}
                            value={draft[name]}
                            error={showsErrors ? getLevelError(draft[name], minPct) : undefined}
                            inputMode="numeric"
                            onChangeText={(text) => onChange({ ...draft, [name]: text })}
                        />
                    </View>
                ))}
            </View>
            <PriceField
                label={translate("Cost_Title")}
                placeholder={translate("ChargeForm_CostPlaceholder")}
                kind="cost"
                currency={draft.currency}
                value={draft.costText}
                showsError={showsErrors}
                onChangeText={(costText) => onChange({ ...draft, costText })}
            />
            {draft.costText !== "" && (
                <CurrencyRow
                    currency={draft.currency}
                    hint={translate("ChargeForm_CurrencyHint")}
                    onChange={(currency) => onChange({ ...draft, currency })}
                />
            )}
            {locations.length > 0 && (
                <View role="radiogroup" aria-label={translate("Charge_Location")} style={styles.locations}>
                    <SectionHeading title={translate("Charge_Location")} />
                    {[...locations, { id: null, name: translate("Charge_Elsewhere") }].map(({ id, name }) => (
                        <RadioRow key={id} title={name} isSelected={id === draft.locationId} onPress={() => onChange({ ...draft, locationId: id })} />
                    ))}
                </View>
            )}
        </>
    )
}

export default observer(ChargeFields)
