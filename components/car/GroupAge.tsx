import AppText from "components/AppText"
import { useSelectedCar, useStore } from "hooks/useStore"
import { observer } from "mobx-react"
import { StateGroup } from "models/carState"
import { ReactElement } from "react"
import { formatTime } from "utils/formatTime"
import { translate } from "utils/i18n"
import { ColorName } from "utils/theme"

interface GroupAgeProps {
    group: StateGroup
    color?: ColorName
}

/** Says when the selected car reported `group`, unless that report is current. The header's time is that of the battery. */
const GroupAge = ({ group, color = "textSecondary" }: GroupAgeProps): ReactElement | null => {
    const { clockStore, settingsStore } = useStore()
    const { status, reportedAt } = useSelectedCar().freshnessStore.getFreshness(group)

    if (reportedAt === null || status === "current") {
        return null
    }

    return (
        <AppText variant="caption" color={color}>
            {translate(group === "location" ? "CarState_PositionAsOf" : "CarState_AsOf", {
                time: formatTime(reportedAt, clockStore.now, settingsStore.units)
            })}
        </AppText>
    )
}

export default observer(GroupAge)
