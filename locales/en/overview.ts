export default {
    Overview_Cabin: "Cabin",
    Overview_Odometer: "Odometer",

    Scene_parked: "Your car in a parking bay",
    Scene_driving: "Your car on the road",
    Scene_charging: "Your car at a charger",

    Attention_frontLeftDoorOpen: "Front left door open",
    Attention_frontRightDoorOpen: "Front right door open",
    Attention_rearLeftDoorOpen: "Rear left door open",
    Attention_rearRightDoorOpen: "Rear right door open",
    Attention_frontLeftWindowOpen: "Front left window open",
    Attention_frontRightWindowOpen: "Front right window open",
    Attention_rearLeftWindowOpen: "Rear left window open",
    Attention_rearRightWindowOpen: "Rear right window open",
    Attention_bonnetOpen: "Bonnet open",
    Attention_bootOpen: "Boot open",
    Attention_BootUnlocked: "Boot unlocked",
    Attention_Service_dueSoon: "Service due soon",
    Attention_Service_due: "Service due",
    Attention_Service_overdue: "Service overdue",
    Attention_ChargeFault: "Charging stopped by a fault",

    Tyres_Handle: "Tyres",
    Tyres_HandleWithWarning: "Tyres, warning",
    Tyres_Title: "Tyre pressure",
    Tyres_Close: "Close tyre pressure",
    Tyres_ReadFailed: "The tyres could not be read.",
    Tyres_NotReported: "This car has not reported any tyre data.",
    Tyres_Check: "Check",

    Wheel_fl: "Front left",
    Wheel_fr: "Front right",
    Wheel_rl: "Rear left",
    Wheel_rr: "Rear right",

    TyreWarning_none: "OK",
    TyreWarning_low: "Low",
    TyreWarning_veryLow: "Very low",
    TyreWarning_high: "High",
    TyreWarning_unknown: "Unknown",

    TyreSentence_low: "{{wheel}} tyre is low.",
    TyreSentence_veryLow: "{{wheel}} tyre is very low.",
    TyreSentence_high: "{{wheel}} tyre is over-inflated.",
    TyreSentence_unknown: "{{wheel}} tyre has no status."
}
