import ActionButtons from "components/actions/ActionButtons"
import CarScreen from "components/car/CarScreen"
import HealthReport from "components/health/HealthReport"
import SectionHeading from "components/SectionHeading"
import { useSelectedCar } from "hooks/useStore"
import { observer } from "mobx-react"
import { StateGroup } from "models/carState"
import { CommandAction } from "models/command"
import { isCommandSupported } from "models/commandDefinitions"
import { ReactElement, useLayoutEffect } from "react"
import { StackScreenProps } from "screens/routes"
import { translate } from "utils/i18n"

/** The consumption is in the battery group. */
const DISPLAYED_GROUPS: StateGroup[] = ["health", "odometer", "battery", "software"]
const ACTIONS: CommandAction[] = [{ type: "honk" }, { type: "closeWindows" }]

const CarHealth = ({ navigation }: StackScreenProps<"CarHealth">): ReactElement => {
    const { capabilities, nickname } = useSelectedCar().profile
    const actions = ACTIONS.filter(({ type }) => isCommandSupported(type, capabilities))

    useLayoutEffect(() => navigation.setOptions({ title: nickname }), [navigation, nickname])

    return (
        <CarScreen groups={DISPLAYED_GROUPS} placement="stack">
            {(state) => (
                <>
                    <HealthReport state={state} />
                    {actions.length > 0 && (
                        <>
                            <SectionHeading title={translate("Health_Actions")} />
                            <ActionButtons actions={actions} buttonSize={64} />
                        </>
                    )}
                </>
            )}
        </CarScreen>
    )
}

export default observer(CarHealth)
