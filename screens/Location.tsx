import CarHeader from "components/car/CarHeader"
import CarScreen from "components/car/CarScreen"
import CarMap from "components/location/CarMap"
import LocationFallback from "components/location/LocationFallback"
import { LOCATION_GROUPS } from "components/location/locationGroups"
import { useDisplayedGroups } from "hooks/useDisplayedGroups"
import { useNativeViews } from "hooks/useNativeViews"
import { useSelectedCar } from "hooks/useStore"
import { observer } from "mobx-react"
import { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { colors, radii, sizes, spacing } from "utils/theme"

const styles = StyleSheet.create({
    header: {
        width: "100%",
        maxWidth: sizes.maxContentWidth,
        alignSelf: "center",
        gap: spacing.xs,
        paddingHorizontal: spacing.md,
        paddingVertical: spacing.sm,
        borderRadius: radii.card,
        backgroundColor: colors.background
    }
})

const Location = (): ReactElement => {
    const { MapView } = useNativeViews()
    const { profile, stateStore } = useSelectedCar()
    const { position } = stateStore

    useDisplayedGroups(LOCATION_GROUPS)

    if (!MapView || !position) {
        return <CarScreen groups={LOCATION_GROUPS}>{() => <LocationFallback />}</CarScreen>
    }

    return (
        <CarMap key={profile.vin} MapView={MapView} car={profile} carPosition={position}>
            <View style={styles.header}>
                <CarHeader />
            </View>
        </CarMap>
    )
}

export default observer(Location)
