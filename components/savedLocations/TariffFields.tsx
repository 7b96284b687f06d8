import DailyTimeRow from "components/DailyTimeRow"
import PriceField from "components/PriceField"
import { TariffDraft } from "components/savedLocations/tariffDraft"
import SwitchRow from "components/SwitchRow"
import { useStore } from "hooks/useStore"
import { observer } from "mobx-react"
import { ReactElement } from "react"
import { formatDailyTime } from "utils/formatTime"
import { translate } from "utils/i18n"

interface TariffFieldsProps {
    draft: TariffDraft
    showsErrors: boolean
    onChange: (changes: Partial<TariffDraft>) => void
}

const TariffFields = ({ draft, showsErrors, onChange }: TariffFieldsProps): ReactElement => {
    const { units } = useStore().settingsStore
    const priceProps = { kind: "price", currency: draft.currency, showsError: showsErrors, isRequired: draft.hasOffPeak } as const
    const windowText =
        draft.start === draft.stop
            ? translate("Place_OffPeakAllDay")
            : translate("Place_OffPeakWindow", { start: formatDailyTime(draft.start, units), stop: formatDailyTime(draft.stop, units) })

    return (
        <>
            <PriceField
                {...priceProps}
                label={translate("Place_Price")}
                value={draft.priceText}
                onChangeText={(priceText) => onChange({ priceText })}
            />
            <SwitchRow
                title={translate("Place_OffPeak")}
                hint={draft.hasOffPeak ? windowText : translate("Place_OffPeakHint")}
                isOn={draft.hasOffPeak}
                onChange={(hasOffPeak) => onChange({ hasOffPeak })}
            />
            {draft.hasOffPeak && (
                <>
                    <PriceField
                        {...priceProps}
                        label={translate("Place_OffPeakPrice")}
                        value={draft.offPeakPriceText}
                        onChangeText={(offPeakPriceText) => onChange({ offPeakPriceText })}
                    />
                    <DailyTimeRow title={translate("Place_OffPeakStart")} value={draft.start} onChange={(start) => onChange({ start })} />
                    <DailyTimeRow title={translate("Place_OffPeakStop")} value={draft.stop} onChange={(stop) => onChange({ stop })} />
                </>
            )}
        </>
    )
}

export default observer(TariffFields)
