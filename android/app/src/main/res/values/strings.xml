<resources>
    <string name="app_name">Shelfhand</string>
</resources>
