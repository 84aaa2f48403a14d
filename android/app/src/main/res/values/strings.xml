<resources>
    <string name="app_name">Checkleaf</string>
</resources>
