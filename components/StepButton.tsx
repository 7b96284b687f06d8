import { faMinus } from "@fortawesome/free-solid-svg-icons/faMinus"
import { faPlus } from "@fortawesome/free-solid-svg-icons/faPlus"
import Icon from "components/Icon"
import Touchable from "components/Touchable"
import { ReactElement } from "react"
import { StyleSheet } from "react-native"
import { colors, opacities, radii } from "utils/theme"

const styles = StyleSheet.create({
    button: { alignItems: "center", justifyContent: "center", borderRadius: radii.round, backgroundColor: colors.gradientShade },
    disabled: { opacity: opacities.disabled }
})

interface StepButtonProps {
    direction: -1 | 1
    label: string
    /** The present value, for screen readers. */
    valueText: string
    isDisabled: boolean
    onPress: () => void
}

/** The minus or plus button on a `FigureCard`. */
const StepButton = ({ direction, label, valueText, isDisabled, onPress }: StepButtonProps): ReactElement => (
    <Touchable
        aria-label={label}
        aria-valuetext={valueText}
        disabled={isDisabled}
        style={[styles.button, isDisabled && styles.disabled]}
        onPress={onPress}
    >
        <Icon icon={direction < 0 ? faMinus : faPlus} size={16} color="textOnPrimary" />
    </Touchable>
)

export default StepButton
