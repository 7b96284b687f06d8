import { StyleSheet } from "react-native"
import { colors, radii, sizes } from "utils/theme"

/** The shape of every panel at the bottom of the map. */
export const panelStyles = StyleSheet.create({
    frame: { flexShrink: 1, width: "100%", maxWidth: sizes.maxContentWidth, alignSelf: "center" },
    surface: { flexShrink: 1, borderTopLeftRadius: radii.panel, borderTopRightRadius: radii.panel, backgroundColor: colors.surface }
})
