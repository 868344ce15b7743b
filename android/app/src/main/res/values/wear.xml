<?xml version="1.0" encoding="utf-8"?>
<resources>
    <!-- Advertises WatchProtocol.PHONE_CAPABILITY. -->
    <string-array name="android_wear_capabilities" translatable="false">
        <item>doorpin_phone</item>
    </string-array>
</resources>
