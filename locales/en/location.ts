export default {
    Location_Unavailable: "Location unavailable.",
    Location_UnavailableText: "The car has not shared a position. Check its privacy settings.",
    Location_CarMenu: "Car menu",
    Location_PositionTime: "Position from {{time}}",
    Location_Navigate: "Navigate",
    Location_NavigateToCar: "Navigate to car",
    Location_Locate: "Show me and my car",
    Location_PermissionDenied: "Location is off for Ursa in system settings.",
    Location_NoFix: "Your phone could not find its position.",
    Location_NoMapsApp: "No maps app could be opened.",

    Station_Unnamed: "Charging station",
    Station_Distance: "{{distance}} from your car",
    Station_DistanceAndPower: "{{distance}} from your car · up to {{power}}",
    Station_ListTitle: "Chargers near your car",
    Station_Loading: "Finding chargers…",
    Station_LoadFailed: "Could not load chargers.",
    Station_None: "No chargers found near your car."
}
