import { faDiamondTurnRight } from "@fortawesome/free-solid-svg-icons/faDiamondTurnRight"
import HoldPill from "components/actions/HoldPill"
import { CarLocationProps } from "components/location/CarLocationProps"
import { getCarDestination } from "components/location/getCarDestination"
import PillButton from "components/PillButton"
import { useAccountStore } from "hooks/useStore"
import { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { translate } from "utils/i18n"
import { spacing } from "utils/theme"

const styles = StyleSheet.create({
    actions: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm, pointerEvents: "box-none" },
    toolbarItem: { flexShrink: 1 },
    menuItem: { flexShrink: 1, flexGrow: 1 }
})

interface CarLocationActionsProps extends CarLocationProps {
    /** Whether the actions are a toolbar over the map. */
    isFloating?: boolean
}

/** Flash and Navigate to car. */
const CarLocationActions = ({ isFloating = false, ...locationProps }: CarLocationActionsProps): ReactElement => {
    const { locationStore } = useAccountStore()
    const itemStyle = isFloating ? styles.toolbarItem : styles.menuItem

    return (
        <View style={styles.actions}>
            <View style={itemStyle}>
                <HoldPill action={{ type: "flash" }} />
            </View>
            <View style={itemStyle}>
                <PillButton
                    icon={faDiamondTurnRight}
                    title={translate("Location_NavigateToCar")}
                    variant={isFloating ? "floating" : "primary"}
                    onPress={() => locationStore.openDirections(getCarDestination(locationProps))}
                />
            </View>
        </View>
    )
}

export default CarLocationActions
