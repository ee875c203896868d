<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="widget_status">项目状态</string>
    <string name="widget_countdown">发布倒计时</string>
    <string name="widget_staged">待发布事项</string>
    <string name="rating">评分</string>
    <string name="widget_reviews">评论</string>
    <string name="downloads">下载量</string>
    <string name="crash_rate">崩溃率</string>
    <string name="widget_description">显示你选择的项目。</string>
    <string name="no_projects">打开 Fixfinch 以添加项目。</string>
    <string name="new_bug">新建缺陷</string>
    <string name="search">搜索</string>
    <string name="share_failed">无法读取共享的图片。</string>
    <string name="save_failed">无法保存，请重试。</string>
</resources>
