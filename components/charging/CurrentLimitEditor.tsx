import AppText from "components/AppText"
import { CarStateProps } from "components/car/CarStateProps"
import SettingBadge from "components/charging/SettingBadge"
import SettingFooter from "components/charging/SettingFooter"
import FigureCard from "components/FigureCard"
import OptionGrid from "components/OptionGrid"
import StepButton from "components/StepButton"
import { useSelectedCar } from "hooks/useStore"
import { observer } from "mobx-react"
import { getCurrentRangeAmps } from "models/capabilities"
import { clampNumber } from "models/clampNumber"
import { ReactElement, useState } from "react"
import { StyleSheet, View } from "react-native"
import { formatCurrent, getCurrentFigure } from "utils/formatMeasurement"
import { translate } from "utils/i18n"
import { spacing } from "utils/theme"

/** The ratings of common sockets and chargers. */
const COMMON_AMPS = [10, 13, 16, 24, 32, 40]

const styles = StyleSheet.create({ stepper: { flexDirection: "row", alignItems: "center", gap: spacing.sm }, range: { flex: 1 } })

const CurrentLimitEditor = ({ state }: CarStateProps): ReactElement | null => {
    const { capabilities } = useSelectedCar().profile
    const [chosenAmps, setChosenAmps] = useState<number | null>(null)
    const { min, max } = getCurrentRangeAmps(capabilities, state.currentLimitAmps)
    const savedAmps = state.pendingCurrentLimitAmps ?? state.currentLimitAmps
    const amps = chosenAmps ?? savedAmps
    const isChanged = amps !== savedAmps

    if (amps === null) {
        return null
    }

    const stepAmps = (step: number): void => setChosenAmps(clampNumber(amps + step, min, max))

    return (
        <>
            <FigureCard
                label={translate("CurrentLimit_Label")}
                figure={getCurrentFigure(amps)}
                badge={<SettingBadge isChanged={isChanged} isPending={state.pendingCurrentLimitAmps !== null} />}
            >
                <View style={styles.stepper}>
                    <AppText variant="label" color="textOnPrimary" style={styles.range}>
                        {translate("CurrentLimit_Range", { min, max: formatCurrent(max) })}
                    </AppText>
                    <StepButton
                        direction={-1}
                        valueText={formatCurrent(amps)}
                        label={translate("CurrentLimit_Decrease")}
                        isDisabled={amps <= min}
                        onPress={() => stepAmps(-1)}
                    />
                    <StepButton
                        direction={1}
                        valueText={formatCurrent(amps)}
                        label={translate("CurrentLimit_Increase")}
                        isDisabled={amps >= max}
                        onPress={() => stepAmps(1)}
                    />
                </View>
            </FigureCard>
            <OptionGrid
                label={translate("CurrentLimit_Title")}
                options={[min, ...COMMON_AMPS.filter((option) => option > min && option < max), max]}
                selectedValue={amps}
                formatOption={formatCurrent}
                onSelect={setChosenAmps}
            />
            <SettingFooter
                state={state}
                type="setCurrentLimit"
                action={isChanged ? { type: "setCurrentLimit", params: { amps } } : null}
                hint={translate("CurrentLimit_Hint")}
            />
        </>
    )
}

export default observer(CurrentLimitEditor)
