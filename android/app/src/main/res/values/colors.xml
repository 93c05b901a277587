<resources>
    <color name="window_background">#F9F9FB</color>
    <color name="icon_background">#1C1C1E</color>
    <color name="icon_glyph">#FDE047</color>
</resources>
