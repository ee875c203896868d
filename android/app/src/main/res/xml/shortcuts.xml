<?xml version="1.0" encoding="utf-8"?>
<shortcuts xmlns:android="http://schemas.android.com/apk/res/android">
    <shortcut
        android:icon="@drawable/ic_shortcut_new_bug"
        android:shortcutId="new_bug"
        android:shortcutShortLabel="@string/new_bug">
        <intent
            android:action="android.intent.action.VIEW"
            android:data="fixfinch://new"
            android:targetClass="app.fixfinch.MainActivity"
            android:targetPackage="app.fixfinch" />
    </shortcut>

    <shortcut
        android:icon="@drawable/ic_shortcut_search"
        android:shortcutId="search"
        android:shortcutShortLabel="@string/search">
        <intent
            android:action="android.intent.action.VIEW"
            android:data="fixfinch://search"
            android:targetClass="app.fixfinch.MainActivity"
            android:targetPackage="app.fixfinch" />
    </shortcut>

    <capability android:name="actions.intent.CREATE_THING">
        <intent
            android:action="android.intent.action.VIEW"
            android:targetClass="app.fixfinch.system.FileBugActivity"
            android:targetPackage="app.fixfinch">
            <parameter android:name="thing.name" android:key="title" />
        </intent>
    </capability>

    <capability android:name="actions.intent.OPEN_APP_FEATURE">
        <intent
            android:action="android.intent.action.VIEW"
            android:targetClass="app.fixfinch.system.AnswerActivity"
            android:targetPackage="app.fixfinch">
            <parameter android:name="feature" android:key="figure" />
        </intent>
    </capability>

    <!-- The inventory of OPEN_APP_FEATURE: the assistant passes the matching id as `figure`. -->
    <shortcut android:shortcutId="downloads" android:shortcutShortLabel="@string/downloads">
        <capability-binding android:key="actions.intent.OPEN_APP_FEATURE">
            <parameter-binding android:key="feature" android:value="@string/downloads" />
        </capability-binding>
    </shortcut>
    <shortcut android:shortcutId="rating" android:shortcutShortLabel="@string/rating">
        <capability-binding android:key="actions.intent.OPEN_APP_FEATURE">
            <parameter-binding android:key="feature" android:value="@string/rating" />
        </capability-binding>
    </shortcut>
    <shortcut android:shortcutId="crashRate" android:shortcutShortLabel="@string/crash_rate">
        <capability-binding android:key="actions.intent.OPEN_APP_FEATURE">
            <parameter-binding android:key="feature" android:value="@string/crash_rate" />
        </capability-binding>
    </shortcut>
</shortcuts>
