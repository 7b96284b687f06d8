import { faCircleQuestion } from "@fortawesome/free-solid-svg-icons/faCircleQuestion"
import { faLock } from "@fortawesome/free-solid-svg-icons/faLock"
import { faLockOpen } from "@fortawesome/free-solid-svg-icons/faLockOpen"
import { CarStateProps } from "components/car/CarStateProps"
import CardBadge from "components/CardBadge"
import { useSelectedCar, useStore } from "hooks/useStore"
import { observer } from "mobx-react"
import { ReactElement } from "react"
import { describeLock } from "utils/describeCar"

const LockBadge = ({ state }: CarStateProps): ReactElement => {
    const { clockStore, settingsStore } = useStore()
    const outdatedLockTime = useSelectedCar().freshnessStore.getOutdatedTime("exterior")
    const lockIcon = state.locked ? faLock : faLockOpen

    return (
        <CardBadge
            icon={state.locked === null ? faCircleQuestion : lockIcon}
            text={describeLock(state.locked, outdatedLockTime, clockStore.now, settingsStore.units)}
            isWarning={state.locked === false}
        />
    )
}

export default observer(LockBadge)
