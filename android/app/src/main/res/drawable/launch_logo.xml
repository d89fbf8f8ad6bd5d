<?xml version="1.0" encoding="utf-8"?>
<!-- 288 dp is the size of a splash screen icon without a background. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="288"
    android:viewportHeight="288">
    <path
        android:pathData="M98.1,181.8V135"
        android:strokeColor="#06B6D4"
        android:strokeLineCap="round"
        android:strokeWidth="19.8" />
    <path
        android:pathData="M128.7,181.8V162"
        android:strokeColor="#DB2777"
        android:strokeLineCap="round"
        android:strokeWidth="19.8" />
    <path
        android:pathData="M159.3,181.8V106.2"
        android:strokeColor="#EAB308"
        android:strokeLineCap="round"
        android:strokeWidth="19.8" />
    <path
        android:pathData="M189.9,181.8V144"
        android:strokeColor="@color/launch_black_bar"
        android:strokeLineCap="round"
        android:strokeWidth="19.8" />
</vector>
