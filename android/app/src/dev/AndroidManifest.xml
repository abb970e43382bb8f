<manifest xmlns:android="http://schemas.android.com/apk/res/android"
    xmlns:tools="http://schemas.android.com/tools">

    <application>
        <!-- shortcuts.xml names the release application id, and dev/ reads no native queue. -->
        <activity
            android:name="app.tunesift.MainActivity"
            android:exported="true">
            <meta-data
                android:name="android.app.shortcuts"
                tools:node="remove" />
        </activity>
    </application>
</manifest>
