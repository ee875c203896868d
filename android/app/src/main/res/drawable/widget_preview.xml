<?xml version="1.0" encoding="utf-8"?>
<!-- An outline without words, so that it serves every widget and language. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="160dp"
    android:height="160dp"
    android:viewportWidth="160"
    android:viewportHeight="160">
    <path
        android:fillColor="@color/card"
        android:pathData="M20,0H140A20,20 0 0 1 160,20V140A20,20 0 0 1 140,160H20A20,20 0 0 1 0,140V20A20,20 0 0 1 20,0Z" />
    <path
        android:pathData="M22,26H86M34,56H84M34,76H62M34,96H100M22,136H138"
        android:strokeColor="@color/border"
        android:strokeLineCap="round"
        android:strokeWidth="10" />
    <path
        android:pathData="M19,52V100"
        android:strokeColor="@color/accent"
        android:strokeLineCap="round"
        android:strokeWidth="4" />
</vector>
