<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
    <background android:drawable="@color/ink" />
    <foreground android:drawable="@drawable/hard_hat" />
    <monochrome android:drawable="@drawable/hard_hat" />
</adaptive-icon>
