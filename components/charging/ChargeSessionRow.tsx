import { faBolt } from "@fortawesome/free-solid-svg-icons/faBolt"
import { describeLevels, describeMissedEnds } from "components/charging/describeSession"
import LinkRow from "components/LinkRow"
import { useStore } from "hooks/useStore"
import { observer } from "mobx-react"
import { ChargeSession, getFirstSample } from "models/chargeSession"
import { ReactElement } from "react"
import { formatPower } from "utils/formatMeasurement"
import { formatTime } from "utils/formatTime"
import { translate } from "utils/i18n"

interface ChargeSessionRowProps {
    session: ChargeSession
    onPress: () => void
}

const ChargeSessionRow = ({ session, onPress }: ChargeSessionRowProps): ReactElement => {
    const { clockStore, settingsStore } = useStore()
    const levels = describeLevels(session)
    const summary = session.peakKw === null ? levels : translate("History_LevelsAndPeak", { levels, power: formatPower(session.peakKw) })
    const missedEnds = describeMissedEnds(session)

    return (
        <LinkRow
            icon={faBolt}
            title={formatTime(getFirstSample(session).time, clockStore.now, settingsStore.units)}
            hint={missedEnds ? `${summary}\n${missedEnds}` : summary}
            onPress={onPress}
        />
    )
}

export default observer(ChargeSessionRow)
