import { faChargingStation } from "@fortawesome/free-solid-svg-icons/faChargingStation"
import { faDiamondTurnRight } from "@fortawesome/free-solid-svg-icons/faDiamondTurnRight"
import Icon from "components/Icon"
import LinkRow from "components/LinkRow"
import { CarLocationProps } from "components/location/CarLocationProps"
import CarPositionSummary from "components/location/CarPositionSummary"
import { describeSearch } from "components/location/describeSearch"
import { describeNearestRapid } from "components/location/describeStation"
import { getCarDestination } from "components/location/getCarDestination"
import { panelStyles } from "components/location/panelStyles"
import Touchable from "components/Touchable"
import { useAccountStore, useSelectedCar, useStore } from "hooks/useStore"
import { observer } from "mobx-react"
import { ReactElement } from "react"
import { ScrollView, StyleSheet, View } from "react-native"
import { translate } from "utils/i18n"
import { colors, radii, spacing } from "utils/theme"

const styles = StyleSheet.create({
    car: {
        flexDirection: "row",
        alignItems: "center",
        gap: spacing.sm,
        marginHorizontal: spacing.lg,
        paddingTop: spacing.lg,
        paddingBottom: spacing.md,
        borderBottomWidth: 1,
        borderBottomColor: colors.surfaceRaised
    },
    summary: { flex: 1 },
    navigate: { alignItems: "center", justifyContent: "center", borderRadius: radii.round, backgroundColor: colors.primary }
})

interface CarPanelProps extends CarLocationProps {
    hasNavigateButton: boolean
    onCarPress: () => void
    onStationsPress: () => void
}

/** The panel while nothing is selected. A screen reader cannot reach the map's pins, so it also leads to the car's menu and the list. */
const CarPanel = ({ hasNavigateButton, onCarPress, onStationsPress, ...locationProps }: CarPanelProps): ReactElement => {
    const { units } = useStore().settingsStore
    const { locationStore } = useAccountStore()
    const { stationStore } = useSelectedCar()
    const { nearestRapidStation, errorCode } = stationStore

    return (
        <View style={[panelStyles.frame, panelStyles.surface]}>
            <ScrollView alwaysBounceVertical={false}>
                <View style={styles.car}>
                    <Touchable accessibilityHint={translate("Location_CarMenu")} style={styles.summary} onPress={onCarPress}>
                        <CarPositionSummary {...locationProps} />
                    </Touchable>
                    {hasNavigateButton && (
                        <Touchable
                            aria-label={translate("Location_NavigateToCar")}
                            style={styles.navigate}
                            onPress={() => locationStore.openDirections(getCarDestination(locationProps))}
                        >
                            <Icon icon={faDiamondTurnRight} color="textOnPrimary" />
                        </Touchable>
                    )}
                </View>
                {errorCode !== "stationsNotConfigured" && (
                    <LinkRow
                        icon={faChargingStation}
                        title={describeSearch(stationStore)}
                        hint={nearestRapidStation && !stationStore.hasArea ? describeNearestRapid(nearestRapidStation, units) : undefined}
                        onPress={onStationsPress}
                    />
                )}
            </ScrollView>
        </View>
    )
}

export default observer(CarPanel)
