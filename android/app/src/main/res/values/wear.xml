<resources>
    <string-array name="android_wear_capabilities" translatable="false">
        <item>ursa_phone</item>
    </string-array>
</resources>
