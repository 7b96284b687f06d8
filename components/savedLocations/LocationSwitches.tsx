import { faBellSlash } from "@fortawesome/free-solid-svg-icons/faBellSlash"
import { faLockOpen } from "@fortawesome/free-solid-svg-icons/faLockOpen"
import PlugInReminderFields from "components/savedLocations/PlugInReminderFields"
import SwitchRow from "components/SwitchRow"
import { useStore } from "hooks/useStore"
import { observer } from "mobx-react"
import { LocationSettings } from "models/savedLocation"
import { ReactElement } from "react"
import { translate } from "utils/i18n"

interface LocationSwitchesProps {
    settings: LocationSettings
    onChange: (changes: Partial<LocationSettings>) => void
}

const LocationSwitches = ({ settings, onChange }: LocationSwitchesProps): ReactElement => {
    const { isAlertOnByType } = useStore().settingsStore
    const unlockedAlertHint = settings.isUnlockedAlertOn ? undefined : translate("Place_UnlockedAlertOffHint")

    return (
        <>
            <SwitchRow
                icon={faBellSlash}
                title={translate("Place_Silent")}
                hint={translate("Place_SilentHint")}
                isOn={settings.isReminderSilent}
                onChange={(isReminderSilent) => onChange({ isReminderSilent })}
            />
            <PlugInReminderFields reminder={settings.plugInReminder} onChange={(plugInReminder) => onChange({ plugInReminder })} />
            <SwitchRow
                icon={faLockOpen}
                title={translate("Place_UnlockedAlert")}
                hint={isAlertOnByType.unsecured ? unlockedAlertHint : translate("Place_UnlockedAlertDisabledHint")}
                isOn={settings.isUnlockedAlertOn}
                onChange={(isUnlockedAlertOn) => onChange({ isUnlockedAlertOn })}
            />
        </>
    )
}

export default observer(LocationSwitches)
