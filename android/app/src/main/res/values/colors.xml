<resources>
    <color name="accent">#FFCC00</color>
    <color name="accent_text">#705400</color>
    <color name="window_background">#F5F7FA</color>
</resources>
