import CarSwitcher from "components/car/CarSwitcher"
import LastUpdated from "components/car/LastUpdated"
import LiveBadge from "components/car/LiveBadge"
import ReadFailureNotice from "components/car/ReadFailureNotice"
import { useSelectedCar } from "hooks/useStore"
import { observer } from "mobx-react"
import { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { spacing } from "utils/theme"

const styles = StyleSheet.create({
    header: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: spacing.sm },
    status: { flexGrow: 1, flexBasis: 120, alignItems: "flex-end" }
})

const CarHeader = (): ReactElement => {
    const { profile } = useSelectedCar()

    return (
        <>
            <View style={styles.header}>
                <CarSwitcher selectedCar={profile} />
                <View style={styles.status}>
                    <LiveBadge />
                    <LastUpdated />
                </View>
            </View>
            <ReadFailureNotice />
        </>
    )
}

export default observer(CarHeader)
