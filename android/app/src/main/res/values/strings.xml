<resources>
    <string name="app_name">Nearwell</string>
</resources>
