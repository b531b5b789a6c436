<manifest xmlns:android="http://schemas.android.com/apk/res/android">

    <uses-permission android:name="android.permission.READ_CALL_LOG" />
    <uses-permission android:name="android.permission.READ_CONTACTS" />
    <uses-permission android:name="android.permission.READ_SMS" />

    <!-- READ_SMS would otherwise make telephony a requirement. -->
    <uses-feature android:name="android.hardware.telephony" android:required="false" />
</manifest>
