<resources>
    <color name="window_background">#0E0E10</color>
</resources>
