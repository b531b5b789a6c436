<?xml version="1.0" encoding="utf-8"?>
<ripple xmlns:android="http://schemas.android.com/apk/res/android"
    android:color="@color/ripple">
    <item android:id="@android:id/mask">
        <shape>
            <solid android:color="@color/text_primary" />
            <corners android:radius="12dp" />
        </shape>
    </item>
</ripple>
