import AppText from "components/AppText"
import { useSelectedCar, useStore } from "hooks/useStore"
import { observer } from "mobx-react"
import { ReactElement } from "react"
import { ActivityIndicator, StyleSheet, View } from "react-native"
import { formatTime } from "utils/formatTime"
import { translate } from "utils/i18n"
import { colors, spacing } from "utils/theme"

const styles = StyleSheet.create({
    row: { maxWidth: "100%", flexDirection: "row", alignItems: "center", gap: spacing.xs },
    spinner: { transform: [{ scale: 0.7 }] },
    text: { textAlign: "right" }
})

/** The time of the car's own report. The Live badge replaces it only while that report is recent. */
const LastUpdated = (): ReactElement | null => {
    const { clockStore, settingsStore } = useStore()
    const { freshnessStore, stateStore, syncStore } = useSelectedCar()

    if (stateStore.stateView === null) {
        return null
    }

    const updatedAt = Date.parse(stateStore.stateView.updatedAt)

    if (freshnessStore.isLive && freshnessStore.getFreshness("battery").status === "current") {
        return null
    }

    return (
        <View style={styles.row}>
            {syncStore.isSyncing && (
                <ActivityIndicator aria-label={translate("Header_Updating")} color={colors.textSecondary} style={styles.spinner} />
            )}
            <AppText variant="caption" color="textSecondary" style={styles.text}>
                {translate("Header_LastUpdated", { time: formatTime(updatedAt, clockStore.now, settingsStore.units) })}
            </AppText>
        </View>
    )
}

export default observer(LastUpdated)
