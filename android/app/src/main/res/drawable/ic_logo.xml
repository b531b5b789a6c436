<?xml version="1.0" encoding="utf-8"?>
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <path
        android:fillColor="@color/accent"
        android:pathData="M5,2h14a3,3 0,0 1,3 3v3a3,3 0,0 1,-3 3h-14a3,3 0,0 1,-3 -3v-3a3,3 0,0 1,3 -3z" />
    <path
        android:fillColor="@color/text_primary"
        android:pathData="M5,13h3a3,3 0,0 1,3 3v3a3,3 0,0 1,-3 3h-3a3,3 0,0 1,-3 -3v-3a3,3 0,0 1,3 -3z" />
    <path
        android:pathData="M17.5,14.1a3.4,3.4 0,1 1,-3.4 3.4"
        android:strokeWidth="2.2"
        android:strokeColor="@color/accent"
        android:strokeLineCap="round" />
</vector>
