import ActionButtons from "components/actions/ActionButtons"
import CarScreen from "components/car/CarScreen"
import ClimateCard from "components/climate/ClimateCard"
import SeatHeating from "components/climate/SeatHeating"
import { useSelectedCar } from "hooks/useStore"
import { observer } from "mobx-react"
import { StateGroup } from "models/carState"
import { CommandAction } from "models/command"
import { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { spacing } from "utils/theme"

const styles = StyleSheet.create({ actions: { paddingVertical: spacing.lg } })

const DISPLAYED_GROUPS: StateGroup[] = ["climate"]

const Climate = (): ReactElement => {
    const { climateStore, freshnessStore, profile } = useSelectedCar()
    const actions: CommandAction[] = [climateStore.quickHeatAction, { type: "cool" }, { type: "stopClimate" }]

    return (
        <CarScreen groups={DISPLAYED_GROUPS}>
            {(state) => (
                <>
                    <ClimateCard state={state} />
                    <View style={styles.actions}>
                        <ActionButtons actions={actions} buttonSize={84} />
                    </View>
                    <SeatHeating car={profile} isClimateOn={freshnessStore.isClimateRunning} />
                </>
            )}
        </CarScreen>
    )
}

export default observer(Climate)
