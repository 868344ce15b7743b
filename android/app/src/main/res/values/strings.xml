<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="app_name" translatable="false">Doorpin</string>
    <string name="shortcut_disabled_message">This place was deleted, or shortcuts are off in Doorpin.</string>
    <string name="widget_description">Opens the place closest to you. Never shows a code.</string>
    <string name="widget_empty">No places nearby</string>
    <string name="widget_name">Nearest place</string>
    <string name="widget_nearest">Nearest</string>
</resources>
