import { faBolt } from "@fortawesome/free-solid-svg-icons/faBolt"
import CommandFailureNotice from "components/actions/CommandFailureNotice"
import HoldRow from "components/actions/HoldRow"
import { useSelectedCar, useStore } from "hooks/useStore"
import { observer } from "mobx-react"
import { isCommandSupported } from "models/commandDefinitions"
import { getOverrideCommandType } from "models/scheduledCharge"
import { ReactElement } from "react"
import { translate } from "utils/i18n"

/** Charge now while the car waits for its schedule, and its undo while the car charges outside it. */
const ScheduleOverrideRow = (): ReactElement | null => {
    const { clockStore } = useStore()
    const { freshnessStore, profile } = useSelectedCar()
    const type = freshnessStore.knowledge && getOverrideCommandType(freshnessStore.knowledge, clockStore.now)

    if (type === null || !isCommandSupported(type, profile.capabilities)) {
        return null
    }

    // The key cancels a hold when a report turns the action into its opposite.
    return (
        <>
            <HoldRow
                key={type}
                action={{ type }}
                icon={faBolt}
                iconColor="charging"
                discColor={type === "chargeNow" ? "primary" : undefined}
                title={translate(`Action_${type}`)}
                hint={translate(`Override_Hint_${type}`)}
            />
            <CommandFailureNotice type={type} />
        </>
    )
}

export default observer(ScheduleOverrideRow)
