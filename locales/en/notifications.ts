export default {
    Notification_ReminderChannel: "Charging reminders",
    Notification_AlertChannel: "Car alerts",
    Notification_Denied: "Notifications off in system settings.",
    Notification_NotRequested: "Ursa needs your permission to notify you.",
    Notification_Allow: "Allow",

    Reminder_Title: "Charging reminder",
    Reminder_Hint: "10 minutes before charging ends",
    Reminder_ScheduledHint: "At {{time}}, 10 minutes before it ends",
    Reminder_FailedHint: "Could not be set. Turn it off and on again.",
    Reminder_InexactText: "The reminder may be up to an hour late until you allow alarms.",
    Reminder_ExactAlarmTitle: "Get the reminder on time",
    Reminder_ExactAlarmText: "Android may delay the charging reminder by up to an hour unless you allow Ursa to set alarms.",
    Reminder_NotificationTitle: "{{nickname}} is nearly charged",
    Reminder_NotificationBody: "Charging ends at about {{time}}.",

    Alerts_Title: "Alerts",
    Alerts_Hint: "Charging faults, locks and tyres",
    Alerts_Footer:
        "Alerts are only as timely as the last refresh. Your phone decides how often Ursa refreshes in the background, so do not rely on them as an alarm.",
    Alerts_NeedsBackgroundRefresh: "With the biometric lock on, alerts need Background refresh to work after Ursa is closed.",
    Alerts_TurnOn: "Turn on",

    AlertTitle_chargeFault: "Charging fault",
    AlertHint_chargeFault: "When a fault stops a charge",
    AlertTitle_unsecured: "Left unlocked or open",
    AlertHint_unsecured: "After 10 minutes parked",
    AlertTitle_lowTyre: "Low tyre",
    AlertHint_lowTyre: "When a tyre becomes low",
    Alert_ChargeFaultTitle: "{{nickname}} stopped charging",
    Alert_ChargeFaultBody: "The car reports a charging fault. Check the cable and the charger.",
    Alert_UnlockedTitle: "{{nickname}} is unlocked",
    Alert_UnlockedBody: "It has been parked and unlocked for at least 10 minutes.",
    Alert_OpenTitle: "{{nickname}} was left open",
    Alert_LowTyreTitle: "{{nickname}} has a low tyre"
}
