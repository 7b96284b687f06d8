export default {
    Header_SwitchCar: "Switch car",
    Header_LastUpdated: "Last updated {{time}}",
    Header_Updating: "Updating",
    Header_Live: "Live",
    Header_LiveReconnecting: "Live, reconnecting",

    CarList_Loading: "Finding your cars…",
    CarList_FailedTitle: "Could not load your cars",
    CarList_EmptyTitle: "No cars on this account",
    CarList_EmptyText: "Link your car to this account in the maker's own app, then try again.",

    CarState_Loading: "Asking your car…",
    CarState_AsOf: "As of {{time}}",
    CarState_FailedTitle: "Could not reach this car",
    CarState_EmptyTitle: "No data from this car yet",
    CarState_EmptyText: "A car on order starts reporting once it is delivered.",

    CarStatus_Parked: "Parked",
    CarStatus_Driving: "Driving",
    CarStatus_ChargingUntil: "Charging · complete at {{time}}",

    ChargeState_disconnected: "Not plugged in.",
    ChargeState_connected: "Plugged in · not charging",
    ChargeState_scheduled: "Waiting for schedule",
    ChargeState_charging: "Charging",
    ChargeState_done: "Charging complete",
    ChargeState_fault: "Charging fault",

    Summary_disconnected: "{{status}} · not plugged in",
    Summary_connected: "{{status}} · plugged in",
    Summary_done: "{{status}} · charging complete",
    Summary_AsOf: "{{status}} · as of {{time}}",
    Summary_ChargingUntil: "Charging until {{time}}",
    Summary_LockUnknown: "Lock unknown",
    Summary_UpdateFailed: "Could not update",

    Lock_Locked: "Locked",
    Lock_Unlocked: "Unlocked",
    Lock_Unknown: "Lock –",
    Lock_AsOf: "{{lockState}} as of {{time}}"
}
