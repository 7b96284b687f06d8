import AppText from "components/AppText"
import { useSelectedCar } from "hooks/useStore"
import { observer } from "mobx-react"
import { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { translate } from "utils/i18n"
import { colors, radii, spacing } from "utils/theme"

const APPEARANCE_BY_STATUS = {
    connected: { labelKey: "Header_Live", color: "charging", backgroundColor: colors.chargingSurface },
    retrying: { labelKey: "Header_LiveReconnecting", color: "textSecondary", backgroundColor: colors.surface }
} as const

const styles = StyleSheet.create({
    badge: { flexDirection: "row", alignItems: "center", gap: 6, paddingHorizontal: spacing.md, paddingVertical: 5, borderRadius: radii.round },
    dot: { width: 7, height: 7, borderRadius: radii.round }
})

const LiveBadge = (): ReactElement | null => {
    const { freshnessStore, liveStreamStore } = useSelectedCar()
    const { status } = liveStreamStore

    if (status === "disconnected" || (status === "connected" && !freshnessStore.isLive)) {
        return null
    }

    const { labelKey, color, backgroundColor } = APPEARANCE_BY_STATUS[status]

    return (
        <View accessible aria-label={translate(labelKey)} style={[styles.badge, { backgroundColor }]}>
            <View style={[styles.dot, { backgroundColor: colors[color] }]} />
            <AppText variant="captionBold" color={color}>
                {translate(labelKey)}
            </AppText>
        </View>
    )
}

export default observer(LiveBadge)
