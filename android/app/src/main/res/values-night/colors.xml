<resources>
    <color name="app_background">#0F172A</color>
    <color name="accent">#A5B4FC</color>
    <color name="launch_black_bar">#94A3B8</color>
</resources>
