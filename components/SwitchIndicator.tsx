import { ReactElement } from "react"
import { StyleSheet, Switch, View } from "react-native"
import { colors, opacities } from "utils/theme"

const TRACK_COLORS = { false: colors.outline, true: colors.primary }

const styles = StyleSheet.create({
    control: { pointerEvents: "none" },
    disabled: { opacity: opacities.disabled }
})

interface SwitchIndicatorProps {
    isOn: boolean
    isDisabled: boolean
}

/** Only the look of a switch: its parent takes the touches and has the role. */
const SwitchIndicator = ({ isOn, isDisabled }: SwitchIndicatorProps): ReactElement => (
    <View aria-hidden style={[styles.control, isDisabled && styles.disabled]}>
        <Switch value={isOn} trackColor={TRACK_COLORS} thumbColor={colors.textOnPrimary} ios_backgroundColor={colors.outline} />
    </View>
)

export default SwitchIndicator
