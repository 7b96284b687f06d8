import PanelHeader from "components/PanelHeader"
import { useBackHandler } from "hooks/useBackHandler"
import { ReactElement, ReactNode } from "react"
import { ScrollView, StyleSheet, View } from "react-native"
import { GestureDetector, usePanGesture } from "react-native-gesture-handler"
import Animated, { SlideInDown, useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated"
import { scheduleOnRN } from "react-native-worklets"
import { colors, radii, sizes, spacing } from "utils/theme"

const MIN_DISMISS_DISTANCE = 60

const styles = StyleSheet.create({
    frame: { flexShrink: 1, width: "100%", maxWidth: sizes.maxContentWidth, alignSelf: "center" },
    panel: { flexShrink: 1, borderTopLeftRadius: radii.panel, borderTopRightRadius: radii.panel, backgroundColor: colors.surface },
    dragHandle: { width: 40, height: 4, marginTop: spacing.sm, alignSelf: "center", borderRadius: radii.round, backgroundColor: colors.outline },
    content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg }
})

interface MapPanelProps {
    title: string
    onClose: () => void
    children: ReactNode
}

/** Slides up over the map. Dragging its header down closes it. */
const MapPanel = ({ title, onClose, children }: MapPanelProps): ReactElement => {
    const dragOffset = useSharedValue(0)
    const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffset.get() }] }))

    const gesture = usePanGesture({
        activeOffsetY: spacing.sm,
        onUpdate: ({ translationY }) => dragOffset.set(Math.max(0, translationY)),
        onDeactivate: ({ translationY }) => (translationY >= MIN_DISMISS_DISTANCE ? scheduleOnRN(onClose) : dragOffset.set(withTiming(0)))
    })

    useBackHandler(onClose)

    return (
        <Animated.View entering={SlideInDown.duration(220)} style={styles.frame}>
            <Animated.View style={[styles.panel, dragStyle]}>
                <GestureDetector gesture={gesture}>
                    <View>
                        <View style={styles.dragHandle} />
                        <PanelHeader title={title} onClose={onClose} />
                    </View>
                </GestureDetector>
                <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
            </Animated.View>
        </Animated.View>
    )
}

export default MapPanel
