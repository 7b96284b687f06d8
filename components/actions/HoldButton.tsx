import HoldDisc from "components/actions/HoldDisc"
import HoldTarget from "components/actions/HoldTarget"
import AppText from "components/AppText"
import { useHoldGesture } from "hooks/useHoldGesture"
import { HoldControlProps, useHoldToConfirm } from "hooks/useHoldToConfirm"
import { observer } from "mobx-react"
import { ReactElement } from "react"
import { StyleSheet } from "react-native"
import { translate } from "utils/i18n"
import { spacing } from "utils/theme"

const styles = StyleSheet.create({ button: { alignItems: "center", gap: spacing.sm }, label: { paddingHorizontal: spacing.xs } })

interface HoldButtonProps extends HoldControlProps {
    size: number
    isHighlighted: boolean
}

const HoldButton = ({ size, isHighlighted, ...controlProps }: HoldButtonProps): ReactElement => {
    const hold = useHoldToConfirm(controlProps)
    const gesture = useHoldGesture(hold)

    return (
        <HoldTarget hold={hold} gesture={gesture} style={styles.button}>
            <HoldDisc hold={hold} size={size} isHighlighted={isHighlighted} />
            <AppText style={styles.label} variant="captionBold" color={hold.isEnabled ? "text" : "textSecondary"}>
                {translate(`Action_${hold.type}`)}
            </AppText>
        </HoldTarget>
    )
}

export default observer(HoldButton)
