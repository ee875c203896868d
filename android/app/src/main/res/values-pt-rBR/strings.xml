<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="widget_status">Status do projeto</string>
    <string name="widget_countdown">Contagem para o lançamento</string>
    <string name="widget_staged">Itens preparados</string>
    <string name="rating">Nota</string>
    <string name="widget_reviews">Avaliações</string>
    <string name="downloads">Downloads</string>
    <string name="crash_rate">Taxa de falhas</string>
    <string name="widget_description">Mostra o projeto que você escolher.</string>
    <string name="no_projects">Abra o Fixfinch para adicionar um projeto.</string>
    <string name="new_bug">Novo bug</string>
    <string name="search">Buscar</string>
    <string name="share_failed">Não foi possível ler a imagem compartilhada.</string>
    <string name="save_failed">Não foi possível salvar. Tente novamente.</string>
</resources>
