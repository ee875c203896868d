<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="widget_status">專案狀態</string>
    <string name="widget_countdown">發布倒數</string>
    <string name="widget_staged">待發布項目</string>
    <string name="rating">評分</string>
    <string name="widget_reviews">評論</string>
    <string name="downloads">下載次數</string>
    <string name="crash_rate">當機率</string>
    <string name="widget_description">顯示你選擇的專案。</string>
    <string name="no_projects">打開 Fixfinch 以新增專案。</string>
    <string name="new_bug">新增錯誤</string>
    <string name="search">搜尋</string>
    <string name="share_failed">無法讀取分享的影像。</string>
    <string name="save_failed">無法儲存，請再試一次。</string>
</resources>
