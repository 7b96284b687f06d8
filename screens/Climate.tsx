import { useNavigation } from "@react-navigation/native"
import ActionButtons from "components/actions/ActionButtons"
import CarScreen from "components/car/CarScreen"
import ClimateCard from "components/climate/ClimateCard"
import ClimateDraftBar from "components/climate/ClimateDraftBar"
import SeatHeating from "components/climate/SeatHeating"
import TimerList from "components/climateTimers/TimerList"
import Footnote from "components/Footnote"
import { useSelectedCar } from "hooks/useStore"
import { observer } from "mobx-react"
import { StateGroup } from "models/carState"
import { canHeatSeat, SEATS } from "models/climate"
import { CommandAction } from "models/command"
import { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { StackNavigation } from "screens/routes"
import { translate } from "utils/i18n"
import { spacing } from "utils/theme"

const styles = StyleSheet.create({ actions: { paddingTop: spacing.sm } })

const DISPLAYED_GROUPS: StateGroup[] = ["climate", "climateTimers"]

const Climate = (): ReactElement => {
    const navigation = useNavigation<StackNavigation>()
    const { climateStore, commandStore, freshnessStore, profile } = useSelectedCar()
    const actions: CommandAction[] = [climateStore.quickHeatAction, climateStore.createStartAction("cool"), { type: "stopClimate" }]
    const { runningPreset } = climateStore
    const isPresetActive = runningPreset !== null && freshnessStore.isClimateRunning && commandStore.activeCommand?.type !== runningPreset
    const canHeatAnySeat = SEATS.some((seat) => canHeatSeat(seat, profile.capabilities))

    return (
        <>
            <CarScreen groups={DISPLAYED_GROUPS}>
                {(state) => (
                    <>
                        <ClimateCard state={state} />
                        <View style={styles.actions}>
                            <ActionButtons
                                actions={actions}
                                buttonSize={canHeatAnySeat ? 64 : 84}
                                highlightedType={isPresetActive ? runningPreset : undefined}
                            />
                        </View>
                        <SeatHeating />
                        <TimerList onOpenEditor={(timerId) => navigation.navigate("ClimateTimer", { timerId })} />
                        {!canHeatAnySeat && <Footnote text={translate("Climate_SeatsUnsupported")} />}
                    </>
                )}
            </CarScreen>
            <ClimateDraftBar />
        </>
    )
}

export default observer(Climate)
