import { describeTimerDays } from "components/climateTimers/describeTimer"
import SettingStatus from "components/SettingStatus"
import { useSelectedCar, useStore } from "hooks/useStore"
import { observer } from "mobx-react"
import { ClimateTimerEntry } from "models/climateTimerList"
import { ReactElement } from "react"
import { translate } from "utils/i18n"

export interface TimerEntryProps {
    entry: ClimateTimerEntry
}

const TimerStatus = ({ entry: { timer, pendingChange } }: TimerEntryProps): ReactElement => {
    const { now } = useStore().clockStore
    const { failedCommand } = useSelectedCar().climateTimerStore

    return (
        <SettingStatus
            activeText={describeTimerDays(timer, now)}
            pendingText={pendingChange && translate(`TimerChange_${pendingChange}`)}
            failedCommand={failedCommand?.params.timerId === timer.timerId ? failedCommand : null}
        />
    )
}

export default observer(TimerStatus)
