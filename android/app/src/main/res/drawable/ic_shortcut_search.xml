<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="48dp"
    android:height="48dp"
    android:viewportWidth="48"
    android:viewportHeight="48">
    <path android:fillColor="@color/icon_background" android:pathData="M24,2A22,22 0 0 1 24,46A22,22 0 0 1 24,2Z" />
    <path
        android:pathData="M22,15A7,7 0 0 1 22,29A7,7 0 0 1 22,15ZM27.5,27.5L33,33"
        android:strokeColor="#3DD668"
        android:strokeLineCap="round"
        android:strokeWidth="3" />
</vector>
