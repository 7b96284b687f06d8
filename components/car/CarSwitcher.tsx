import { faChevronDown } from "@fortawesome/free-solid-svg-icons/faChevronDown"
import AppText from "components/AppText"
import CarOption from "components/car/CarOption"
import Icon from "components/Icon"
import ModalSheet from "components/ModalSheet"
import Touchable from "components/Touchable"
import { useAccountStore } from "hooks/useStore"
import { observer } from "mobx-react"
import { OwnedCar } from "models/car"
import { ReactElement, useState } from "react"
import { StyleSheet, View } from "react-native"
import { translate } from "utils/i18n"
import { spacing } from "utils/theme"

const styles = StyleSheet.create({
    switcher: { flexShrink: 1, justifyContent: "center" },
    name: { flexDirection: "row", alignItems: "center", gap: spacing.sm }
})

interface CarSwitcherProps {
    selectedCar: OwnedCar
}

const CarSwitcher = ({ selectedCar }: CarSwitcherProps): ReactElement => {
    const { carListStore } = useAccountStore()
    const [isOpen, setIsOpen] = useState(false)
    const canSwitch = carListStore.visibleCars.length > 1

    const selectCar = (vin: string): void => {
        setIsOpen(false)
        carListStore.selectCar(vin)
    }

    return (
        <>
            <Touchable
                role={canSwitch ? "button" : "heading"}
                accessibilityHint={canSwitch ? translate("Header_SwitchCar") : undefined}
                disabled={!canSwitch}
                style={styles.switcher}
                onPress={() => setIsOpen(true)}
            >
                <View style={styles.name}>
                    <AppText variant="title" numberOfLines={1}>
                        {selectedCar.nickname}
                    </AppText>
                    {canSwitch && <Icon icon={faChevronDown} size={13} color="textSecondary" />}
                </View>
                <AppText variant="caption" color="textSecondary">
                    {selectedCar.registration ?? translate("Car_NoRegistration")}
                </AppText>
            </Touchable>
            {isOpen && (
                <ModalSheet title={translate("Header_SwitchCar")} onClose={() => setIsOpen(false)}>
                    {carListStore.visibleCars.map((car) => (
                        <CarOption key={car.vin} car={car} isSelected={car.vin === selectedCar.vin} onPress={() => selectCar(car.vin)} />
                    ))}
                </ModalSheet>
            )}
        </>
    )
}

export default observer(CarSwitcher)
