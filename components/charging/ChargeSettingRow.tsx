import { CarStateProps } from "components/car/CarStateProps"
import { ChargeSettingType, describeSetting, GROUP_BY_SETTING_TYPE } from "components/charging/describeCharging"
import LinkRow from "components/LinkRow"
import RowContent, { RowTextProps } from "components/RowContent"
import SettingStatus from "components/SettingStatus"
import { useSelectedCar, useStore } from "hooks/useStore"
import { observer } from "mobx-react"
import { isCommandSupported } from "models/commandDefinitions"
import { ReactElement } from "react"
import { translate } from "utils/i18n"

interface ChargeSettingRowProps extends CarStateProps, Pick<RowTextProps, "icon" | "title"> {
    type: ChargeSettingType
    onPress: () => void
}

/** Opens a setting's editor once its value is known. A setting that the car lacks, or answers without, has no row. */
const ChargeSettingRow = ({ state, type, onPress, ...textProps }: ChargeSettingRowProps): ReactElement | null => {
    const { units } = useStore().settingsStore
    const { commandStore, profile, syncStore } = useSelectedCar()
    const group = GROUP_BY_SETTING_TYPE[type]
    const texts = describeSetting(type, state, units)

    if (!isCommandSupported(type, profile.capabilities)) {
        return null
    }

    if (texts.activeText !== null || texts.pendingText !== null) {
        return <LinkRow {...textProps} hint={<SettingStatus {...texts} failedCommand={commandStore.getLastFailure(type)} />} onPress={onPress} />
    }

    if (syncStore.isOffline || syncStore.failedGroups.includes(group)) {
        return <RowContent {...textProps} hint={translate("ChargeSetting_ReadFailed")} />
    }

    return syncStore.readAtByGroup[group] === undefined ? <RowContent {...textProps} hint={translate("CarState_Loading")} /> : null
}

export default observer(ChargeSettingRow)
