import { faScrewdriverWrench } from "@fortawesome/free-solid-svg-icons/faScrewdriverWrench"
import AppText from "components/AppText"
import { CarStateProps } from "components/car/CarStateProps"
import { listHealthWarnings } from "components/health/describeHealth"
import { describeService } from "components/health/describeService"
import LinkRow from "components/LinkRow"
import { useSelectedCar, useStore } from "hooks/useStore"
import { computed } from "mobx"
import { observer } from "mobx-react"
import { ReactElement } from "react"
import { formatDistance } from "utils/formatMeasurement"
import { formatTime } from "utils/formatTime"
import { translate } from "utils/i18n"
import { joinDetails } from "utils/joinDetails"

interface CarHealthRowProps extends CarStateProps {
    onPress: () => void
}

/** The link to the Car screen. A warning replaces its odometer and next service. */
const CarHealthRow = ({ state, onPress }: CarHealthRowProps): ReactElement => {
    const { clockStore, settingsStore } = useStore()
    const outdatedAt = useSelectedCar().freshnessStore.getOutdatedTime("odometer")
    const { now } = clockStore
    const { units } = settingsStore
    const warnings = listHealthWarnings(state)
    // It reads `reportedAtByGroup`, which a report of any group replaces.
    const serviceSummary = computed(() => describeService(state, now, units)?.summary).get()

    const describeOdometer = (km: number): string => {
        const distance = formatDistance(km, units)

        return outdatedAt === null ? distance : translate("Health_OdometerAsOf", { distance, time: formatTime(outdatedAt, now, units) })
    }

    const details = [state.odometerKm !== null && describeOdometer(state.odometerKm), serviceSummary]
    const warningText = (
        <AppText variant="caption" color="warning">
            {warnings.length === 1 ? warnings[0] : translate("Health_WarningCount", { warningCount: warnings.length })}
        </AppText>
    )

    return (
        <LinkRow
            icon={faScrewdriverWrench}
            iconColor={warnings.length > 0 ? "warning" : "accent"}
            title={translate("Car_Title")}
            hint={warnings.length > 0 ? warningText : joinDetails(details)}
            onPress={onPress}
        />
    )
}

export default observer(CarHealthRow)
