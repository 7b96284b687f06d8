import { createNativeStackNavigator } from "@react-navigation/native-stack"
import { ReactElement } from "react"
import ChargeHistory from "screens/ChargeHistory"
import ChargeHistoryEntry from "screens/ChargeHistoryEntry"
import ChargeLimit from "screens/ChargeLimit"
import Intro from "screens/Intro"
import { StackParamList } from "screens/routes"
import SettingsAbout from "screens/SettingsAbout"
import SettingsAlerts from "screens/SettingsAlerts"
import SettingsCar from "screens/SettingsCar"
import SettingsCars from "screens/SettingsCars"
import SettingsUnits from "screens/SettingsUnits"
import TabNavigator from "screens/TabNavigator"
import { translate } from "utils/i18n"

const Stack = createNativeStackNavigator<StackParamList>()

const StackNavigator = (): ReactElement => (
    <Stack.Navigator screenOptions={{ headerShadowVisible: false, headerBackTitle: translate("Button_Back") }}>
        <Stack.Screen name="Tabs" component={TabNavigator} options={{ headerShown: false }} />
        <Stack.Screen name="ChargeLimit" component={ChargeLimit} options={{ title: translate("ChargeLimit_Title") }} />
        <Stack.Screen name="ChargeHistory" component={ChargeHistory} options={{ title: translate("History_Title") }} />
        <Stack.Screen name="ChargeHistoryEntry" component={ChargeHistoryEntry} options={{ title: translate("ChargeSession_Title") }} />
        <Stack.Screen name="SettingsCars" component={SettingsCars} options={{ title: translate("Cars_Title") }} />
        <Stack.Screen name="SettingsCar" component={SettingsCar} options={{ title: translate("Car_Title") }} />
        <Stack.Screen name="SettingsAlerts" component={SettingsAlerts} options={{ title: translate("Alerts_Title") }} />
        <Stack.Screen name="SettingsUnits" component={SettingsUnits} options={{ title: translate("Units_Title") }} />
        <Stack.Screen name="SettingsAbout" component={SettingsAbout} options={{ title: translate("About_Title") }} />
        <Stack.Screen name="SettingsIntro" options={{ headerShown: false, animation: "fade" }}>
            {({ navigation }) => <Intro onClose={() => navigation.goBack()} />}
        </Stack.Screen>
    </Stack.Navigator>
)

export default StackNavigator
