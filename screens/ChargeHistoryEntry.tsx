import AppText from "components/AppText"
import ChargeChart from "components/charging/ChargeChart"
import { describeLevels, describeMissedEnds, getAddedPct } from "components/charging/describeSession"
import FigureCard from "components/FigureCard"
import Footnote from "components/Footnote"
import ScrollScreen from "components/ScrollScreen"
import ValueRow from "components/ValueRow"
import { useStore } from "hooks/useStore"
import { observer } from "mobx-react"
import { getFirstSample, getLastSample } from "models/chargeSession"
import { ReactElement } from "react"
import { StackScreenProps } from "screens/routes"
import { formatPower, getPercentFigure } from "utils/formatMeasurement"
import { formatTime } from "utils/formatTime"
import { translate } from "utils/i18n"

const ChargeHistoryEntry = ({ route }: StackScreenProps<"ChargeHistoryEntry">): ReactElement => {
    const { clockStore, settingsStore } = useStore()
    const { session } = route.params
    const hasProgress = session.samples.length > 1
    const missedEnds = describeMissedEnds(session)

    return (
        <ScrollScreen placement="stack">
            <FigureCard label={translate("ChargeSession_Added")} figure={getPercentFigure(hasProgress ? getAddedPct(session) : null)}>
                <AppText variant="heading" color="textOnPrimary">
                    {describeLevels(session)}
                </AppText>
            </FigureCard>
            {hasProgress && <ChargeChart title={translate("ChargeSession_ChartTitle")} session={session} />}
            <ValueRow
                title={translate(session.isStartMissed ? "ChargeSession_FirstSeen" : "ChargeSession_Started")}
                value={formatTime(getFirstSample(session).time, clockStore.now, settingsStore.units)}
            />
            <ValueRow
                title={translate(session.isEndMissed ? "ChargeSession_LastSeen" : "ChargeSession_Ended")}
                value={formatTime(getLastSample(session).time, clockStore.now, settingsStore.units)}
            />
            <ValueRow title={translate("ChargeSession_PeakPower")} value={formatPower(session.peakKw)} />
            {missedEnds !== null && <Footnote text={translate("History_MissedText", { missedEnds })} />}
        </ScrollScreen>
    )
}

export default observer(ChargeHistoryEntry)
