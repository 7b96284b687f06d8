import CarScreen from "components/car/CarScreen"
import ChargeLimitEditor from "components/charging/ChargeLimitEditor"
import { StateGroup } from "models/carState"
import { ReactElement } from "react"

const DISPLAYED_GROUPS: StateGroup[] = ["battery", "chargeLimit"]

const ChargeLimit = (): ReactElement => (
    <CarScreen groups={DISPLAYED_GROUPS} placement="stack">
        {(state) => <ChargeLimitEditor state={state} />}
    </CarScreen>
)

export default ChargeLimit
