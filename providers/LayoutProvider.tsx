import { createContext, ReactElement, ReactNode, useState } from "react"
import { Dimensions, StyleSheet, View } from "react-native"
import { colors } from "utils/theme"

const MIN_EXPANDED_WIDTH = 600
const MIN_EXPANDED_HEIGHT = 480

/** Whether the window is that of an unfolded foldable or a tablet. */
export const ExpandedLayoutContext = createContext(false)

const isExpandedSize = ({ width, height }: { width: number; height: number }): boolean => width >= MIN_EXPANDED_WIDTH && height >= MIN_EXPANDED_HEIGHT

const styles = StyleSheet.create({ window: { flex: 1, backgroundColor: colors.background } })

interface LayoutProviderProps {
    children: ReactNode
}

/** Measures the root view, because `Dimensions` can stay out of date after a fold. */
const LayoutProvider = ({ children }: LayoutProviderProps): ReactElement => {
    const [isExpanded, setIsExpanded] = useState(() => isExpandedSize(Dimensions.get("window")))

    return (
        <View testID="window" style={styles.window} onLayout={({ nativeEvent }) => setIsExpanded(isExpandedSize(nativeEvent.layout))}>
            <ExpandedLayoutContext value={isExpanded}>{children}</ExpandedLayoutContext>
        </View>
    )
}

export default LayoutProvider
