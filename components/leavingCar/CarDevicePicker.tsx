import AppText from "components/AppText"
import Footnote from "components/Footnote"
import Notice from "components/Notice"
import PillButton from "components/PillButton"
import SwitchRow from "components/SwitchRow"
import { useAccountStore, useStore } from "hooks/useStore"
import { observer } from "mobx-react"
import { ReactElement, useEffect } from "react"
import { translate } from "utils/i18n"

/** Has a switch for each paired device, because an owner can have several cars. */
const CarDevicePicker = (): ReactElement => {
    const { isForeground } = useStore().deviceStore
    const { leavingCarStore } = useAccountStore()
    const { hasPermission, hasRequestedPermission, listedDevices, pairedDevices } = leavingCarStore

    useEffect(() => {
        if (isForeground) {
            leavingCarStore.refreshDevices()
        }
    }, [isForeground, leavingCarStore])

    return (
        <>
            <AppText color="textSecondary">{translate("LeavingCar_DevicesText")}</AppText>
            {hasPermission === false && (
                <>
                    <Footnote text={translate("LeavingCar_PermissionDenied")} />
                    <PillButton
                        title={translate(hasRequestedPermission ? "Requirement_OpenSettings" : "LeavingCar_ChooseDevice")}
                        onPress={() => leavingCarStore.requestOrOpenSettings()}
                    />
                </>
            )}
            {hasPermission && pairedDevices.length === 0 && (
                <Notice
                    text={translate("LeavingCar_NoDevices")}
                    action={{ title: translate("Button_Retry"), onPress: () => leavingCarStore.refreshDevices() }}
                />
            )}
            {listedDevices.length > 0 && <Footnote isHeading text={translate("LeavingCar_DevicesHeading")} />}
            {listedDevices.map((device) => (
                <SwitchRow
                    key={device.address}
                    title={device.name}
                    isOn={leavingCarStore.isCarDevice(device)}
                    onChange={(isCar) => leavingCarStore.setCarDevice(device, isCar)}
                />
            ))}
        </>
    )
}

export default observer(CarDevicePicker)
