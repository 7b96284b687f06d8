export default {
    Charging_Battery: "Battery",
    Charging_CompleteAt: "Complete at",
    Charging_CompleteOnDayAt: "Complete {{day}} at",
    Charging_TimeToLimit: "{{duration}} to {{limit}}",
    Charging_TimeLeft: "{{duration}} left",
    Charging_NoEstimate: "Waiting for the car's update",
    Charging_FaultText: "Charging stopped by a fault. Check the cable and the charger.",
    Charging_Power: "Power",
    Charging_Current: "Current",
    Charging_Limit: "Limit",

    ChargeLimit_Title: "Charge limit",
    ChargeLimit_Current: "Current limit",
    ChargeLimit_New: "New limit",
    ChargeLimit_BatteryLevel: "Battery {{level}}",
    ChargeLimit_Hint: "The car stops charging at this level. To change it, choose another level and hold to confirm."
}
