<?xml version="1.0" encoding="utf-8"?>
<!--
    The image shrinks if the launcher gives less space than it reported, and the tap regions share its bounds.
    The root's id and clipToOutline stop Android 12 from rounding the design's corners.
-->
<RelativeLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:id="@android:id/background"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:clipToOutline="true"
    android:layoutDirection="ltr">

    <ImageView
        android:id="@+id/widget_image"
        android:layout_width="wrap_content"
        android:layout_height="wrap_content"
        android:layout_centerInParent="true"
        android:adjustViewBounds="true"
        android:importantForAccessibility="no"
        android:scaleType="fitCenter" />

    <FrameLayout
        android:id="@+id/widget_tap_regions"
        android:layout_width="0dp"
        android:layout_height="0dp"
        android:layout_alignLeft="@id/widget_image"
        android:layout_alignTop="@id/widget_image"
        android:layout_alignRight="@id/widget_image"
        android:layout_alignBottom="@id/widget_image" />
</RelativeLayout>
