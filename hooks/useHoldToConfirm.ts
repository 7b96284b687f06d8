import { useSelectedCar, useStore } from "hooks/useStore"
import { CommandAction, CommandType, HOLD_DURATION_MS } from "models/command"
import { useEffect } from "react"
import { Easing, ReduceMotion, SharedValue, useSharedValue, withTiming } from "react-native-reanimated"
import { scheduleOnRN } from "react-native-worklets"

// Under reduced motion an animation otherwise ends at once, and the slider's hold ends with its ring.
const RING_TIMING = { duration: HOLD_DURATION_MS, easing: Easing.linear, reduceMotion: ReduceMotion.Never }

export interface HoldControlProps {
    action: CommandAction
    /** Receives the action's type when a hold starts, and `null` when it ends. */
    onHoldChange?: (heldType: CommandType | null) => void
}

/** `startHold`, `completeHold` and `cancelHold` are worklets. */
export interface Hold {
    type: CommandType
    /** The ring's fill, from 0 to 1. */
    progress: SharedValue<number>
    isEnabled: boolean
    isCommandInProgress: boolean
    startHold: (onRingFull?: () => void) => void
    /** Sends the action, unless the hold was cancelled or began on another car. */
    completeHold: () => void
    cancelHold: () => void
    sendAction: () => void
}

/**
 * The hold shared by every action control; call it from an `observer`.
 * It starts, completes and cancels on the UI thread, so a busy JavaScript thread cannot turn a short press into a command.
 */
export const useHoldToConfirm = ({ action, onHoldChange }: HoldControlProps): Hold => {
    const { haptics } = useStore().services
    const { actionStore, commandStore, vin } = useSelectedCar()
    const progress = useSharedValue(0)
    // A gesture can receive the next car's callbacks before the effect below cancels its hold.
    const heldVin = useSharedValue<string | null>(null)
    const isEnabled = commandStore.getRefusal(action.type) === null

    const sendAction = (): void => {
        actionStore.requestAction(action)
    }

    const handleStart = (): void => {
        haptics.play("holdStarted")
        onHoldChange?.(action.type)
    }

    const handleEnd = (): void => onHoldChange?.(null)

    const handleComplete = (): void => {
        haptics.play("holdCompleted")
        sendAction()
    }

    const startHold = (onRingFull?: () => void): void => {
        "worklet"
        heldVin.set(vin)
        scheduleOnRN(handleStart)
        // An animation from 1 to 1 would finish at once.
        progress.set(0)
        progress.set(withTiming(1, RING_TIMING, (isFinished) => isFinished && onRingFull?.()))
    }

    const cancelHold = (): void => {
        "worklet"
        heldVin.set(null)
        progress.set(0)
        scheduleOnRN(handleEnd)
    }

    const completeHold = (): void => {
        "worklet"
        if (heldVin.get() === vin) {
            cancelHold()
            scheduleOnRN(handleComplete)
        }
    }

    // A car switch, a lost connection or a change of layout cancels the hold.
    useEffect(
        () => () => {
            heldVin.set(null)
            progress.set(0)
        },
        [heldVin, progress, vin, isEnabled]
    )

    return {
        type: action.type,
        progress,
        isEnabled,
        isCommandInProgress: commandStore.activeCommand?.type === action.type,
        startHold,
        completeHold,
        cancelHold,
        sendAction
    }
}
