import { faCarSide } from "@fortawesome/free-solid-svg-icons/faCarSide"
import { faEyeSlash } from "@fortawesome/free-solid-svg-icons/faEyeSlash"
import LinkRow from "components/LinkRow"
import ScrollScreen from "components/ScrollScreen"
import { useAccountStore } from "hooks/useStore"
import { observer } from "mobx-react"
import { OwnedCar } from "models/car"
import { ReactElement } from "react"
import { StackScreenProps } from "screens/routes"
import { translate } from "utils/i18n"

const getHint = (car: OwnedCar): string => {
    const registration = car.registration ?? translate("Car_NoRegistration")

    return car.hidden ? translate("Cars_Hidden", { registration }) : registration
}

const SettingsCars = ({ navigation }: StackScreenProps<"SettingsCars">): ReactElement => {
    const { cars } = useAccountStore().carListStore

    return (
        <ScrollScreen placement="stack">
            {cars.map(({ profile: car }) => (
                <LinkRow
                    key={car.vin}
                    icon={car.hidden ? faEyeSlash : faCarSide}
                    title={car.nickname}
                    hint={getHint(car)}
                    onPress={() => navigation.navigate("SettingsCar", { vin: car.vin })}
                />
            ))}
        </ScrollScreen>
    )
}

export default observer(SettingsCars)
