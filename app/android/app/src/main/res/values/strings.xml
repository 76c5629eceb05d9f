<resources>
    <string name="app_name">BidFinder</string>
</resources>
