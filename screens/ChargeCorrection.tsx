import FormScreen from "components/FormScreen"
import ChargeFields from "components/history/ChargeFields"
import { useInitialCar } from "hooks/useInitialCar"
import { useAccountStore } from "hooks/useStore"
import { Charge } from "models/charges/charge"
import { ChargeDraft, parseChargeDraft } from "models/charges/chargeInput"
import { ReactElement, useState } from "react"
import { StackScreenProps } from "screens/routes"
import { formatAmountInput } from "utils/formatMoney"

const createDraft = (charge: Charge | undefined, defaultCurrency: string): ChargeDraft => ({
    startLevelText: String(charge?.startLevel.pct ?? ""),
    endLevelText: String(charge?.endLevel.pct ?? ""),
    costText: charge?.enteredCost ? formatAmountInput(charge.enteredCost) : "",
    currency: charge?.enteredCost?.currency ?? defaultCurrency,
    locationId: charge?.position || charge?.isLocationEntered ? charge.locationId : undefined
})

const ChargeCorrection = ({ route }: StackScreenProps<"ChargeCorrection">): ReactElement => {
    const { savedLocationStore } = useAccountStore()
    const { chargeHistoryStore } = useInitialCar()
    const [initialDraft] = useState(() => createDraft(chargeHistoryStore.findCharge(route.params), savedLocationStore.currency))
    const [draft, setDraft] = useState(initialDraft)
    const [hasSubmitted, setHasSubmitted] = useState(false)

    /** A field that the owner left alone is not a correction, so it keeps its accuracy. */
    const saveCorrection = async (): Promise<boolean> => {
        const values = parseChargeDraft(draft)

        setHasSubmitted(true)

        return (
            values !== null &&
            chargeHistoryStore.correctCharge(route.params, {
                startPct: draft.startLevelText === initialDraft.startLevelText ? undefined : values.startPct,
                endPct: draft.endLevelText === initialDraft.endLevelText ? undefined : values.endPct,
                locationId: draft.locationId === initialDraft.locationId ? undefined : values.locationId,
                enteredCost: values.enteredCost
            })
        )
    }

    return (
        <FormScreen hasChanges={draft !== initialDraft} onSave={saveCorrection}>
            <ChargeFields draft={draft} showsErrors={hasSubmitted} onChange={setDraft} />
        </FormScreen>
    )
}

export default ChargeCorrection
