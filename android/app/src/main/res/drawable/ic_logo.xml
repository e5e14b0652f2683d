<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="108dp" android:height="108dp" android:viewportWidth="108" android:viewportHeight="108">
  <path android:fillColor="#F4EFE7" android:pathData="M29,47.5h6v6h-6zM29,54.5h6v6h-6z" />
  <path android:fillColor="#F4EFE7" android:pathData="M40,33.5h6v6h-6zM40,40.5h6v6h-6zM40,47.5h6v6h-6zM40,54.5h6v6h-6zM40,61.5h6v6h-6zM40,68.5h6v6h-6z" />
  <path android:fillColor="#FF5436" android:pathData="M51,26.5h6v6h-6zM51,33.5h6v6h-6zM51,40.5h6v6h-6zM51,47.5h6v6h-6zM51,54.5h6v6h-6zM51,61.5h6v6h-6zM51,68.5h6v6h-6zM51,75.5h6v6h-6z" />
  <path android:fillColor="#F4EFE7" android:pathData="M62,40.5h6v6h-6zM62,47.5h6v6h-6zM62,54.5h6v6h-6zM62,61.5h6v6h-6z" />
  <path android:fillColor="#F4EFE7" android:pathData="M73,47.5h6v6h-6zM73,54.5h6v6h-6z" />
</vector>
