<resources>
    <string name="app_name">Fairstar</string>
</resources>
