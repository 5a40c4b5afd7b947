<resources>
    <color name="app_background">#F5F6FA</color>
    <color name="app_primary">#4F46E5</color>
    <color name="icon_background">#4F46E5</color>
</resources>
