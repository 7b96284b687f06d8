import ConfirmSheet from "components/ConfirmSheet"
import { useAnnouncement } from "hooks/useAnnouncement"
import { Hold } from "hooks/useHoldToConfirm"
import { useSelectedCar } from "hooks/useStore"
import { observer } from "mobx-react"
import { ReactElement, useState } from "react"
import { View, ViewProps } from "react-native"
import { GestureDetector, LongPressGesture } from "react-native-gesture-handler"
import { translate } from "utils/i18n"

interface HoldTargetProps extends Pick<ViewProps, "style" | "children" | "onLayout"> {
    hold: Hold
    /** Omitted when a child has its own gesture. */
    gesture?: LongPressGesture
}

/** The accessible element of an action control. A screen reader cannot hold, so its activation asks for confirmation instead. */
const HoldTarget = ({ hold, gesture, ...viewProps }: HoldTargetProps): ReactElement => {
    const { nickname, vin } = useSelectedCar().profile
    const [confirmingVin, setConfirmingVin] = useState<string | null>(null)
    const title = translate(`Action_${hold.type}`)

    useAnnouncement(hold.isCommandInProgress ? translate(`CommandProgress_${hold.type}`) : null)

    const requestConfirmation = (): void => setConfirmingVin(hold.isEnabled ? vin : null)

    const target = (
        <View
            accessible
            role="button"
            aria-label={title}
            aria-disabled={!hold.isEnabled}
            aria-busy={hold.isCommandInProgress}
            accessibilityActions={[{ name: "activate" }]}
            onAccessibilityAction={requestConfirmation}
            onAccessibilityTap={requestConfirmation}
            {...viewProps}
        />
    )

    return (
        <>
            {gesture ? <GestureDetector gesture={gesture}>{target}</GestureDetector> : target}
            {vin === confirmingVin && (
                <ConfirmSheet
                    title={title}
                    text={translate("Hold_ConfirmText", { nickname, verb: translate(`ActionVerb_${hold.type}`) })}
                    confirmTitle={translate("Hold_Confirm")}
                    onConfirm={hold.sendAction}
                    onClose={() => setConfirmingVin(null)}
                />
            )}
        </>
    )
}

export default observer(HoldTarget)
