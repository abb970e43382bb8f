<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <path
        android:pathData="M37,39h34v9h-34zM40,48v17a4,4 0,0 0,4 4h20a4,4 0,0 0,4 -4v-17M50,56h8"
        android:strokeColor="#f4ece0"
        android:strokeLineCap="round"
        android:strokeLineJoin="round"
        android:strokeWidth="3" />
</vector>
