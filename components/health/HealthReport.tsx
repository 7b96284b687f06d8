import AppText from "components/AppText"
import { CarStateProps } from "components/car/CarStateProps"
import GroupAge from "components/car/GroupAge"
import FactCard from "components/FactCard"
import FigureCard from "components/FigureCard"
import { describeSoftwareUpdate, listDistanceFacts, listHealthWarnings, listPassedChecks } from "components/health/describeHealth"
import { describeService } from "components/health/describeService"
import Notice from "components/Notice"
import { useSelectedCar, useStore } from "hooks/useStore"
import { observer } from "mobx-react"
import { getServiceWarning } from "models/carHealth"
import { ReactElement } from "react"
import { translate } from "utils/i18n"

/** Service, warnings, distances and software. Whatever the car does not report is left out. */
const HealthReport = ({ state }: CarStateProps): ReactElement => {
    const { clockStore, settingsStore } = useStore()
    const { softwareVersion } = useSelectedCar().profile
    const { units } = settingsStore
    const service = describeService(state, clockStore.now, units)
    const serviceWarning = getServiceWarning(state)
    const warnings = listHealthWarnings(state)
    const softwareFacts = [
        { label: translate("Software_Installed"), value: softwareVersion },
        { label: translate("Software_Update"), value: describeSoftwareUpdate(state.softwareUpdate, clockStore.now, units) }
    ]

    return (
        <>
            {service && (
                <FigureCard label={service.label} figure={service.figure}>
                    {service.detail !== null && <AppText color="textOnPrimary">{service.detail}</AppText>}
                </FigureCard>
            )}
            {serviceWarning && <Notice text={translate(`Attention_Service_${serviceWarning}`)} />}
            {warnings.length > 0 && <Notice text={warnings.join("\n")} />}
            <FactCard facts={listPassedChecks(state)} footer={<GroupAge group="health" />} />
            <FactCard facts={listDistanceFacts(state, units)} footer={<GroupAge group="odometer" />} />
            <FactCard facts={softwareFacts} />
        </>
    )
}

export default observer(HealthReport)
