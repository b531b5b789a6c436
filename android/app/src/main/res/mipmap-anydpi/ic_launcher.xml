<?xml version="1.0" encoding="utf-8"?>
<!-- Android 7, which has no adaptive icons. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="48dp"
    android:height="48dp"
    android:viewportWidth="48"
    android:viewportHeight="48">
    <path
        android:fillColor="@color/background"
        android:pathData="M24,2a22,22 0,1 1,0 44a22,22 0,1 1,0 -44z" />
    <group
        android:scaleX="1.25"
        android:scaleY="1.25"
        android:translateX="9"
        android:translateY="9">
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
    </group>
</vector>
