<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="widget_status">Estado del proyecto</string>
    <string name="widget_countdown">Cuenta atrás del lanzamiento</string>
    <string name="widget_staged">Elementos preparados</string>
    <string name="rating">Valoración</string>
    <string name="widget_reviews">Reseñas</string>
    <string name="downloads">Descargas</string>
    <string name="crash_rate">Tasa de fallos</string>
    <string name="widget_description">Muestra el proyecto que elijas.</string>
    <string name="no_projects">Abre Fixfinch para añadir un proyecto.</string>
    <string name="new_bug">Nuevo error</string>
    <string name="search">Buscar</string>
    <string name="share_failed">No se ha podido leer la imagen compartida.</string>
    <string name="save_failed">No se ha podido guardar. Inténtalo de nuevo.</string>
</resources>
