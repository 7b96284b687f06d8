import { ReactElement, ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import { GestureDetector, usePanGesture } from "react-native-gesture-handler"

const ACTIVATION_DISTANCE = 16
const MIN_SWIPE_DISTANCE = 40

const styles = StyleSheet.create({ area: { flex: 1 } })

interface HorizontalSwipeAreaProps {
    onSwipe: (direction: "left" | "right") => void
    children: ReactNode
}

const HorizontalSwipeArea = ({ onSwipe, children }: HorizontalSwipeAreaProps): ReactElement => {
    const gesture = usePanGesture({
        testID: "horizontal-swipe",
        runOnJS: true,
        activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
        failOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
        onDeactivate: ({ translationX, canceled }) => {
            if (!canceled && Math.abs(translationX) >= MIN_SWIPE_DISTANCE) {
                onSwipe(translationX < 0 ? "left" : "right")
            }
        }
    })

    return (
        <GestureDetector gesture={gesture}>
            <View style={styles.area}>{children}</View>
        </GestureDetector>
    )
}

export default HorizontalSwipeArea
