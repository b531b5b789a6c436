<?xml version="1.0" encoding="utf-8"?>
<ripple xmlns:android="http://schemas.android.com/apk/res/android"
    android:color="@color/ripple">
    <item>
        <shape>
            <solid android:color="@color/control" />
            <corners android:radius="12dp" />
            <stroke android:width="1.5dp" android:color="@color/accent" />
        </shape>
    </item>
</ripple>
