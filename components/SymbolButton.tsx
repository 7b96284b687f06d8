import { IconDefinition } from "@fortawesome/fontawesome-common-types"
import Icon from "components/Icon"
import Touchable from "components/Touchable"
import { ReactElement } from "react"
import { StyleSheet } from "react-native"
import { colors, radii, sizes } from "utils/theme"

const styles = StyleSheet.create({
    button: { alignItems: "center", justifyContent: "center" },
    floating: { width: sizes.buttonHeight, height: sizes.buttonHeight, borderRadius: radii.round, backgroundColor: colors.background }
})

interface SymbolButtonProps {
    icon: IconDefinition
    label: string
    /** Gives the button a background, for use over the map. */
    isFloating?: boolean
    onPress: () => void
}

const SymbolButton = ({ icon, label, isFloating = false, onPress }: SymbolButtonProps): ReactElement => (
    <Touchable aria-label={label} style={[styles.button, isFloating && styles.floating]} onPress={onPress}>
        <Icon icon={icon} size={isFloating ? 20 : 18} color={isFloating ? "text" : "textSecondary"} />
    </Touchable>
)

export default SymbolButton
