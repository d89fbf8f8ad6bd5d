<resources>
    <color name="app_background">#F8FAFC</color>
    <color name="accent">#4F46E5</color>
    <color name="launch_black_bar">#1E293B</color>
    <color name="ic_launcher_background">#FFFFFF</color>
</resources>
