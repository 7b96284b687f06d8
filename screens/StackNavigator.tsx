import { createNativeStackNavigator } from "@react-navigation/native-stack"
import HistoryHeaderButtons from "components/history/HistoryHeaderButtons"
import { ReactElement } from "react"
import BatteryCapacity from "screens/BatteryCapacity"
import CarHealth from "screens/CarHealth"
import ChargeAdd from "screens/ChargeAdd"
import ChargeCorrection from "screens/ChargeCorrection"
import ChargeExport from "screens/ChargeExport"
import ChargeHistory from "screens/ChargeHistory"
import ChargeHistoryEntry from "screens/ChargeHistoryEntry"
import ChargeHistorySettings from "screens/ChargeHistorySettings"
import ChargeLimit from "screens/ChargeLimit"
import ChargeSchedule from "screens/ChargeSchedule"
import ClimateTimer from "screens/ClimateTimer"
import CurrentLimit from "screens/CurrentLimit"
import ElsewherePrice from "screens/ElsewherePrice"
import Intro from "screens/Intro"
import { StackParamList } from "screens/routes"
import SavedLocationAdd from "screens/SavedLocationAdd"
import SavedLocationEdit from "screens/SavedLocationEdit"
import SavedLocations from "screens/SavedLocations"
import SettingsAbout from "screens/SettingsAbout"
import SettingsAlerts from "screens/SettingsAlerts"
import SettingsBackup from "screens/SettingsBackup"
import SettingsCar from "screens/SettingsCar"
import SettingsCars from "screens/SettingsCars"
import SettingsLeavingCar from "screens/SettingsLeavingCar"
import SettingsUnits from "screens/SettingsUnits"
import TabNavigator from "screens/TabNavigator"
import { translate } from "utils/i18n"

const Stack = createNativeStackNavigator<StackParamList>()

const StackNavigator = (): ReactElement => (
    <Stack.Navigator screenOptions={{ headerShadowVisible: false, headerBackTitle: translate("Button_Back") }}>
        <Stack.Screen name="Tabs" component={TabNavigator} options={{ headerShown: false }} />
        <Stack.Screen name="CarHealth" component={CarHealth} />
        <Stack.Screen name="ChargeSchedule" component={ChargeSchedule} options={{ title: translate("Schedule_Title") }} />
        <Stack.Screen name="CurrentLimit" component={CurrentLimit} options={{ title: translate("CurrentLimit_Title") }} />
        <Stack.Screen name="ChargeLimit" component={ChargeLimit} options={{ title: translate("ChargeLimit_Title") }} />
        <Stack.Screen
            name="ChargeHistory"
            component={ChargeHistory}
            options={({ navigation }) => ({
                title: translate("History_ShortTitle"),
                headerRight: () => (
                    <HistoryHeaderButtons
                        onAddCharge={() => navigation.navigate("ChargeAdd")}
                        onExport={() => navigation.navigate("ChargeExport")}
                        onOpenSettings={() => navigation.navigate("ChargeHistorySettings")}
                    />
                )
            })}
        />
        <Stack.Screen name="ChargeHistoryEntry" component={ChargeHistoryEntry} />
        <Stack.Screen name="ChargeCorrection" component={ChargeCorrection} options={{ title: translate("Charge_Correct") }} />
        <Stack.Screen name="ChargeAdd" component={ChargeAdd} options={{ title: translate("ChargeForm_AddTitle") }} />
        <Stack.Screen name="ChargeExport" component={ChargeExport} options={{ title: translate("Export_Title") }} />
        <Stack.Screen name="ChargeHistorySettings" component={ChargeHistorySettings} options={{ title: translate("HistorySettings_Title") }} />
        <Stack.Screen name="BatteryCapacity" component={BatteryCapacity} options={{ title: translate("Capacity_Title") }} />
        <Stack.Screen name="ClimateTimer" component={ClimateTimer} options={{ title: translate("Timer_Title") }} />
        <Stack.Screen name="SavedLocations" component={SavedLocations} options={{ title: translate("Places_Title") }} />
        <Stack.Screen name="SavedLocationAdd" component={SavedLocationAdd} options={{ title: translate("Place_Title") }} />
        <Stack.Screen name="SavedLocationEdit" component={SavedLocationEdit} options={{ title: translate("Place_Title") }} />
        <Stack.Screen name="ElsewherePrice" component={ElsewherePrice} options={{ title: translate("Elsewhere_Title") }} />
        <Stack.Screen name="SettingsCars" component={SettingsCars} options={{ title: translate("Cars_Title") }} />
        <Stack.Screen name="SettingsCar" component={SettingsCar} options={{ title: translate("Car_Title") }} />
        <Stack.Screen name="SettingsAlerts" component={SettingsAlerts} options={{ title: translate("Alerts_Title") }} />
        <Stack.Screen name="SettingsLeavingCar" component={SettingsLeavingCar} options={{ title: translate("LeavingCar_ScreenTitle") }} />
        <Stack.Screen name="SettingsUnits" component={SettingsUnits} options={{ title: translate("Units_Title") }} />
        <Stack.Screen name="SettingsBackup" component={SettingsBackup} options={{ title: translate("Backup_Title") }} />
        <Stack.Screen name="SettingsAbout" component={SettingsAbout} options={{ title: translate("About_Title") }} />
        <Stack.Screen name="SettingsIntro" options={{ headerShown: false, animation: "fade" }}>
            {({ navigation }) => <Intro onClose={() => navigation.goBack()} />}
        </Stack.Screen>
    </Stack.Navigator>
)

export default StackNavigator
