<resources>
    <string name="app_name">Jumpbag</string>
</resources>
