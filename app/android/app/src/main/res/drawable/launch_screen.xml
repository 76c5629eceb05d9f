<layer-list xmlns:android="http://schemas.android.com/apk/res/android">
    <item android:drawable="@color/ink" />
    <item android:drawable="@drawable/hard_hat" android:gravity="center" android:width="192dp" android:height="192dp" />
</layer-list>
