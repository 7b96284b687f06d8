import Footnote from "components/Footnote"
import CarLocationActions from "components/location/CarLocationActions"
import { CarLocationProps } from "components/location/CarLocationProps"
import StationList from "components/location/StationList"
import { useNearbyStations } from "hooks/useNearbyStations"
import { observer } from "mobx-react"
import { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { translate } from "utils/i18n"
import { colors, radii, spacing } from "utils/theme"

const styles = StyleSheet.create({ card: { padding: spacing.md, borderRadius: radii.card, backgroundColor: colors.surface } })

/** What a build without a Mapbox token shows instead of the map. */
const MaplessLocation = (locationProps: CarLocationProps): ReactElement => {
    useNearbyStations(locationProps.carPosition)

    return (
        <>
            <View style={styles.card}>
                <CarLocationActions {...locationProps} />
            </View>
            <Footnote isHeading text={translate("Station_ListTitle")} />
            <StationList {...locationProps} />
        </>
    )
}

export default observer(MaplessLocation)
