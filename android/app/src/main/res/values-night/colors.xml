<resources>
    <color name="app_background">#111518</color>
    <color name="app_accent">#62d6ac</color>
</resources>
