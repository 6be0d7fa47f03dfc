<resources>
    <color name="accent">#8FA8FF</color>
    <color name="window_background">#0B0C0F</color>
</resources>
