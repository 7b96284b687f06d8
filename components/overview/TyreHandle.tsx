import { faChevronLeft } from "@fortawesome/free-solid-svg-icons/faChevronLeft"
import AppText from "components/AppText"
import { CarStateProps } from "components/car/CarStateProps"
import Icon from "components/Icon"
import Touchable from "components/Touchable"
import { observer } from "mobx-react"
import { getFlaggedWheels } from "models/tyres"
import { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { translate } from "utils/i18n"
import { colors, radii, spacing } from "utils/theme"

/** A larger label would cover the car. */
const MAX_LABEL_SCALE = 1.3

const styles = StyleSheet.create({
    target: { position: "absolute", top: 0, right: 0 },
    handle: {
        minHeight: 32,
        flexDirection: "row",
        alignItems: "center",
        gap: spacing.sm,
        paddingHorizontal: spacing.md,
        borderTopLeftRadius: radii.row,
        borderBottomLeftRadius: radii.row,
        backgroundColor: colors.surfaceRaised
    },
    badge: { width: 10, height: 10, borderRadius: radii.round, backgroundColor: colors.warning }
})

interface TyreHandleProps extends CarStateProps {
    onPress: () => void
}

const TyreHandle = ({ state, onPress }: TyreHandleProps): ReactElement => {
    const hasWarning = getFlaggedWheels(state.tyres).length > 0

    return (
        <Touchable aria-label={translate(hasWarning ? "Tyres_HandleWithWarning" : "Tyres_Handle")} style={styles.target} onPress={onPress}>
            <View style={styles.handle}>
                <Icon icon={faChevronLeft} size={11} />
                <AppText variant="captionBold" maxFontSizeMultiplier={MAX_LABEL_SCALE}>
                    {translate("Tyres_Handle")}
                </AppText>
                {hasWarning && <View style={styles.badge} />}
            </View>
        </Touchable>
    )
}

export default observer(TyreHandle)
