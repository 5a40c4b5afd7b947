<resources>
    <string name="app_name">Fudebako</string>
</resources>
