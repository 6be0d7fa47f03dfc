<resources>
    <color name="accent">#8FA8FF</color>
    <color name="launch_background">#1D2129</color>
</resources>
