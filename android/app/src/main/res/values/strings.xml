<resources>
    <string name="app_name">Fixfinch</string>
</resources>
