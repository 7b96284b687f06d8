<resources>
    <string name="app_name">Ursa</string>
</resources>
