import CarHeader from "components/car/CarHeader"
import MissingStateMessage from "components/car/MissingStateMessage"
import ReadFailureNotice from "components/car/ReadFailureNotice"
import ScrollScreen, { ScreenPlacement } from "components/ScrollScreen"
import UnreadableDataNotice from "components/UnreadableDataNotice"
import { useDisplayedGroups } from "hooks/useDisplayedGroups"
import { useSelectedCar } from "hooks/useStore"
import { observer } from "mobx-react"
import { CarState, StateGroup } from "models/carState"
import { Fragment, ReactElement, ReactNode, useState } from "react"
import { RefreshControl } from "react-native"
import { colors } from "utils/theme"

interface CarScreenProps {
    /** The groups whose readings `children` shows. They are kept current while the screen is focused. */
    groups: readonly StateGroup[]
    /** A `stack` screen has the navigator's header instead of the car switcher. */
    placement?: ScreenPlacement
    children: (state: CarState) => ReactNode
}

/** A screen about the selected car: its header, pull to refresh, and `children` once the car has a state. A car switch mounts them anew. */
const CarScreen = ({ groups, placement = "tab", children }: CarScreenProps): ReactElement => {
    const { refreshStore, stateStore } = useSelectedCar()
    const [isRefreshing, setIsRefreshing] = useState(false)
    const state = stateStore.stateView

    useDisplayedGroups(groups)

    const refreshCar = async (): Promise<void> => {
        setIsRefreshing(true)
        await refreshStore.refreshNow()
        setIsRefreshing(false)
    }

    return (
        <ScrollScreen
            placement={placement}
            refreshControl={
                <RefreshControl
                    refreshing={isRefreshing}
                    tintColor={colors.accent}
                    colors={[colors.accent]}
                    progressBackgroundColor={colors.surfaceRaised}
                    onRefresh={refreshCar}
                />
            }
        >
            {placement === "stack" ? (
                <ReadFailureNotice />
            ) : (
                <>
                    <CarHeader />
                    <UnreadableDataNotice />
                </>
            )}
            {state ? <Fragment key={state.vin}>{children(state)}</Fragment> : <MissingStateMessage />}
        </ScrollScreen>
    )
}

export default observer(CarScreen)
