<?xml version="1.0" encoding="utf-8"?>
<!-- ShortcutsModule binds each place's dynamic shortcut to this capability. -->
<shortcuts xmlns:android="http://schemas.android.com/apk/res/android">
    <capability android:name="actions.intent.OPEN_APP_FEATURE">
        <intent
            android:action="android.intent.action.VIEW"
            android:targetClass="app.doorpin.MainActivity"
            android:targetPackage="app.doorpin">
            <parameter android:name="feature" android:key="feature" />
        </intent>
    </capability>
</shortcuts>
