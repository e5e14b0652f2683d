<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="108dp" android:height="108dp" android:viewportWidth="108" android:viewportHeight="108">
  <path android:fillColor="#F4EFE7" android:pathData="M27,51h6v6h-6z" />
  <path android:fillColor="#F4EFE7" android:pathData="M35,43h6v6h-6zM35,51h6v6h-6zM35,59h6v6h-6z" />
  <path android:fillColor="#F4EFE7" android:pathData="M43,35h6v6h-6zM43,43h6v6h-6zM43,51h6v6h-6zM43,59h6v6h-6zM43,67h6v6h-6z" />
  <path android:fillColor="#FF5436" android:pathData="M51,27h6v6h-6zM51,35h6v6h-6zM51,43h6v6h-6zM51,51h6v6h-6zM51,59h6v6h-6zM51,67h6v6h-6zM51,75h6v6h-6z" />
  <path android:fillColor="#F4EFE7" android:pathData="M59,43h6v6h-6zM59,51h6v6h-6zM59,59h6v6h-6z" />
  <path android:fillColor="#F4EFE7" android:pathData="M67,35h6v6h-6zM67,43h6v6h-6zM67,51h6v6h-6zM67,59h6v6h-6zM67,67h6v6h-6z" />
  <path android:fillColor="#F4EFE7" android:pathData="M75,51h6v6h-6z" />
</vector>
