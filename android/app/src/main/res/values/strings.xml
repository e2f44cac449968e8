<resources>
    <string name="app_name">Pourbook</string>
</resources>
