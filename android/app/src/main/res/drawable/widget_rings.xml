<?xml version="1.0" encoding="utf-8"?>
<!-- Concentric around the logo of layout/nearest_place_widget.xml. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="200dp"
    android:height="200dp"
    android:viewportWidth="200"
    android:viewportHeight="200">
    <path
        android:pathData="M0,32 a32,32 0 1 0 64,0 a32,32 0 1 0 -64,0
            M-32,32 a64,64 0 1 0 128,0 a64,64 0 1 0 -128,0
            M-64,32 a96,96 0 1 0 192,0 a96,96 0 1 0 -192,0
            M-96,32 a128,128 0 1 0 256,0 a128,128 0 1 0 -256,0
            M-128,32 a160,160 0 1 0 320,0 a160,160 0 1 0 -320,0"
        android:strokeWidth="1"
        android:strokeAlpha="0.1"
        android:strokeColor="@color/doorpin_black" />
</vector>
