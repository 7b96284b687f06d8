import { NavigationProp } from "@react-navigation/native"
import { NativeStackScreenProps } from "@react-navigation/native-stack"
import { ChargeSession } from "models/chargeSession"

export type StackParamList = {
    Tabs: undefined
    ChargeLimit: undefined
    ChargeHistory: undefined
    ChargeHistoryEntry: { session: ChargeSession }
    SettingsCars: undefined
    SettingsCar: { vin: string }
    SettingsAlerts: undefined
    SettingsUnits: undefined
    SettingsIntro: undefined
    SettingsAbout: undefined
}

export type StackNavigation = NavigationProp<StackParamList>
export type StackScreenProps<RouteName extends keyof StackParamList> = NativeStackScreenProps<StackParamList, RouteName>
