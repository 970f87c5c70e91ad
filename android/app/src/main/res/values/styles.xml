<resources xmlns:tools="http://schemas.android.com/tools">

    <style name="AppTheme" parent="Theme.AppCompat.Light.NoActionBar">
        <!-- Colours the date and time pickers, the text cursor and the selection handles. -->
        <item name="colorAccent">@color/primary</item>
        <item name="colorPrimary">@color/primary</item>
        <item name="android:editTextBackground">@drawable/rn_edit_text_material</item>
        <item name="android:forceDarkAllowed" tools:targetApi="29">false</item>
        <!-- Visible between the splash screen and the first React Native frame. -->
        <item name="android:windowBackground">@color/primary</item>
    </style>

    <!-- core-splashscreen maps these to the system splash screen on Android 12 and later, and draws them on earlier versions. -->
    <style name="SplashTheme" parent="Theme.SplashScreen">
        <item name="postSplashScreenTheme">@style/AppTheme</item>
        <item name="windowSplashScreenAnimatedIcon">@drawable/ic_launcher_foreground</item>
        <item name="windowSplashScreenBackground">@color/primary</item>
        <item name="android:windowLightStatusBar">false</item>
    </style>

</resources>
