<resources>
    <color name="app_background">#0E1017</color>
    <color name="app_primary">#8F97FA</color>
</resources>
