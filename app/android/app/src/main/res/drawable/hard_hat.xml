<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp" android:viewportWidth="108" android:viewportHeight="108">
    <group android:pivotX="54" android:pivotY="54" android:scaleX="0.8" android:scaleY="0.8">
        <path android:fillColor="#FF7B00"
            android:pathData="M30,63a24,24 0,0 1,15 -22.3V54h3V37a3,3 0,0 1,3 -3h6a3,3 0,0 1,3 3v17h3V40.7A24,24 0,0 1,78 63z" />
        <path android:fillColor="#FF7B00" android:pathData="M29,66h50a4,4 0,0 1,0 8h-50a4,4 0,0 1,0 -8z" />
    </group>
</vector>
