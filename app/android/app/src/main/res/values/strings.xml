<resources>
    <string name="app_name">Bid Finder</string>
</resources>
