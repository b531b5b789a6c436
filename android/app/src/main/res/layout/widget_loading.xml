<?xml version="1.0" encoding="utf-8"?>
<ImageView xmlns:android="http://schemas.android.com/apk/res/android"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:alpha="0.5"
    android:contentDescription="@string/app_name"
    android:scaleType="center"
    android:src="@drawable/ic_logo" />
