import CarHeader from "components/car/CarHeader"
import MissingStateMessage from "components/car/MissingStateMessage"
import ScrollScreen, { ScreenPlacement } from "components/ScrollScreen"
import { useSelectedCar } from "hooks/useStore"
import { observer } from "mobx-react"
import { CarState } from "models/carState"
import { Fragment, ReactElement, ReactNode, useState } from "react"
import { RefreshControl } from "react-native"
import { colors } from "utils/theme"

interface CarScreenProps {
    placement?: ScreenPlacement
    children: (state: CarState) => ReactNode
}

/** A screen about the selected car: its header, pull to refresh, and `children` once the car has a state. A car switch mounts them anew. */
const CarScreen = ({ placement = "tab", children }: CarScreenProps): ReactElement => {
    const { refreshStore, stateStore } = useSelectedCar()
    const [isRefreshing, setIsRefreshing] = useState(false)
    const { state } = stateStore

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
            <CarHeader />
            {state ? <Fragment key={state.vin}>{children(state)}</Fragment> : <MissingStateMessage />}
        </ScrollScreen>
    )
}

export default observer(CarScreen)
