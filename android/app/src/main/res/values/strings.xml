<resources>
    <string name="app_name">Stanchion</string>
</resources>
