import HoldDisc from "components/actions/HoldDisc"
import HoldTarget from "components/actions/HoldTarget"
import AppText from "components/AppText"
import { useHoldGesture } from "hooks/useHoldGesture"
import { HoldControlProps, useHoldToConfirm } from "hooks/useHoldToConfirm"
import { useSelectedCar } from "hooks/useStore"
import { observer } from "mobx-react"
import { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { translate } from "utils/i18n"
import { colors, radii, sizes, spacing } from "utils/theme"

const styles = StyleSheet.create({
    pill: {
        minHeight: sizes.buttonHeight,
        flexDirection: "row",
        alignItems: "center",
        justifyContent: "center",
        gap: spacing.sm,
        paddingLeft: spacing.sm,
        paddingRight: spacing.lg,
        borderRadius: radii.round,
        backgroundColor: colors.background
    }
})

/** A hold button in the shape of the map's pill buttons. */
const HoldPill = (controlProps: HoldControlProps): ReactElement => {
    const hold = useHoldToConfirm(controlProps)
    const gesture = useHoldGesture(hold)
    const refusal = useSelectedCar().commandStore.getRefusal(hold.type)

    return (
        <HoldTarget hold={hold} gesture={gesture} style={styles.pill}>
            <HoldDisc hold={hold} size={34} />
            <View>
                <AppText variant="label" color={hold.isEnabled ? "text" : "textSecondary"}>
                    {translate(`Action_${hold.type}`)}
                </AppText>
                <AppText variant="caption" color="textSecondary">
                    {translate(refusal ? `RefusalLabel_${refusal}` : "Hold_ShortHint")}
                </AppText>
            </View>
        </HoldTarget>
    )
}

export default observer(HoldPill)
