<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="widget_status">Projektstatus</string>
    <string name="widget_countdown">Release-Countdown</string>
    <string name="widget_staged">Vorgemerkte Einträge</string>
    <string name="rating">Bewertung</string>
    <string name="widget_reviews">Rezensionen</string>
    <string name="downloads">Downloads</string>
    <string name="crash_rate">Absturzrate</string>
    <string name="widget_description">Zeigt das Projekt deiner Wahl.</string>
    <string name="no_projects">Öffne Fixfinch, um ein Projekt anzulegen.</string>
    <string name="new_bug">Neuer Bug</string>
    <string name="search">Suchen</string>
    <string name="share_failed">Das geteilte Bild konnte nicht gelesen werden.</string>
    <string name="save_failed">Speichern fehlgeschlagen. Versuche es erneut.</string>
</resources>
