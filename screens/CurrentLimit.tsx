import CarNameCaption from "components/car/CarNameCaption"
import CarScreen from "components/car/CarScreen"
import CurrentLimitEditor from "components/charging/CurrentLimitEditor"
import { StateGroup } from "models/carState"
import { ReactElement } from "react"

const DISPLAYED_GROUPS: StateGroup[] = ["currentLimit"]

const CurrentLimit = (): ReactElement => (
    <CarScreen groups={DISPLAYED_GROUPS} placement="stack">
        {(state) => (
            <>
                <CarNameCaption />
                <CurrentLimitEditor state={state} />
            </>
        )}
    </CarScreen>
)

export default CurrentLimit
