<resources>
    <string name="app_name">Tonerly</string>
</resources>
