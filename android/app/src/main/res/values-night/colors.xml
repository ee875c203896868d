<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="background">#0A0B0A</color>
    <color name="card">#151716</color>
    <color name="border">#2B2F2D</color>
    <color name="accent">#3DD668</color>
</resources>
