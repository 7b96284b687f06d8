import { faCar } from "@fortawesome/free-solid-svg-icons/faCar"
import BrandGradient from "components/BrandGradient"
import Icon from "components/Icon"
import Touchable from "components/Touchable"
import { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { translate } from "utils/i18n"
import { colors, radii } from "utils/theme"

const styles = StyleSheet.create({
    pin: { padding: 2, borderRadius: radii.round, backgroundColor: colors.text },
    disc: { width: 50, height: 50, borderRadius: radii.round, overflow: "hidden", alignItems: "center", justifyContent: "center" }
})

interface CarPinProps {
    onPress: () => void
}

const CarPin = ({ onPress }: CarPinProps): ReactElement => (
    <Touchable aria-label={translate("Location_CarMenu")} style={styles.pin} onPress={onPress}>
        <View style={styles.disc}>
            <BrandGradient />
            <Icon icon={faCar} size={22} />
        </View>
    </Touchable>
)

export default CarPin
