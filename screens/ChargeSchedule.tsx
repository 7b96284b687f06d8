import CarNameCaption from "components/car/CarNameCaption"
import CarScreen from "components/car/CarScreen"
import ScheduleEditor from "components/charging/ScheduleEditor"
import { StateGroup } from "models/carState"
import { ReactElement } from "react"

const DISPLAYED_GROUPS: StateGroup[] = ["chargeSchedule"]

const ChargeSchedule = (): ReactElement => (
    <CarScreen groups={DISPLAYED_GROUPS} placement="stack">
        {(state) => (
            <>
                <CarNameCaption />
                <ScheduleEditor state={state} />
            </>
        )}
    </CarScreen>
)

export default ChargeSchedule
