<resources>
    <string name="app_name">Ursa</string>
    <string name="open_phone_app">Open Ursa on your phone.</string>
</resources>
