<resources>
    <color name="app_background">#edf2f0</color>
    <color name="app_accent">#0a6b57</color>
</resources>
