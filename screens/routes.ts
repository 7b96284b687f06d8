import { NavigationProp } from "@react-navigation/native"
import { NativeStackScreenProps } from "@react-navigation/native-stack"
import { ChargeKey } from "models/charges/charge"
import { Position } from "models/position"

export type StackParamList = {
    Tabs: undefined
    CarHealth: undefined
    ChargeSchedule: undefined
    ChargeLimit: undefined
    CurrentLimit: undefined
    ClimateTimer: { timerId?: string }
    ChargeHistory: undefined
    ChargeHistoryEntry: ChargeKey
    ChargeCorrection: ChargeKey
    ChargeExport: undefined
    ChargeAdd: undefined
    ChargeHistorySettings: undefined
    BatteryCapacity: undefined
    SavedLocations: undefined
    SavedLocationAdd: { position: Position; source: "car" | "charge" }
    SavedLocationEdit: { id: string }
    ElsewherePrice: undefined
    SettingsCars: undefined
    SettingsCar: { vin: string }
    SettingsAlerts: undefined
    SettingsLeavingCar: undefined
    SettingsUnits: undefined
    SettingsBackup: undefined
    SettingsIntro: undefined
    SettingsAbout: undefined
}

export type StackNavigation = NavigationProp<StackParamList>
export type StackScreenProps<RouteName extends keyof StackParamList> = NativeStackScreenProps<StackParamList, RouteName>
