import AppText from "components/AppText"
import { CarLocationProps } from "components/location/CarLocationProps"
import { useAccountStore, useSelectedCar, useStore } from "hooks/useStore"
import { observer } from "mobx-react"
import { calculateDistanceM } from "models/position"
import { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { formatShortDistance } from "utils/formatMeasurement"
import { formatTime } from "utils/formatTime"
import { translate } from "utils/i18n"
import { joinDetails } from "utils/joinDetails"

const styles = StyleSheet.create({ summary: { flexShrink: 1 } })

/** The car's name, when it reported its position, and its distance from the owner. */
const CarPositionSummary = ({ car, carPosition }: CarLocationProps): ReactElement => {
    const { clockStore, settingsStore } = useStore()
    const { userPosition } = useAccountStore().locationStore
    const { reportedAt } = useSelectedCar().freshnessStore.getFreshness("location")
    const { units } = settingsStore

    return (
        <View style={styles.summary}>
            <AppText variant="title" numberOfLines={1}>
                {car.nickname}
            </AppText>
            <AppText color="textSecondary">
                {joinDetails([
                    reportedAt !== null && translate("CarState_PositionAsOf", { time: formatTime(reportedAt, clockStore.now, units) }),
                    userPosition &&
                        translate("Location_DistanceFromUser", {
                            distance: formatShortDistance(calculateDistanceM(userPosition, carPosition), units)
                        })
                ])}
            </AppText>
        </View>
    )
}

export default observer(CarPositionSummary)
