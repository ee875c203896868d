<?xml version="1.0" encoding="utf-8"?>
<!-- Each widget resizes from small to extra large. The hourly update follows a time zone change. -->
<appwidget-provider xmlns:android="http://schemas.android.com/apk/res/android"
    android:configure="app.fixfinch.widget.WidgetConfigurationActivity"
    android:description="@string/widget_description"
    android:initialLayout="@layout/rn_widget"
    android:minWidth="110dp"
    android:minHeight="110dp"
    android:previewImage="@drawable/widget_preview"
    android:resizeMode="horizontal|vertical"
    android:targetCellWidth="2"
    android:targetCellHeight="2"
    android:updatePeriodMillis="3600000"
    android:widgetCategory="home_screen"
    android:widgetFeatures="reconfigurable" />
