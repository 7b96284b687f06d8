import { ReactElement } from "react"
import { Pressable, PressableProps, StyleProp, StyleSheet, ViewStyle } from "react-native"
import { opacities, sizes } from "utils/theme"

const styles = StyleSheet.create({
    target: { minWidth: sizes.minTarget, minHeight: sizes.minTarget },
    pressed: { opacity: opacities.pressed }
})

interface TouchableProps extends Omit<PressableProps, "style"> {
    style?: StyleProp<ViewStyle>
}

/** A pressable of at least the minimum target size, which shows that it is pressed. */
const Touchable = ({ style, ...pressableProps }: TouchableProps): ReactElement => (
    <Pressable role="button" style={({ pressed }) => [styles.target, style, pressed && styles.pressed]} {...pressableProps} />
)

export default Touchable
