<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="widget_status">Stato del progetto</string>
    <string name="widget_countdown">Conto alla rovescia del rilascio</string>
    <string name="widget_staged">Elementi pronti</string>
    <string name="rating">Valutazione</string>
    <string name="widget_reviews">Recensioni</string>
    <string name="downloads">Download</string>
    <string name="crash_rate">Tasso di crash</string>
    <string name="widget_description">Mostra il progetto che scegli.</string>
    <string name="no_projects">Apri Fixfinch per aggiungere un progetto.</string>
    <string name="new_bug">Nuovo bug</string>
    <string name="search">Cerca</string>
    <string name="share_failed">Impossibile leggere l’immagine condivisa.</string>
    <string name="save_failed">Impossibile salvare. Riprova.</string>
</resources>
