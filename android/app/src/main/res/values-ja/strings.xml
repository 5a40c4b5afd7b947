<resources>
    <string name="app_name">ふでばこ</string>
</resources>
