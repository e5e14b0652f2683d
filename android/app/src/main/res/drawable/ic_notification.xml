<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp" android:height="24dp" android:viewportWidth="60" android:viewportHeight="60">
  <path android:fillColor="#F4EFE7" android:pathData="M3,27h6v6h-6z" />
  <path android:fillColor="#F4EFE7" android:pathData="M11,19h6v6h-6zM11,27h6v6h-6zM11,35h6v6h-6z" />
  <path android:fillColor="#F4EFE7" android:pathData="M19,11h6v6h-6zM19,19h6v6h-6zM19,27h6v6h-6zM19,35h6v6h-6zM19,43h6v6h-6z" />
  <path android:fillColor="#FF5436" android:pathData="M27,3h6v6h-6zM27,11h6v6h-6zM27,19h6v6h-6zM27,27h6v6h-6zM27,35h6v6h-6zM27,43h6v6h-6zM27,51h6v6h-6z" />
  <path android:fillColor="#F4EFE7" android:pathData="M35,19h6v6h-6zM35,27h6v6h-6zM35,35h6v6h-6z" />
  <path android:fillColor="#F4EFE7" android:pathData="M43,11h6v6h-6zM43,19h6v6h-6zM43,27h6v6h-6zM43,35h6v6h-6zM43,43h6v6h-6z" />
  <path android:fillColor="#F4EFE7" android:pathData="M51,27h6v6h-6z" />
</vector>
