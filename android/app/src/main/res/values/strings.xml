<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="app_name" translatable="false">Fixfinch</string>
    <string name="widget_status">Project status</string>
    <string name="widget_countdown">Release countdown</string>
    <string name="widget_staged">Staged items</string>
    <string name="rating">Rating</string>
    <string name="widget_reviews">Reviews</string>
    <string name="downloads">Downloads</string>
    <string name="crash_rate">Crash rate</string>
    <string name="widget_description">Shows the project that you choose.</string>
    <string name="no_projects">Open Fixfinch to add a project.</string>
    <string name="new_bug">New bug</string>
    <string name="search">Search</string>
    <string name="share_failed">Couldn’t read the shared image.</string>
    <string name="save_failed">Couldn’t save. Try again.</string>
</resources>
