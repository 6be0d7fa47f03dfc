<resources>
    <color name="accent">#2450E6</color>
    <color name="icon_background">#2450E6</color>
    <color name="window_background">#F4F5F7</color>
</resources>
