<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="app_name" translatable="false">Doorpin</string>
    <string name="codes_empty">No active codes</string>
    <string name="countdown_description">Seconds until the code hides: %d</string>
    <string name="empty_message">Unlock Doorpin on your phone, add a place and turn on the watch in Settings.</string>
    <string name="empty_title">No places yet</string>
    <string name="locked_message">Put your watch on and unlock it to see your codes.</string>
    <string name="locked_title">Watch locked</string>
    <string name="no_passcode_message">Codes show only on a watch with a screen lock. Set one in your watch’s Settings.</string>
    <string name="no_passcode_title">Set a screen lock</string>
    <string name="places_title">Places</string>
</resources>
