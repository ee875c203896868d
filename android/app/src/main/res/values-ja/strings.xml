<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="widget_status">プロジェクトの状況</string>
    <string name="widget_countdown">リリースまでの日数</string>
    <string name="widget_staged">リリース予定の項目</string>
    <string name="rating">評価</string>
    <string name="widget_reviews">レビュー</string>
    <string name="downloads">ダウンロード数</string>
    <string name="crash_rate">クラッシュ率</string>
    <string name="widget_description">選択したプロジェクトを表示します。</string>
    <string name="no_projects">Fixfinchを開いてプロジェクトを追加してください。</string>
    <string name="new_bug">新規バグ</string>
    <string name="search">検索</string>
    <string name="share_failed">共有された画像を読み込めませんでした。</string>
    <string name="save_failed">保存できませんでした。もう一度お試しください。</string>
</resources>
