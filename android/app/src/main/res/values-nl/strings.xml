<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="widget_status">Projectstatus</string>
    <string name="widget_countdown">Aftellen naar release</string>
    <string name="widget_staged">Klaargezette items</string>
    <string name="rating">Beoordeling</string>
    <string name="widget_reviews">Recensies</string>
    <string name="downloads">Downloads</string>
    <string name="crash_rate">Crashpercentage</string>
    <string name="widget_description">Toont het project dat je kiest.</string>
    <string name="no_projects">Open Fixfinch om een project toe te voegen.</string>
    <string name="new_bug">Nieuwe bug</string>
    <string name="search">Zoeken</string>
    <string name="share_failed">Kan de gedeelde afbeelding niet lezen.</string>
    <string name="save_failed">Bewaren is mislukt. Probeer het opnieuw.</string>
</resources>
