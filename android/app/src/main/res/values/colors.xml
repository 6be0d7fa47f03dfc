<resources>
    <color name="accent">#2450E6</color>
    <color name="icon_background">#2450E6</color>
    <color name="launch_background">#171A20</color>
</resources>
