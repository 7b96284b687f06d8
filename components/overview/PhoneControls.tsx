import ActionButtons from "components/actions/ActionButtons"
import { CarStateProps } from "components/car/CarStateProps"
import CarScene from "components/overview/CarScene"
import TyreHandle from "components/overview/TyreHandle"
import { observer } from "mobx-react"
import { QUICK_ACTION_TYPES } from "models/command"
import { ReactElement } from "react"

const QUICK_ACTIONS = QUICK_ACTION_TYPES.map((type) => ({ type }))

interface PhoneControlsProps extends CarStateProps {
    onOpenTyres: () => void
}

const PhoneControls = ({ state, onOpenTyres }: PhoneControlsProps): ReactElement => (
    <>
        <CarScene>
            <TyreHandle state={state} onPress={onOpenTyres} />
        </CarScene>
        <ActionButtons actions={QUICK_ACTIONS} highlightedType={state.locked === false ? "lock" : undefined} buttonSize={64} />
    </>
)

export default observer(PhoneControls)
