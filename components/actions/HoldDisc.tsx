import ActionIcon, { getHighlightColors } from "components/actions/ActionIcon"
import { Hold } from "hooks/useHoldToConfirm"
import { ReactElement } from "react"
import { ActivityIndicator, StyleSheet, View } from "react-native"
import Animated, { useAnimatedProps, useAnimatedStyle } from "react-native-reanimated"
import Svg, { Circle } from "react-native-svg"
import { ColorName, colors, opacities, radii } from "utils/theme"

const RING_WIDTH = 4
/** The ring lies outside the disc, where the thumb does not cover it. */
const RING_OUTSET = 6
const ICON_SIZE_RATIO = 0.36

const AnimatedCircle = Animated.createAnimatedComponent(Circle)

const styles = StyleSheet.create({
    disc: { borderRadius: radii.round, alignItems: "center", justifyContent: "center" },
    disabled: { opacity: opacities.disabled },
    ring: { position: "absolute", top: -RING_OUTSET, left: -RING_OUTSET, transform: [{ rotate: "-90deg" }], pointerEvents: "none" }
})

interface HoldDiscProps {
    hold: Hold
    size: number
    color?: ColorName
    isHighlighted?: boolean
}

/** An action's icon inside its timer ring, or a spinner while its command is unfinished. */
const HoldDisc = ({ hold, size, color = "surface", isHighlighted = false }: HoldDiscProps): ReactElement => {
    const { type, progress, isEnabled, isCommandInProgress } = hold
    const highlight = isHighlighted ? getHighlightColors(type) : undefined
    const ringSize = size + 2 * RING_OUTSET
    const center = { cx: ringSize / 2, cy: ringSize / 2 }
    const ring = { ...center, r: (ringSize - RING_WIDTH) / 2, strokeWidth: RING_WIDTH, fill: "none" }
    const circumference = 2 * Math.PI * ring.r

    const visibilityStyle = useAnimatedStyle(() => ({ opacity: progress.get() > 0 ? 1 : 0 }))
    const arcProps = useAnimatedProps(() => ({ strokeDashoffset: circumference * (1 - progress.get()) }))

    return (
        <View
            style={[
                styles.disc,
                { width: size, height: size, backgroundColor: colors[highlight?.fill ?? color] },
                !isEnabled && !isCommandInProgress && styles.disabled
            ]}
        >
            <Animated.View style={[styles.ring, visibilityStyle]}>
                <Svg width={ringSize} height={ringSize}>
                    <Circle {...center} r={size / 2} fill={colors.primary} />
                    <Circle {...ring} stroke={colors.surfaceRaised} />
                    <AnimatedCircle
                        {...ring}
                        testID={`ring-${type}`}
                        stroke={colors.text}
                        strokeLinecap="round"
                        strokeDasharray={circumference}
                        animatedProps={arcProps}
                    />
                </Svg>
            </Animated.View>
            {isCommandInProgress ? (
                <ActivityIndicator color={colors[highlight?.icon ?? "text"]} />
            ) : (
                <ActionIcon type={type} color={highlight?.icon} size={Math.max(18, size * ICON_SIZE_RATIO)} />
            )}
        </View>
    )
}

export default HoldDisc
