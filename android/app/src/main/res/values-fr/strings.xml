<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="widget_status">État du projet</string>
    <string name="widget_countdown">Compte à rebours de release</string>
    <string name="widget_staged">Éléments prévus</string>
    <string name="rating">Note</string>
    <string name="widget_reviews">Avis</string>
    <string name="downloads">Téléchargements</string>
    <string name="crash_rate">Taux de plantage</string>
    <string name="widget_description">Affiche le projet de votre choix.</string>
    <string name="no_projects">Ouvrez Fixfinch pour ajouter un projet.</string>
    <string name="new_bug">Nouveau bug</string>
    <string name="search">Rechercher</string>
    <string name="share_failed">Impossible de lire l’image partagée.</string>
    <string name="save_failed">Échec de l’enregistrement. Réessayez.</string>
</resources>
