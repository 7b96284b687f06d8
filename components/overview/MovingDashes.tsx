import { useIsFocused } from "@react-navigation/native"
import { useAccountStore } from "hooks/useStore"
import { observer } from "mobx-react"
import { ReactElement, useEffect } from "react"
import Animated, { Easing, useAnimatedProps, useReducedMotion, useSharedValue, withRepeat, withTiming } from "react-native-reanimated"
import { Path, PathProps } from "react-native-svg"

const AnimatedPath = Animated.createAnimatedComponent(Path)

interface MovingDashesProps extends Pick<PathProps, "d" | "stroke" | "strokeWidth" | "strokeLinecap"> {
    dashLength: number
    gapLength: number
    /** The time in which a dash moves to the position of the next one. */
    periodMs: number
}

/** Dashes that move along a path on the UI thread. They stop off screen, in the background, behind the lock and under reduced motion. */
const MovingDashes = ({ dashLength, gapLength, periodMs, ...pathProps }: MovingDashesProps): ReactElement => {
    const { isVisible } = useAccountStore().visibilityStore
    const isFocused = useIsFocused()
    const isMotionReduced = useReducedMotion()
    const isMoving = isVisible && isFocused && !isMotionReduced
    const phase = useSharedValue(0)

    useEffect(() => {
        if (isMoving) {
            phase.set(withRepeat(withTiming(1, { duration: periodMs, easing: Easing.linear }), -1))
        }

        return () => phase.set(0)
    }, [isMoving, periodMs, phase])

    const animatedProps = useAnimatedProps(() => ({ strokeDashoffset: (1 - phase.get()) * (dashLength + gapLength) }))

    return <AnimatedPath testID="moving-dashes" fill="none" strokeDasharray={[dashLength, gapLength]} animatedProps={animatedProps} {...pathProps} />
}

export default observer(MovingDashes)
