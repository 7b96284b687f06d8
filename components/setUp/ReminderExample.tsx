import { faBolt } from "@fortawesome/free-solid-svg-icons/faBolt"
import AppText from "components/AppText"
import BrandGradient from "components/BrandGradient"
import Icon from "components/Icon"
import { useSelectedCar, useStore } from "hooks/useStore"
import { observer } from "mobx-react"
import { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { formatClockTime } from "utils/formatTime"
import { translate } from "utils/i18n"
import { colors, radii, spacing } from "utils/theme"

/** 15:40 in the phone's time zone. */
const EXAMPLE_END_TIME = new Date(0).setHours(15, 40)

const styles = StyleSheet.create({
    card: {
        flexDirection: "row",
        alignItems: "center",
        gap: spacing.md,
        padding: spacing.md,
        borderRadius: radii.card,
        backgroundColor: colors.surfaceRaised
    },
    appIcon: { width: 40, height: 40, borderRadius: radii.row, overflow: "hidden", alignItems: "center", justifyContent: "center" },
    texts: { flex: 1 }
})

/** A drawing of the reminder's notification. */
const ReminderExample = (): ReactElement => {
    const { units } = useStore().settingsStore
    const { nickname } = useSelectedCar().profile

    return (
        <View accessible style={styles.card}>
            <View style={styles.appIcon}>
                <BrandGradient />
                <Icon icon={faBolt} />
            </View>
            <View style={styles.texts}>
                <AppText variant="caption">{translate("SetUp_Example")}</AppText>
                <AppText variant="label">{translate("ReminderHeadline_nearlyCharged", { nickname })}</AppText>
                <AppText variant="caption">{translate("ReminderText_nearlyCharged", { time: formatClockTime(EXAMPLE_END_TIME, units) })}</AppText>
            </View>
        </View>
    )
}

export default observer(ReminderExample)
