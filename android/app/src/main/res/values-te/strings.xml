<resources>
    <string name="app_name">మంజిల్</string>
</resources>
