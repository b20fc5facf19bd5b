<resources>
    <string name="app_name">منزل</string>
</resources>
