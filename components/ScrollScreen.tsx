import { ReactElement, ReactNode } from "react"
import { RefreshControlProps, ScrollView, StyleSheet } from "react-native"
import { Edge, SafeAreaView } from "react-native-safe-area-context"
import { sizes, spacing } from "utils/theme"

/** The safe-area edges that are left to the screen: a tab bar covers the bottom edge, and a stack header the top. */
const EDGES_BY_PLACEMENT = {
    fullScreen: ["top", "right", "bottom", "left"],
    tab: ["top", "right", "left"],
    stack: ["right", "bottom", "left"],
    leftPane: ["top", "left"],
    rightPane: ["top", "right"]
} satisfies Record<string, Edge[]>

export type ScreenPlacement = keyof typeof EDGES_BY_PLACEMENT

export const screenStyles = StyleSheet.create({
    screen: { flex: 1 },
    content: {
        flexGrow: 1,
        width: "100%",
        maxWidth: sizes.maxContentWidth,
        alignSelf: "center",
        gap: spacing.md,
        paddingHorizontal: spacing.lg,
        paddingTop: spacing.sm,
        paddingBottom: spacing.md
    }
})

interface ScrollScreenProps {
    placement: ScreenPlacement
    refreshControl?: ReactElement<RefreshControlProps>
    children: ReactNode
}

const ScrollScreen = ({ placement, refreshControl, children }: ScrollScreenProps): ReactElement => (
    <SafeAreaView edges={EDGES_BY_PLACEMENT[placement]} style={screenStyles.screen}>
        <ScrollView contentContainerStyle={screenStyles.content} refreshControl={refreshControl} keyboardShouldPersistTaps="handled">
            {children}
        </ScrollView>
    </SafeAreaView>
)

export default ScrollScreen
