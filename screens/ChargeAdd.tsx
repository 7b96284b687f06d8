import DateTimeRow from "components/DateTimeRow"
import FormScreen from "components/FormScreen"
import ChargeFields from "components/history/ChargeFields"
import Notice from "components/Notice"
import SwitchRow from "components/SwitchRow"
import { isSameDay } from "date-fns/isSameDay"
import { useInitialCar } from "hooks/useInitialCar"
import { useAccountStore, useStore } from "hooks/useStore"
import { ChargeDraft, createPeriod, parseChargeDraft } from "models/charges/chargeInput"
import { EpochMs, HOUR_MS } from "models/time"
import { ReactElement, useState } from "react"
import { translate } from "utils/i18n"

interface MissedChargeForm {
    draft: ChargeDraft
    day: Date
    start: Date
    end: Date
    isRapid: boolean
}

const createForm = (now: EpochMs, currency: string): MissedChargeForm => ({
    draft: { startLevelText: "", endLevelText: "", costText: "", currency, locationId: null },
    day: new Date(now - HOUR_MS),
    start: new Date(now - HOUR_MS),
    end: new Date(now),
    isRapid: false
})

const ChargeAdd = (): ReactElement => {
    const { clockStore } = useStore()
    const { savedLocationStore } = useAccountStore()
    const { chargeHistoryStore } = useInitialCar()
    const [initialForm] = useState(() => createForm(clockStore.getTime(), savedLocationStore.currency))
    const [form, setForm] = useState(initialForm)
    const [hasSubmitted, setHasSubmitted] = useState(false)
    const period = createPeriod(form.day, form.start, form.end)
    const isInFuture = period.end > clockStore.getTime()

    const updateForm = (changes: Partial<MissedChargeForm>): void => setForm((current) => ({ ...current, ...changes }))

    const saveCharge = async (): Promise<boolean> => {
        const values = parseChargeDraft(form.draft)

        setHasSubmitted(true)

        return values !== null && !isInFuture && chargeHistoryStore.addMissedCharge({ ...values, period, isRapid: form.isRapid })
    }

    return (
        <FormScreen hasChanges={form !== initialForm} onSave={saveCharge}>
            <DateTimeRow
                title={translate("ChargeForm_Day")}
                mode="date"
                value={form.day}
                maximumDate={initialForm.end}
                onChange={(day) => updateForm({ day })}
            />
            <DateTimeRow title={translate("Charge_Started")} mode="time" value={form.start} onChange={(start) => updateForm({ start })} />
            <DateTimeRow
                title={translate("Charge_Ended")}
                hint={isSameDay(period.start, period.end) ? undefined : translate("ChargeForm_NextDay")}
                mode="time"
                value={form.end}
                onChange={(end) => updateForm({ end })}
            />
            <SwitchRow title={translate("ChargeForm_Rapid")} isOn={form.isRapid} onChange={(isRapid) => updateForm({ isRapid })} />
            <ChargeFields draft={form.draft} showsErrors={hasSubmitted} onChange={(draft) => updateForm({ draft })} />
            {hasSubmitted && isInFuture && <Notice text={translate("ChargeForm_InFuture")} />}
        </FormScreen>
    )
}

export default ChargeAdd
