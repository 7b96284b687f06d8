import OptionPill from "components/OptionPill"
import { useSelectedCar } from "hooks/useStore"
import { observer } from "mobx-react"
import { STATION_FILTERS } from "models/station"
import { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { translate } from "utils/i18n"
import { colors, spacing } from "utils/theme"

const styles = StyleSheet.create({
    row: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm, pointerEvents: "box-none" },
    pill: { paddingHorizontal: spacing.lg },
    unselectedPill: { backgroundColor: colors.surfaceRaised }
})

const StationFilterRow = (): ReactElement | null => {
    const { stationStore } = useSelectedCar()

    if (stationStore.errorCode === "stationsNotConfigured") {
        return null
    }

    return (
        <View role="radiogroup" aria-label={translate("Station_Filter")} style={styles.row}>
            {STATION_FILTERS.map((filter) => (
                <OptionPill
                    key={filter}
                    title={translate(`Station_Filter_${filter}`)}
                    isSelected={filter === stationStore.filter}
                    style={[styles.pill, filter !== stationStore.filter && styles.unselectedPill]}
                    onPress={() => stationStore.setFilter(filter)}
                />
            ))}
        </View>
    )
}

export default observer(StationFilterRow)
