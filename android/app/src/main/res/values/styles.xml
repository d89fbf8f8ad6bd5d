<resources>

    <style name="AppTheme" parent="Theme.AppCompat.DayNight.NoActionBar">
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <item name="android:windowBackground">@color/app_background</item>
        <!-- Text cursors, selection handles and the date picker. -->
        <item name="colorAccent">@color/accent</item>
    </style>

    <!-- Shown until MainActivity.onCreate applies AppTheme. -->
    <style name="BaseLaunchTheme" parent="AppTheme">
        <item name="android:statusBarColor">@color/app_background</item>
        <item name="android:windowLightStatusBar">@bool/is_light_theme</item>
    </style>

    <style name="LaunchTheme" parent="BaseLaunchTheme">
        <item name="android:windowBackground">@drawable/launch_screen</item>
    </style>

</resources>
