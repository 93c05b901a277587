<resources>
    <string name="app_name">Sayback</string>
</resources>
