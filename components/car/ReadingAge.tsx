import AppText from "components/AppText"
import { CarStateProps } from "components/car/CarStateProps"
import { useStore } from "hooks/useStore"
import { computed } from "mobx"
import { observer } from "mobx-react"
import { StateGroup } from "models/carState"
import { getReportedAt, isStale } from "models/carStatus"
import { ReactElement } from "react"
import { formatTime } from "utils/formatTime"
import { translate } from "utils/i18n"
import { ColorName } from "utils/theme"

interface ReadingAgeProps extends CarStateProps {
    group: StateGroup
    color?: ColorName
}

/** Says when the car reported `group`, if that was long ago. The header's time is that of the battery. */
const ReadingAge = ({ state, group, color = "textSecondary" }: ReadingAgeProps): ReactElement | null => {
    const { clockStore, settingsStore } = useStore()
    // Computed, so that a report of another group causes no render.
    const reportedAt = computed(() => getReportedAt(state, group)).get()

    if (reportedAt === null || !isStale(reportedAt, clockStore.now)) {
        return null
    }

    return (
        <AppText variant="caption" color={color}>
            {translate(group === "location" ? "Location_PositionTime" : "CarState_AsOf", {
                time: formatTime(reportedAt, clockStore.now, settingsStore.units)
            })}
        </AppText>
    )
}

export default observer(ReadingAge)
