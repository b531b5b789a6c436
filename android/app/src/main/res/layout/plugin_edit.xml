<?xml version="1.0" encoding="utf-8"?>
<FrameLayout xmlns:android="http://schemas.android.com/apk/res/android"
    android:layout_width="match_parent"
    android:layout_height="match_parent"
    android:fitsSystemWindows="true">

    <ScrollView
        android:layout_width="match_parent"
        android:layout_height="match_parent">

        <LinearLayout
            android:layout_width="match_parent"
            android:layout_height="wrap_content"
            android:orientation="vertical"
            android:padding="20dp">

            <TextView
                android:layout_width="match_parent"
                android:layout_height="wrap_content"
                android:accessibilityHeading="true"
                android:drawableStart="@drawable/ic_logo"
                android:drawablePadding="12dp"
                android:gravity="center_vertical"
                android:text="@string/plugin_title"
                android:textColor="@color/text_primary"
                android:textSize="22sp"
                android:textStyle="bold" />

            <LinearLayout
                android:id="@+id/plugin_form"
                android:layout_width="match_parent"
                android:layout_height="wrap_content"
                android:orientation="vertical">

                <TextView
                    style="@style/Label"
                    android:labelFor="@+id/plugin_name"
                    android:text="@string/plugin_name_label" />

                <EditText
                    android:id="@id/plugin_name"
                    style="@style/Field"
                    android:hint="@string/plugin_name_hint"
                    android:inputType="text|textNoSuggestions" />

                <TextView
                    android:id="@+id/plugin_name_status"
                    style="@style/Caption" />

                <TextView
                    style="@style/Label"
                    android:labelFor="@+id/plugin_value"
                    android:text="@string/plugin_value_label" />

                <EditText
                    android:id="@id/plugin_value"
                    style="@style/Field"
                    android:hint="@string/plugin_value_hint"
                    android:inputType="textMultiLine|textNoSuggestions"
                    android:maxLines="6" />

                <TextView
                    android:id="@+id/plugin_value_status"
                    style="@style/Caption" />

                <TextView
                    android:id="@+id/plugin_consent"
                    style="@style/Label" />

                <Button
                    android:id="@+id/plugin_save"
                    style="@style/ConfirmButton"
                    android:filterTouchesWhenObscured="true"
                    android:text="@string/plugin_save" />
            </LinearLayout>

            <LinearLayout
                android:id="@+id/plugin_disabled_notice"
                android:layout_width="match_parent"
                android:layout_height="wrap_content"
                android:orientation="vertical">

                <TextView
                    style="@style/Label"
                    android:layout_marginBottom="10dp"
                    android:text="@string/plugin_disabled"
                    android:textSize="16sp" />

                <Button
                    android:id="@+id/plugin_open_settings"
                    style="@style/ConfirmButton"
                    android:text="@string/plugin_open_settings" />
            </LinearLayout>

            <Button
                android:id="@+id/plugin_cancel"
                style="@style/CancelButton"
                android:text="@string/plugin_cancel" />
        </LinearLayout>
    </ScrollView>
</FrameLayout>
