<!-- notifee finds this icon by name, so resource shrinking sees no reference to it. -->
<resources xmlns:tools="http://schemas.android.com/tools" tools:keep="@drawable/ic_notification" />
