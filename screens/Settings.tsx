import { faBoxArchive } from "@fortawesome/free-solid-svg-icons/faBoxArchive"
import { faCarSide } from "@fortawesome/free-solid-svg-icons/faCarSide"
import { faCircleInfo } from "@fortawesome/free-solid-svg-icons/faCircleInfo"
import { faCirclePlay } from "@fortawesome/free-solid-svg-icons/faCirclePlay"
import { faFingerprint } from "@fortawesome/free-solid-svg-icons/faFingerprint"
import { faRuler } from "@fortawesome/free-solid-svg-icons/faRuler"
import { faStopwatch } from "@fortawesome/free-solid-svg-icons/faStopwatch"
import { faTowerBroadcast } from "@fortawesome/free-solid-svg-icons/faTowerBroadcast"
import { useNavigation } from "@react-navigation/native"
import AppText from "components/AppText"
import ReminderSwitch from "components/charging/ReminderSwitch"
import Footnote from "components/Footnote"
import LinkRow from "components/LinkRow"
import SavedLocationsRow from "components/savedLocations/SavedLocationsRow"
import ScrollScreen from "components/ScrollScreen"
import AlertsRow from "components/settings/AlertsRow"
import BackgroundRefreshSwitch from "components/settings/BackgroundRefreshSwitch"
import WatchActionsSwitch from "components/settings/WatchActionsSwitch"
import SignOutButton from "components/SignOutButton"
import SwitchRow from "components/SwitchRow"
import { useAccountStore, useStore } from "hooks/useStore"
import { observer } from "mobx-react"
import { ReactElement } from "react"
import { StackNavigation } from "screens/routes"
import { translate } from "utils/i18n"

const Settings = (): ReactElement => {
    const navigation = useNavigation<StackNavigation>()
    const { authStore, settingsStore } = useStore()
    const { carListStore, lockSettingsStore, tokenKeyStore } = useAccountStore()
    const carNames = carListStore.visibleCars.map(({ profile }) => profile.nickname)
    const unitNames = Object.values(settingsStore.units).map((unit) => translate(`Unit_${unit}`))

    return (
        <ScrollScreen placement="tab">
            <AppText role="heading" variant="title">
                {translate("Tab_Settings")}
            </AppText>
            <LinkRow
                icon={faCarSide}
                title={translate("Cars_Title")}
                hint={carNames.join(", ")}
                onPress={() => navigation.navigate("SettingsCars")}
            />
            <SavedLocationsRow onPress={() => navigation.navigate("SavedLocations")} />

            <Footnote isHeading text={translate("Settings_Notifications")} />
            <ReminderSwitch />
            <SwitchRow
                icon={faStopwatch}
                title={translate("Countdown_SwitchTitle")}
                hint={translate("Countdown_SwitchHint")}
                isOn={settingsStore.isCountdownOn}
                onChange={(isOn) => settingsStore.setCountdownOn(isOn)}
            />
            <AlertsRow onPress={() => navigation.navigate("SettingsAlerts")} />

            <Footnote isHeading text={translate("Settings_Security")} />
            <SwitchRow
                icon={faFingerprint}
                title={translate("Settings_BiometricLock")}
                hint={translate("Settings_BiometricLockHint")}
                isOn={lockSettingsStore.biometricLock}
                onChange={(isOn) => tokenKeyStore.setBiometricLock(isOn)}
            />
            <BackgroundRefreshSwitch />
            {lockSettingsStore.biometricLock && <WatchActionsSwitch />}

            <Footnote isHeading text={translate("Settings_App")} />
            <LinkRow
                icon={faRuler}
                title={translate("Units_Title")}
                hint={unitNames.join(", ")}
                onPress={() => navigation.navigate("SettingsUnits")}
            />
            <SwitchRow
                icon={faTowerBroadcast}
                title={translate("Settings_LiveUpdates")}
                hint={translate("Settings_LiveUpdatesHint")}
                isOn={settingsStore.liveUpdates}
                onChange={(isOn) => settingsStore.setLiveUpdates(isOn)}
            />
            <LinkRow
                icon={faBoxArchive}
                title={translate("Backup_Title")}
                hint={translate("Backup_RowHint")}
                onPress={() => navigation.navigate("SettingsBackup")}
            />
            <LinkRow icon={faCirclePlay} title={translate("Settings_ReplayIntro")} onPress={() => navigation.navigate("SettingsIntro")} />
            <LinkRow icon={faCircleInfo} title={translate("About_Title")} onPress={() => navigation.navigate("SettingsAbout")} />

            {authStore.identity && <Footnote text={translate("Settings_SignedInAs", { email: authStore.identity.email })} />}
            <SignOutButton />
        </ScrollScreen>
    )
}

export default observer(Settings)
