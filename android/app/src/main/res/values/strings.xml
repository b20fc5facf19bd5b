<resources>
    <string name="app_name">Manzil</string>
</resources>
