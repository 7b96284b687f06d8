import AppText from "components/AppText"
import { summarizeCar, SUMMARY_GROUPS } from "components/car/summarizeCar"
import CarImage from "components/overview/CarImage"
import Touchable from "components/Touchable"
import { useStore } from "hooks/useStore"
import { useTextColumnStyle } from "hooks/useTextColumnStyle"
import { observer } from "mobx-react"
import { isBatteryLow } from "models/carStatus"
import { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { CarStore } from "stores/car/CarStore"
import { formatPercent } from "utils/formatMeasurement"
import { translate } from "utils/i18n"
import { colors, radii, spacing } from "utils/theme"

const styles = StyleSheet.create({
    option: {
        flexDirection: "row",
        flexWrap: "wrap",
        alignItems: "center",
        justifyContent: "flex-end",
        columnGap: spacing.md,
        padding: spacing.md,
        borderWidth: 1,
        borderColor: colors.surface,
        borderRadius: radii.row,
        backgroundColor: colors.surface
    },
    selected: { borderColor: colors.accent },
    image: { width: "27%", maxWidth: 96, height: 48 }
})

interface CarOptionProps {
    car: CarStore
    isSelected: boolean
    onPress: () => void
}

/** One car in the switcher. */
const CarOption = ({ car, isSelected, onPress }: CarOptionProps): ReactElement => {
    const { clockStore, settingsStore } = useStore()
    const textColumnStyle = useTextColumnStyle()
    const { freshnessStore, profile, stateStore, syncStore } = car
    const state = stateStore.stateView
    const batteryPct = state?.batteryPct ?? null
    const hasReadFailed = syncStore.errorCode !== null || SUMMARY_GROUPS.some((group) => freshnessStore.getFreshness(group).status === "failed")
    const summary = summarizeCar(
        { knowledge: freshnessStore.knowledge, hasReadFailed, isReading: syncStore.isReading },
        clockStore.now,
        settingsStore.units
    )

    return (
        <Touchable role="radio" aria-checked={isSelected} style={[styles.option, isSelected && styles.selected]} onPress={onPress}>
            <CarImage imageUrl={profile.imageUrl} style={styles.image} />
            <View style={textColumnStyle}>
                <AppText variant="label" numberOfLines={2}>
                    {profile.nickname}
                </AppText>
                <AppText variant="caption" color="textSecondary">
                    {profile.registration ?? translate("Car_NoRegistration")}
                </AppText>
                <AppText variant="caption" color={summary.color}>
                    {summary.text}
                </AppText>
                {state && hasReadFailed && (
                    <AppText variant="caption" color="warning">
                        {translate("Summary_UpdateFailed")}
                    </AppText>
                )}
            </View>
            <AppText variant="heading" color={isBatteryLow(batteryPct) ? "warning" : "text"}>
                {formatPercent(batteryPct)}
            </AppText>
        </Touchable>
    )
}

export default observer(CarOption)
