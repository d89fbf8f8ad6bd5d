<?xml version="1.0" encoding="utf-8"?>
<!-- The bars stay inside the 66 dp safe zone of an adaptive icon. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:pathData="M36.15,68.7V50.5"
        android:strokeColor="#06B6D4"
        android:strokeLineCap="round"
        android:strokeWidth="7.7" />
    <path
        android:pathData="M48.05,68.7V61"
        android:strokeColor="#DB2777"
        android:strokeLineCap="round"
        android:strokeWidth="7.7" />
    <path
        android:pathData="M59.95,68.7V39.3"
        android:strokeColor="#EAB308"
        android:strokeLineCap="round"
        android:strokeWidth="7.7" />
    <path
        android:pathData="M71.85,68.7V54"
        android:strokeColor="#1E293B"
        android:strokeLineCap="round"
        android:strokeWidth="7.7" />
</vector>
