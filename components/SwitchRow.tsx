import RowContent, { RowTextProps } from "components/RowContent"
import Touchable from "components/Touchable"
import { ReactElement } from "react"
import { StyleSheet, Switch, View } from "react-native"
import { colors, opacities } from "utils/theme"

const TRACK_COLORS = { false: colors.outline, true: colors.primary }

const styles = StyleSheet.create({
    control: { pointerEvents: "none" },
    disabled: { opacity: opacities.disabled }
})

interface SwitchRowProps extends RowTextProps {
    isOn: boolean
    isDisabled?: boolean
    onChange: (isOn: boolean) => void
}

/** The whole row is the switch, for touch and for screen readers. */
const SwitchRow = ({ isOn, isDisabled = false, onChange, ...textProps }: SwitchRowProps): ReactElement => (
    <Touchable role="switch" aria-checked={isOn} disabled={isDisabled} onPress={() => onChange(!isOn)}>
        <RowContent {...textProps}>
            <View aria-hidden style={[styles.control, isDisabled && styles.disabled]}>
                <Switch value={isOn} trackColor={TRACK_COLORS} thumbColor={colors.textOnPrimary} ios_backgroundColor={colors.outline} />
            </View>
        </RowContent>
    </Touchable>
)

export default SwitchRow
