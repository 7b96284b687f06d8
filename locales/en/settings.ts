export default {
    Settings_Notifications: "Notifications",
    Settings_Security: "Security",
    Settings_App: "App",
    Settings_LiveUpdates: "Live updates",
    Settings_LiveUpdatesHint: "Experimental. While the app is open",
    Settings_BiometricLock: "Biometric lock",
    Settings_BiometricLockHint: "On opening and before each action",
    Settings_ReplayIntro: "Replay intro",
    Settings_SignedInAs: "Signed in as {{email}}",

    Cars_Title: "Cars",
    Cars_Hidden: "{{registration}} · hidden",

    Car_Nickname: "Name",
    Car_NicknameTooLong: "Use {{maxLength}} characters or fewer.",
    Car_Show: "Show in Ursa",
    Car_ShowHint: "A hidden car sends no reminders or alerts",
    Car_LastVisibleHint: "Your only visible car cannot be hidden",
    Car_Model: "Model",
    Car_Registration: "Registration",
    Car_Vin: "VIN",
    Car_Title: "Car",
    Car_NoRegistration: "No registration",

    Units_Title: "Units",
    Units_Footer: "Each unit follows your phone's region until you choose one.",

    Quantity_distance: "Distance",
    Quantity_pressure: "Pressure",
    Quantity_temperature: "Temperature",
    Quantity_clock: "Time",

    About_Title: "About",
    About_Version: "Version {{version}}",
    About_IndependenceTitle: "Independent",
    About_IndependenceText:
        "Ursa is an independent app. It is not affiliated with, endorsed by or supported by Polestar. It uses an unofficial connection to the maker's service, which can change at any time.",
    About_PrivacyTitle: "Privacy",
    About_PrivacyText:
        "Ursa has no analytics and its developer collects no data about you.\n\nYour password and your car's data pass through Ursa's server on their way to and from the maker. The server has no database and never stores your password.\n\nCar names, settings and charging history stay on this phone. Your own position is never sent to Ursa's server. To find chargers, the server receives your car's position and, only when you tap “Show chargers here”, the map's centre rounded to about a kilometre.\n\nMapbox draws the map, so it receives requests for the map area on screen.",
    About_CreditsTitle: "Credits",
    About_CreditsText:
        "Charging stations © OpenStreetMap contributors, under the Open Database Licence.\nMap © Mapbox and © OpenStreetMap.\nIcons by Font Awesome, under CC BY 4.0."
} as const
