<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="widget_status">프로젝트 상태</string>
    <string name="widget_countdown">릴리스 카운트다운</string>
    <string name="widget_staged">릴리스 예정 항목</string>
    <string name="rating">평점</string>
    <string name="widget_reviews">리뷰</string>
    <string name="downloads">다운로드</string>
    <string name="crash_rate">충돌률</string>
    <string name="widget_description">선택한 프로젝트를 표시합니다.</string>
    <string name="no_projects">Fixfinch를 열어 프로젝트를 추가하세요.</string>
    <string name="new_bug">새 버그</string>
    <string name="search">검색</string>
    <string name="share_failed">공유된 이미지를 읽을 수 없습니다.</string>
    <string name="save_failed">저장할 수 없습니다. 다시 시도하세요.</string>
</resources>
