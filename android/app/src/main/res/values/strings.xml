<resources>
    <string name="app_name">Serialwright</string>
</resources>
