import { useAccountStore, useStore } from "hooks/useStore"
import { CommandAction, CommandType, HOLD_DURATION_MS } from "models/command"
import { useEffect } from "react"
import { Easing, ReduceMotion, SharedValue, useSharedValue, withTiming } from "react-native-reanimated"
import { scheduleOnRN } from "react-native-worklets"

// Under reduced motion an animation otherwise ends at once, which would confirm on a tap.
const HOLD_TIMING = { duration: HOLD_DURATION_MS, easing: Easing.linear, reduceMotion: ReduceMotion.Never }

export interface HoldControlProps {
    vin: string
    action: CommandAction
    /** Receives the action's type when a hold starts, and `null` when it ends. */
    onHoldChange?: (heldType: CommandType | null) => void
}

export interface Hold {
    type: CommandType
    /** From 0 to 1 over the hold. */
    progress: SharedValue<number>
    isEnabled: boolean
    isCommandInProgress: boolean
    /** A worklet. */
    startHold: () => void
    /** A worklet. */
    cancelHold: () => void
    sendAction: () => void
}

/**
 * The hold shared by every action control; call it from an `observer`.
 * Its timer and its cancellation both run on the UI thread, so a busy JavaScript thread cannot turn a short press into a command.
 */
export const useHoldToConfirm = ({ vin, action, onHoldChange }: HoldControlProps): Hold => {
    const { haptics } = useStore().services
    const { commandStore } = useAccountStore()
    const progress = useSharedValue(0)
    const isEnabled = commandStore.getRefusal(vin, action.type) === null

    const sendAction = (): void => {
        commandStore.requestAction(vin, action)
    }

    const handleStart = (): void => {
        haptics.play("holdStarted")
        onHoldChange?.(action.type)
    }

    const handleEnd = (isComplete: boolean): void => {
        onHoldChange?.(null)

        if (isComplete) {
            progress.set(0)
            haptics.play("holdCompleted")
            sendAction()
        }
    }

    const startHold = (): void => {
        "worklet"
        scheduleOnRN(handleStart)
        // An animation from 1 to 1 would finish at once.
        progress.set(0)
        progress.set(withTiming(1, HOLD_TIMING, (isFinished) => scheduleOnRN(handleEnd, isFinished === true)))
    }

    const cancelHold = (): void => {
        "worklet"
        progress.set(0)
    }

    // A car switch, a lost connection or a change of layout cancels the hold.
    useEffect(() => () => progress.set(0), [progress, vin, isEnabled])

    return {
        type: action.type,
        progress,
        isEnabled,
        isCommandInProgress: commandStore.activeCommand?.type === action.type,
        startHold,
        cancelHold,
        sendAction
    }
}
