<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
  <background android:drawable="@color/brand_background" />
  <foreground android:drawable="@drawable/ic_logo" />
  <monochrome android:drawable="@drawable/ic_logo" />
</adaptive-icon>
