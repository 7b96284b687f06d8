import { panelStyles } from "components/location/panelStyles"
import PanelHeader from "components/PanelHeader"
import { useBackHandler } from "hooks/useBackHandler"
import { ReactElement, ReactNode } from "react"
import { ScrollView, StyleSheet, View } from "react-native"
import { GestureDetector, usePanGesture } from "react-native-gesture-handler"
import Animated, { SlideInDown, useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated"
import { scheduleOnRN } from "react-native-worklets"
import { colors, radii, spacing } from "utils/theme"

const MIN_DISMISS_DISTANCE = 60

const styles = StyleSheet.create({
    dragHandle: { width: 40, height: 4, marginTop: spacing.sm, alignSelf: "center", borderRadius: radii.round, backgroundColor: colors.outline },
    content: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.md }
})

interface MapPanelProps {
    title: string
    /** Stays in view while `children` scroll. */
    footer?: ReactElement
    onClose: () => void
    children: ReactNode
}

/** Slides up over the map. Dragging its header down closes it. */
const MapPanel = ({ title, footer, onClose, children }: MapPanelProps): ReactElement => {
    const dragOffset = useSharedValue(0)
    const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffset.get() }] }))

    const gesture = usePanGesture({
        activeOffsetY: spacing.sm,
        onUpdate: ({ translationY }) => dragOffset.set(Math.max(0, translationY)),
        onDeactivate: ({ translationY }) => (translationY >= MIN_DISMISS_DISTANCE ? scheduleOnRN(onClose) : dragOffset.set(withTiming(0)))
    })

    useBackHandler(onClose)

    return (
        <Animated.View entering={SlideInDown.duration(220)} style={panelStyles.frame}>
            <Animated.View style={[panelStyles.surface, dragStyle]}>
                <GestureDetector gesture={gesture}>
                    <View>
                        <View style={styles.dragHandle} />
                        <PanelHeader title={title} onClose={onClose} />
                    </View>
                </GestureDetector>
                <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
                {footer && <View style={styles.content}>{footer}</View>}
            </Animated.View>
        </Animated.View>
    )
}

export default MapPanel
