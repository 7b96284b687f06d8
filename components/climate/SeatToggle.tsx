import { faFire } from "@fortawesome/free-solid-svg-icons/faFire"
import AppText from "components/AppText"
import Icon from "components/Icon"
import Touchable from "components/Touchable"
import { useSelectedCar } from "hooks/useStore"
import { observer } from "mobx-react"
import { Car } from "models/car"
import { canHeatSeat, getSeatRole, Seat } from "models/climate"
import { ReactElement } from "react"
import { ActivityIndicator, StyleSheet, View } from "react-native"
import { translate } from "utils/i18n"
import { colors, radii, spacing } from "utils/theme"

const styles = StyleSheet.create({
    toggle: {
        flexGrow: 1,
        flexBasis: "46%",
        gap: spacing.md,
        padding: spacing.md,
        borderRadius: radii.row,
        borderWidth: 1,
        borderColor: colors.surface,
        backgroundColor: colors.surface
    },
    heated: { borderColor: colors.warning, backgroundColor: colors.warningSurface },
    status: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", justifyContent: "space-between", gap: spacing.xs }
})

interface SeatToggleProps {
    car: Car
    seat: Seat
    isClimateOn: boolean
}

const SeatToggle = ({ car, seat, isClimateOn }: SeatToggleProps): ReactElement => {
    const { climateStore, commandStore } = useSelectedCar()
    const { activeCommand } = commandStore
    const isSupported = canHeatSeat(seat, car.capabilities)
    const isHeated = climateStore.heatedSeats.includes(seat)
    const isChanging = activeCommand?.type === "seatToggle" && activeCommand.params.heatedSeats?.includes(seat) !== isHeated
    const isDisabled = !isSupported || commandStore.getRefusal("seatToggle") !== null
    const name = translate(`Seat_${getSeatRole(seat, car.steeringSide)}`)
    const heatedStatus = translate(isClimateOn ? "SeatStatus_On" : "SeatStatus_Saved")
    const unheatedStatus = translate(isSupported ? "SeatStatus_Off" : "SeatStatus_Unsupported")

    return (
        <Touchable
            role="switch"
            aria-label={isSupported ? name : `${name}, ${unheatedStatus}`}
            aria-checked={isHeated}
            aria-busy={isChanging}
            disabled={isDisabled}
            style={[styles.toggle, isHeated && styles.heated]}
            onPress={() => climateStore.setSeatHeated(seat, !isHeated)}
        >
            <View style={styles.status}>
                {isChanging ? <ActivityIndicator color={colors.warning} /> : <Icon icon={faFire} color={isHeated ? "warning" : "outline"} />}
                <AppText variant="caption" color="textSecondary">
                    {isHeated ? heatedStatus : unheatedStatus}
                </AppText>
            </View>
            <AppText variant="label" numberOfLines={1} adjustsFontSizeToFit color={isDisabled ? "textSecondary" : "text"}>
                {name}
            </AppText>
        </Touchable>
    )
}

export default observer(SeatToggle)
