import AppText from "components/AppText"
import { formatTargetTemperature } from "components/climate/describeClimate"
import StepButton from "components/StepButton"
import { useSelectedCar, useStore } from "hooks/useStore"
import { observer } from "mobx-react"
import { getTempRangeC } from "models/capabilities"
import { ClimatePreset, stepTemperature } from "models/climateChoice"
import { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { translate } from "utils/i18n"
import { spacing } from "utils/theme"

const STEPS = [
    { direction: -1, labelKey: "Temperature_Lower" },
    { direction: 1, labelKey: "Temperature_Raise" }
] as const

const styles = StyleSheet.create({
    row: { flexDirection: "row", alignItems: "center", gap: spacing.sm, marginTop: spacing.xs },
    text: { flex: 1 }
})

interface TemperatureStepperProps {
    preset: ClimatePreset
}

const TemperatureStepper = ({ preset }: TemperatureStepperProps): ReactElement => {
    const { units } = useStore().settingsStore
    const { climateStore, profile, stateStore } = useSelectedCar()
    const { value, status } = climateStore.getTemperatureControl(preset)
    const { min, max } = getTempRangeC(profile.capabilities)
    const action = translate(`Action_${preset}`)
    const temperature = formatTargetTemperature(value, units)
    const isUnreported = status === "active" && stateStore.stateView?.requestedTempC === null

    return (
        <View style={styles.row}>
            <AppText variant="label" color="textOnPrimary" style={styles.text}>
                {translate(isUnreported ? "Temperature_Unreported" : `Temperature_${status}`, { action, temperature })}
            </AppText>
            {STEPS.map(({ direction, labelKey }) => {
                const nextTempC = stepTemperature(value, direction, units)
                const isDisabled = nextTempC < min || nextTempC > max

                return (
                    <StepButton
                        key={direction}
                        direction={direction}
                        label={translate(labelKey, { action })}
                        valueText={temperature}
                        isDisabled={isDisabled}
                        onPress={() => climateStore.setTemperature(preset, nextTempC)}
                    />
                )
            })}
        </View>
    )
}

export default observer(TemperatureStepper)
