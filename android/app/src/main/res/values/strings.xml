<resources>
    <string name="widget_small_label">Battery</string>
    <string name="widget_small_description">Your car\'s battery level and lock.</string>
    <string name="widget_medium_label">Battery and charging</string>
    <string name="widget_medium_description">Your car\'s battery level, range, charging and lock.</string>
    <string name="widget_preview_battery" formatted="false">64%</string>

    <string name="shortcut_disabled">This shortcut needs you to be signed in to Ursa, with a car that supports it.</string>

    <string name="car_battery">Battery</string>
    <string name="car_range">Range</string>
    <string name="car_power">Charging power</string>
    <string name="car_complete_at">Complete at</string>
    <string name="car_nickname_and_updated">%1$s · %2$s</string>
</resources>
