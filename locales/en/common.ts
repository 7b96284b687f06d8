export default {
    App_Name: "Ursa",
    App_Tagline: "Your car, at a glance.",

    Button_Back: "Back",
    Button_Cancel: "Cancel",
    Button_Close: "Close",
    Button_Dismiss: "Dismiss",
    Button_Done: "Done",
    Button_NotNow: "Not now",
    Button_OpenSettings: "Open settings",
    Button_Retry: "Retry",
    Button_Skip: "Skip",
    Button_TryAgain: "Try again",

    Duration_Hours: "{{hours}} h",
    Duration_HoursMinutes: "{{hours}} h {{minutes}} min",
    Duration_Minutes: "{{minutes}} min",

    Unit_km: "km",
    Unit_mi: "miles",
    Unit_bar: "bar",
    Unit_psi: "psi",
    Unit_kPa: "kPa",
    Unit_celsius: "°C",
    Unit_fahrenheit: "°F",
    Unit_24h: "24-hour",
    Unit_12h: "12-hour",

    Startup_FailedTitle: "Ursa could not open its data",
    Startup_FailedText: "Nothing has been lost. Check that your phone has free space.",

    Storage_SaveFailed: "Could not save. Check that your phone has free space.",
    Storage_Unreadable: "Some saved data could not be read and has been kept aside.",

    Tab_Overview: "Overview",
    Tab_Charging: "Charging",
    Tab_Climate: "Climate",
    Tab_Location: "Location",
    Tab_Settings: "Settings"
} as const
