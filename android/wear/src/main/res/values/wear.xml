<?xml version="1.0" encoding="utf-8"?>
<resources>
    <!-- Advertises WatchProtocol.WATCH_CAPABILITY. -->
    <string-array name="android_wear_capabilities" translatable="false">
        <item>doorpin_watch</item>
    </string-array>
</resources>
