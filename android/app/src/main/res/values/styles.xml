<?xml version="1.0" encoding="utf-8"?>
<resources>
    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <!-- Continues the splash screen until the first React Native frame. -->
        <item name="android:windowBackground">@color/doorpin_amber</item>
        <item name="colorAccent">@color/control_accent</item>
    </style>

    <style name="SplashTheme" parent="Theme.SplashScreen">
        <item name="android:windowLightStatusBar">true</item>
        <item name="postSplashScreenTheme">@style/AppTheme</item>
        <item name="windowSplashScreenAnimatedIcon">@drawable/ic_launcher_1_foreground</item>
        <item name="windowSplashScreenBackground">@color/doorpin_amber</item>
    </style>
</resources>
