<resources>
    <string name="app_name">Highpost</string>
</resources>
