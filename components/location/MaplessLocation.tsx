import Footnote from "components/Footnote"
import CarLocationActions from "components/location/CarLocationActions"
import { CarLocationProps } from "components/location/CarLocationProps"
import CarPositionSummary from "components/location/CarPositionSummary"
import { getStationName } from "components/location/describeStation"
import LocateButton from "components/location/LocateButton"
import NavigateButton from "components/location/NavigateButton"
import StationDetails from "components/location/StationDetails"
import StationList from "components/location/StationList"
import ModalSheet from "components/ModalSheet"
import { useNearbyStations } from "hooks/useNearbyStations"
import { useSelectedCar } from "hooks/useStore"
import { useUserPosition } from "hooks/useUserPosition"
import { observer } from "mobx-react"
import { ReactElement, useState } from "react"
import { StyleSheet, View } from "react-native"
import { translate } from "utils/i18n"
import { colors, radii, spacing } from "utils/theme"

const styles = StyleSheet.create({
    card: { gap: spacing.md, padding: spacing.md, borderRadius: radii.card, backgroundColor: colors.surface },
    car: { flexDirection: "row", alignItems: "center", justifyContent: "space-between", gap: spacing.sm }
})

/** What a build without a Mapbox token shows instead of the map. */
const MaplessLocation = (locationProps: CarLocationProps): ReactElement => {
    const { stationStore } = useSelectedCar()
    const userPosition = useUserPosition()
    const [stationId, setStationId] = useState<string | null>(null)
    const station = stationStore.findStation(stationId)

    useNearbyStations(locationProps.carPosition)

    return (
        <>
            <View style={styles.card}>
                <View style={styles.car}>
                    <CarPositionSummary {...locationProps} />
                    {userPosition === null && <LocateButton label={translate("Location_ShowDistance")} />}
                </View>
                <CarLocationActions {...locationProps} />
            </View>
            <Footnote isHeading text={translate("Station_ListTitle")} />
            <StationList onStationPress={setStationId} />
            {station && (
                <ModalSheet title={getStationName(station)} onClose={() => setStationId(null)}>
                    <StationDetails station={station} />
                    <NavigateButton station={station} />
                </ModalSheet>
            )}
        </>
    )
}

export default observer(MaplessLocation)
