<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="background">#F5F7F6</color>
    <color name="card">#FFFFFF</color>
    <color name="border">#DFE4E1</color>
    <color name="accent">#0A7A31</color>
    <color name="icon_background">#0A0B0A</color>
</resources>
