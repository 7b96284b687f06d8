import { faAnglesRight } from "@fortawesome/free-solid-svg-icons/faAnglesRight"
import HoldDisc from "components/actions/HoldDisc"
import HoldTarget from "components/actions/HoldTarget"
import AppText from "components/AppText"
import Icon from "components/Icon"
import { HoldControlProps, useHoldToConfirm } from "hooks/useHoldToConfirm"
import { observer } from "mobx-react"
import { ReactElement, useState } from "react"
import { StyleSheet } from "react-native"
import { GestureDetector, usePanGesture } from "react-native-gesture-handler"
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated"
import { translate } from "utils/i18n"
import { colors, radii, spacing } from "utils/theme"

const THUMB_SIZE = 48
const THUMB_INSET = 4
const TRACK_HEIGHT = THUMB_SIZE + 2 * THUMB_INSET
/** A finger that trembles at the end of the track keeps holding. */
const END_TOLERANCE = 8

const styles = StyleSheet.create({
    track: {
        flexGrow: 1,
        flexBasis: "46%",
        minWidth: 140,
        minHeight: TRACK_HEIGHT,
        flexDirection: "row",
        alignItems: "center",
        gap: spacing.sm,
        paddingLeft: TRACK_HEIGHT + spacing.xs,
        paddingRight: spacing.sm,
        borderRadius: radii.round,
        backgroundColor: colors.surface
    },
    thumb: { position: "absolute", left: THUMB_INSET }
})

/** Holds while its thumb is at the end of the track. */
const HoldSlider = (controlProps: HoldControlProps): ReactElement => {
    const hold = useHoldToConfirm(controlProps)
    const { type, isEnabled, startHold, completeHold, cancelHold } = hold
    const [maxOffset, setMaxOffset] = useState(Infinity)
    const offset = useSharedValue(0)
    const wasAtEnd = useSharedValue(false)

    const gesture = usePanGesture({
        testID: `slide-${type}`,
        enabled: isEnabled,
        activeOffsetX: spacing.xs,
        onUpdate: ({ translationX }) => {
            const isAtEnd = translationX >= maxOffset - END_TOLERANCE

            if (isAtEnd && !wasAtEnd.get()) {
                startHold(completeHold)
            } else if (!isAtEnd) {
                cancelHold()
            }

            wasAtEnd.set(isAtEnd)
            offset.set(clamp(translationX, 0, maxOffset))
        },
        onFinalize: () => {
            cancelHold()
            wasAtEnd.set(false)
            offset.set(withTiming(0))
        }
    })

    const thumbStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }))

    return (
        <HoldTarget hold={hold} style={styles.track} onLayout={({ nativeEvent }) => setMaxOffset(nativeEvent.layout.width - TRACK_HEIGHT)}>
            <AppText variant="label" numberOfLines={1} adjustsFontSizeToFit color={isEnabled ? "text" : "textSecondary"}>
                {translate(`Action_${type}`)}
            </AppText>
            <Icon icon={faAnglesRight} size={11} color="textSecondary" />
            <Animated.View style={[styles.thumb, thumbStyle]}>
                <GestureDetector gesture={gesture}>
                    <HoldDisc hold={hold} size={THUMB_SIZE} color="primary" />
                </GestureDetector>
            </Animated.View>
        </HoldTarget>
    )
}

export default observer(HoldSlider)
