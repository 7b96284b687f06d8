import ActionButtons from "components/actions/ActionButtons"
import CarScreen from "components/car/CarScreen"
import ClimateCard from "components/climate/ClimateCard"
import ClimateDraftBar from "components/climate/ClimateDraftBar"
import SeatHeating from "components/climate/SeatHeating"
import TimerList from "components/climateTimers/TimerList"
import { useSelectedCar } from "hooks/useStore"
import { observer } from "mobx-react"
import { StateGroup } from "models/carState"
import { CommandAction } from "models/command"
import { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { spacing } from "utils/theme"

const styles = StyleSheet.create({ actions: { paddingTop: spacing.sm } })

const DISPLAYED_GROUPS: StateGroup[] = ["climate", "climateTimers"]

const Climate = (): ReactElement => {
    const { climateStore, freshnessStore } = useSelectedCar()
    const actions: CommandAction[] = [climateStore.quickHeatAction, climateStore.createStartAction("cool"), { type: "stopClimate" }]
    const runningPreset = freshnessStore.isClimateRunning ? climateStore.runningPreset : null

    return (
        <>
            <CarScreen groups={DISPLAYED_GROUPS}>
                {(state) => (
                    <>
                        <ClimateCard state={state} />
                        <View style={styles.actions}>
                            <ActionButtons actions={actions} buttonSize={64} highlightedType={runningPreset ?? undefined} />
                        </View>
                        <SeatHeating />
                        <TimerList />
                    </>
                )}
            </CarScreen>
            <ClimateDraftBar />
        </>
    )
}

export default observer(Climate)
