<shortcuts xmlns:android="http://schemas.android.com/apk/res/android">
    <capability android:name="actions.intent.OPEN_APP_FEATURE">
        <shortcut-fulfillment>
            <parameter android:name="feature" />
        </shortcut-fulfillment>
        <!-- A feature that matches no shortcut opens the app; it must never sort out a song. -->
        <intent
            android:action="android.intent.action.VIEW"
            android:targetClass="app.tunesift.MainActivity"
            android:targetPackage="app.tunesift" />
    </capability>

    <shortcut
        android:icon="@mipmap/ic_sort_out"
        android:shortcutId="sort_out"
        android:shortcutLongLabel="@string/sort_out_long_label"
        android:shortcutShortLabel="@string/sort_out_short_label">
        <intent
            android:action="android.intent.action.VIEW"
            android:targetClass="app.tunesift.remote.SortOutActivity"
            android:targetPackage="app.tunesift" />
        <capability-binding android:key="actions.intent.OPEN_APP_FEATURE">
            <parameter-binding
                android:key="feature"
                android:value="@array/sort_out_synonyms" />
        </capability-binding>
    </shortcut>
</shortcuts>
