<!-- A themed icon has one colour, so the sleeves are outlines. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="1536"
    android:viewportHeight="1536">
    <group android:translateX="256" android:translateY="256">
        <group android:pivotX="512" android:pivotY="800" android:rotation="-13">
            <path
                android:pathData="M385,249h-39a67,67 0,0 0,-67 67v300"
                android:strokeColor="#ffffff"
                android:strokeLineCap="round"
                android:strokeWidth="34" />
        </group>
        <group android:pivotX="512" android:pivotY="800" android:rotation="6">
            <path
                android:fillColor="#ffffff"
                android:pathData="M362 500a150 150 0 0 1 300 0z" />
            <path
                android:pathData="M346,222h332a84,84 0,0 1,84 84v412a84,84 0,0 1,-84 84h-332a84,84 0,0 1,-84 -84v-412a84,84 0,0 1,84 -84zM380 552h264M424 616h176M474 680h76"
                android:strokeColor="#ffffff"
                android:strokeLineCap="round"
                android:strokeWidth="34" />
        </group>
    </group>
</vector>
