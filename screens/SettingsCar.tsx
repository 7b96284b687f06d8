import Notice from "components/Notice"
import ScrollScreen from "components/ScrollScreen"
import NicknameField from "components/settings/NicknameField"
import SwitchRow from "components/SwitchRow"
import ValueRow from "components/ValueRow"
import { useAccountStore } from "hooks/useStore"
import { observer } from "mobx-react"
import { ReactElement } from "react"
import { StackScreenProps } from "screens/routes"
import { UNKNOWN_VALUE } from "utils/formatMeasurement"
import { translate } from "utils/i18n"

const SettingsCar = ({ route }: StackScreenProps<"SettingsCar">): ReactElement => {
    const { carListStore } = useAccountStore()
    const car = carListStore.findCar(route.params.vin)

    if (car === undefined) {
        return (
            <ScrollScreen placement="stack">
                <Notice text={translate("Error_carNotFound")} />
            </ScrollScreen>
        )
    }

    const { profile, profileStore } = car
    const isLastVisibleCar = !profile.hidden && !carListStore.canHideCar

    return (
        <ScrollScreen placement="stack">
            <NicknameField profileStore={profileStore} />
            <SwitchRow
                title={translate("Car_Show")}
                hint={translate(isLastVisibleCar ? "Car_LastVisibleHint" : "Car_ShowHint")}
                isOn={!profile.hidden}
                isDisabled={isLastVisibleCar}
                onChange={(isShown) => carListStore.setCarHidden(car.vin, !isShown)}
            />
            <ValueRow title={translate("Car_Model")} value={profile.modelName} />
            <ValueRow title={translate("Car_Registration")} value={profile.registration ?? UNKNOWN_VALUE} />
            <ValueRow title={translate("Car_Vin")} value={car.vin} />
        </ScrollScreen>
    )
}

export default observer(SettingsCar)
