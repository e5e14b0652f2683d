<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="24dp" android:height="24dp" android:viewportWidth="60" android:viewportHeight="60">
  <path android:fillColor="#F4EFE7" android:pathData="M5,23.5h6v6h-6zM5,30.5h6v6h-6z" />
  <path android:fillColor="#F4EFE7" android:pathData="M16,9.5h6v6h-6zM16,16.5h6v6h-6zM16,23.5h6v6h-6zM16,30.5h6v6h-6zM16,37.5h6v6h-6zM16,44.5h6v6h-6z" />
  <path android:fillColor="#FF5436" android:pathData="M27,2.5h6v6h-6zM27,9.5h6v6h-6zM27,16.5h6v6h-6zM27,23.5h6v6h-6zM27,30.5h6v6h-6zM27,37.5h6v6h-6zM27,44.5h6v6h-6zM27,51.5h6v6h-6z" />
  <path android:fillColor="#F4EFE7" android:pathData="M38,16.5h6v6h-6zM38,23.5h6v6h-6zM38,30.5h6v6h-6zM38,37.5h6v6h-6z" />
  <path android:fillColor="#F4EFE7" android:pathData="M49,23.5h6v6h-6zM49,30.5h6v6h-6z" />
</vector>
